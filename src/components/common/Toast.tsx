import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import {
  colors,
  durationsMs,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../config';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import type { LabeledAction } from './types';

interface ToastProps {
  message: string;
  detail?: string;
  action?: LabeledAction;
  onDismiss: () => void;
}

export function Toast({ message, detail, action, onDismiss }: ToastProps) {
  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.medium)}
      style={styles.toast}
    >
      <View role="status" style={styles.message}>
        <AppText variant="label">{message}</AppText>
        {detail !== undefined && (
          <AppText variant="footnote" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <TextButton label={action.label} onPress={handleActionPress} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    pointerEvents: 'box-none',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.lg,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    gap: 2,
    pointerEvents: 'none',
    paddingVertical: spacing.md,
  },
});
