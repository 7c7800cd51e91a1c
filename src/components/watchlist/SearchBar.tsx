import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config';
import { AppPressable, TextButton, TextField } from '../common';

interface SearchBarProps {
  query: string;
  onQueryChange: (query: string) => void;
  onCancel: () => void;
}

export function SearchBar({ query, onQueryChange, onCancel }: SearchBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          role="searchbox"
          label="Search by title"
          isLabelHidden
          placeholder="Search by title"
          value={query}
          onChangeText={onQueryChange}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Search size={18} color={colors.secondaryText} />}
          trailing={
            query !== '' && (
              <AppPressable
                aria-label="Clear search"
                onPress={() => onQueryChange('')}
                style={styles.clearButton}
              >
                <CircleX size={18} color={colors.secondaryText} />
              </AppPressable>
            )
          }
        />
      </View>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  clearButton: { alignItems: 'center' },
});
