import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { IconComponent } from './types';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for any number, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected = false,
}: ChipProps) {
  const tone = isSelected ? 'neutral' : 'muted';
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={14} color={tones[tone].foreground} />}
        <AppText variant="chip" tone={tone}>
          {label}
        </AppText>
        {TrailingIcon && (
          <TrailingIcon size={14} color={tones[tone].foreground} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
});
