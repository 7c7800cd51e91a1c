import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../config';
import { AppText } from '../common';

const VISIBLE_WIDTH = 92;

interface SwipeActionProps {
  /** 0 while the row is at rest. */
  progress: SharedValue<number>;
  enablesAlerts: boolean;
}

/** The panel that a swipe uncovers. */
export function SwipeAction({ progress, enablesAlerts }: SwipeActionProps) {
  // At rest the panel would show as a fringe around the row's corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  const Icon = enablesAlerts ? Bell : BellOff;

  return (
    <Animated.View
      aria-hidden
      style={[styles.panel, enablesAlerts && styles.enabling, visibilityStyle]}
    >
      <Icon size={22} color={colors.text} />
      <AppText variant="pill" isCentered>
        {enablesAlerts ? 'Alerts on' : 'Alerts off'}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fills the gaps behind the row's rounded corners.
  panel: {
    width: VISIBLE_WIDTH + radii.card,
    marginLeft: -radii.card,
    paddingLeft: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.outline,
  },
  enabling: { backgroundColor: colors.accentFill },
});
