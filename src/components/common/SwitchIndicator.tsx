import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../../config';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchIndicatorProps {
  isOn: boolean;
  isMuted?: boolean;
}

export function SwitchIndicator({
  isOn,
  isMuted = false,
}: SwitchIndicatorProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));
  const onTrackStyle = isMuted ? styles.mutedTrack : styles.activeTrack;
  return (
    <View style={[styles.track, isOn && onTrackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  mutedTrack: { backgroundColor: colors.fieldBorder },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
