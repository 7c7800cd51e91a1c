import { StyleSheet } from 'react-native';
import { spacing } from '../../config';
import { AppText, Card, Section } from '../common';
import { OffsetChips } from './OffsetChips';
import type { PrefsSectionProps } from './types';

export function DefaultOffsetsSection({ prefs, onChange }: PrefsSectionProps) {
  return (
    <Section title="Remind me before the end">
      <Card isPadded style={styles.card}>
        {prefs.offsetsMinutes.length === 0 && (
          <AppText variant="footnote" tone="muted" style={styles.note}>
            No reminders. Add one to hear before an auction ends.
          </AppText>
        )}
        <OffsetChips
          offsetsMinutes={prefs.offsetsMinutes}
          isMuted={!prefs.enabled}
          onChange={offsetsMinutes => onChange({ offsetsMinutes })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  note: { paddingVertical: spacing.xs },
});
