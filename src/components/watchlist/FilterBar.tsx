import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config';
import type { WatchlistFilter } from '../../utils';
import { Chip, ChipGroup } from '../common';

const FILTER_OPTIONS: { value: WatchlistFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'alerting', label: 'Alerting' },
  { value: 'endingSoon', label: 'Ending <1h' },
  { value: 'fixedPrice', label: 'Fixed price' },
];

interface FilterBarProps {
  filter: WatchlistFilter;
  onFilterChange: (filter: WatchlistFilter) => void;
}

export function FilterBar({ filter, onFilterChange }: FilterBarProps) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipGroup role="radiogroup" label="Filter">
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
