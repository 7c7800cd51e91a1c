import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config';
import type { WatchlistFilter } from '../../utils';
import { Chip, ChipGroup } from '../common';

export const FILTER_LABELS: Record<WatchlistFilter, string> = {
  all: 'All',
  alerting: 'Alerting',
  endingSoon: 'Ending <1h',
  fixedPrice: 'Fixed price',
};
const FILTERS = Object.keys(FILTER_LABELS) as WatchlistFilter[];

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
        {FILTERS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={FILTER_LABELS[value]}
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
