import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../config';

const EASING_DURATION_MS = 600;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: EASING_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
