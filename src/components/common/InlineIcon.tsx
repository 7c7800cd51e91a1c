import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from './AppText';
import type { IconComponent } from './types';

interface InlineIconProps {
  icon: IconComponent;
  /** At the default text size. */
  size: number;
  color: string;
  fill?: string;
}

/** An icon that scales with the text beside it. */
export function InlineIcon({
  icon: Icon,
  size,
  ...colorProps
}: InlineIconProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <Icon size={size * Math.min(fontScale, MAX_FONT_SCALE)} {...colorProps} />
    </View>
  );
}
