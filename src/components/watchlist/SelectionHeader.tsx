import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText, IconButton, TextButton, WrappingRow } from '../common';

interface SelectionHeaderProps {
  selectedCount: number;
  areAllSelected: boolean;
  onToggleAll: () => void;
  onCancel: () => void;
}

export function SelectionHeader({
  selectedCount,
  areAllSelected,
  onToggleAll,
  onCancel,
}: SelectionHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Cancel selection" onPress={onCancel} />
      <WrappingRow
        trailing={
          <TextButton
            label={areAllSelected ? 'Deselect all' : 'Select all'}
            onPress={onToggleAll}
          />
        }
      >
        <AppText role="heading" aria-live="polite" variant="heading">
          {selectedCount === 0 ? 'Select items' : `${selectedCount} selected`}
        </AppText>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the header that it replaces, so that the pressed row stays under the finger.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
