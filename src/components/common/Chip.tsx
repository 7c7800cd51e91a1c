import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import type { IconComponent } from './types';

interface ChipProps {
  /** Omitted for a chip that shows only its `icon`. */
  label?: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for any number, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Replaces an abbreviated or omitted `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isSelected?: boolean;
  /** Grey, for a setting that has no effect at present. */
  isMuted?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
  isMuted = false,
}: ChipProps) {
  const isIconOnly = label === undefined;
  const unselectedTone = isIconOnly && !isMuted ? 'accent' : 'muted';
  const tone = isSelected ? 'neutral' : unselectedTone;
  const iconColor = tones[tone].foreground;
  const selectedStyle = isMuted ? styles.mutedSelected : styles.selected;
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && selectedStyle]}>
        {icon && (
          <InlineIcon
            icon={icon}
            size={isIconOnly ? 18 : 14}
            color={iconColor}
          />
        )}
        {!isIconOnly && (
          <AppText variant="chip" tone={tone}>
            {label}
          </AppText>
        )}
        {trailingIcon && (
          <InlineIcon icon={trailingIcon} size={14} color={iconColor} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    marginVertical: spacing.xs,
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
  mutedSelected: { backgroundColor: colors.outline },
});
