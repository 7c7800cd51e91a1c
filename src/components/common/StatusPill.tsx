import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../config';
import { AppText } from './AppText';
import type { IconComponent } from './types';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  size?: 'small' | 'large';
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon: Icon,
  size = 'small',
}: StatusPillProps) {
  const { foreground, background } = tones[tone];
  const isLarge = size === 'large';
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: background }]}>
      {Icon && <Icon size={isLarge ? 14 : 12} color={foreground} />}
      <AppText
        variant={isLarge ? 'chip' : 'pill'}
        tone={tone}
        style={styles.label}
      >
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
  large: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
