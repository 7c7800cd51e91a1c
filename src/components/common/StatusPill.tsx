import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../config';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import type { IconComponent } from './types';

const TEXT_VARIANTS = {
  small: 'pill',
  medium: 'chip',
  large: 'countdown',
} as const;

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  size?: keyof typeof TEXT_VARIANTS;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  size = 'small',
}: StatusPillProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: background }]}>
      {icon && (
        <InlineIcon
          icon={icon}
          size={size === 'small' ? 12 : 14}
          color={foreground}
        />
      )}
      <AppText variant={TEXT_VARIANTS[size]} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  medium: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  large: { paddingHorizontal: 10, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
