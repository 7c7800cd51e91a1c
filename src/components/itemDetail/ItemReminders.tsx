import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { OffsetChips } from '../alerts';
import { TextButton } from '../common';

const SUGGESTED_OFFSETS_MINUTES = [1440, 180, 60, 15, 2];

interface ItemRemindersProps {
  /** Null while the item follows the defaults. */
  offsetsMinutes: number[] | null;
  defaultOffsetsMinutes: number[];
  onChange: (offsetsMinutes: number[] | null) => void;
}

export function ItemReminders({
  offsetsMinutes,
  defaultOffsetsMinutes,
  onChange,
}: ItemRemindersProps) {
  return (
    <View style={styles.reminders}>
      <OffsetChips
        offsetsMinutes={offsetsMinutes ?? defaultOffsetsMinutes}
        suggestedOffsetsMinutes={[
          ...SUGGESTED_OFFSETS_MINUTES,
          ...defaultOffsetsMinutes,
        ]}
        onChange={onChange}
      />
      {offsetsMinutes !== null && (
        <TextButton
          label="Use my default reminders"
          onPress={() => onChange(null)}
          style={styles.resetButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reminders: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.cardInset,
    paddingBottom: spacing.sm,
  },
  resetButton: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
});
