import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../config';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import type { IconComponent, LabeledAction } from './types';
import { WrappingRow } from './WrappingRow';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** `below` suits a long action label. */
  actionPosition?: 'trailing' | 'below';
}

export function Banner({
  tone,
  icon: Icon,
  title,
  message,
  action,
  actionPosition = 'trailing',
}: BannerProps) {
  const { foreground, background } = tones[tone];
  const button = action && <TextButton {...action} tone={tone} />;
  return (
    <View
      style={[
        styles.banner,
        actionPosition === 'below' && styles.stackedBanner,
        { backgroundColor: background },
      ]}
    >
      <Icon size={20} color={foreground} />
      <WrappingRow trailing={actionPosition === 'trailing' && button}>
        <AppText variant="rowTitle">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" style={styles.message}>
            {message}
          </AppText>
        )}
        {actionPosition === 'below' && (
          <View style={styles.actionBelow}>{button}</View>
        )}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    paddingVertical: 10,
    paddingHorizontal: spacing.cardInset,
  },
  stackedBanner: { paddingTop: spacing.cardInset },
  message: { opacity: 0.8 },
  actionBelow: { alignItems: 'flex-start', marginBottom: -spacing.sm },
});
