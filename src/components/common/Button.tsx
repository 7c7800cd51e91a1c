import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../config';
import { useSizeClass } from '../../hooks/common';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { IconComponent, LabeledAction } from './types';

type ButtonVariant = 'primary' | 'outline' | 'destructive';

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'neutral',
  outline: 'neutral',
  destructive: 'danger',
};

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  /** Drawn after the label, unless large text needs the room. */
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shrinks the label instead of wrapping it, for a bar that does not scroll. */
  isSingleLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  isSingleLine = false,
  style,
}: ButtonProps) {
  const { isLargeText } = useSizeClass();
  const tone = LABEL_TONES[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.invisible]}>
        <AppText
          variant="button"
          tone={tone}
          isCentered
          numberOfLines={isSingleLine ? 1 : undefined}
          adjustsFontSizeToFit={isSingleLine}
          style={styles.label}
        >
          {label}
        </AppText>
        {Icon && !isLargeText && (
          <Icon size={18} color={tones[tone].foreground} />
        )}
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={tones[tone].foreground}
          style={StyleSheet.absoluteFill}
        />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accentFill },
  outline: { borderWidth: 1, borderColor: colors.fieldBorder },
  destructive: { backgroundColor: colors.dangerTint },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
