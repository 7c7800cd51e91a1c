import Gavel from 'lucide-react-native/icons/gavel';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../config';

const GAVEL_SIZE_RATIO = 0.38;

interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Rect width={100} height={100} rx={24} fill={colors.brand} />
        <Circle
          cx={50}
          cy={50}
          r={33}
          stroke={colors.text}
          strokeOpacity={0.2}
          strokeWidth={7}
        />
        <Path
          d="M50 17a33 33 0 1 1-28.58 49.5"
          stroke={colors.warning}
          strokeLinecap="round"
          strokeWidth={7}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.gavel]}>
        <Gavel size={size * GAVEL_SIZE_RATIO} color={colors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gavel: { alignItems: 'center', justifyContent: 'center' },
});
