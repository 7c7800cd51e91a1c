import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../config';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = 6,
}: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, {
      duration: PULSE_DURATION_MS,
    });
    opacity.set(withRepeat(fadeOut, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { height, width, borderRadius: radius },
        pulseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
});
