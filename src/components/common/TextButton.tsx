import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { tones, type Tone } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { LabeledAction } from './types';

interface TextButtonProps extends LabeledAction {
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  tone = 'accent',
  isLoading = false,
  isDisabled = false,
  style,
}: TextButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={tones[tone].foreground} />
      ) : (
        <AppText
          variant="rowTitle"
          tone={isDisabled ? 'muted' : tone}
          isCentered
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}
