import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, spacing } from '../../config';
import { useAsyncAction, useListPosition } from '../../hooks/common';
import type { ListSection } from '../../utils';
import { AppText } from './AppText';
import { AnimatedCell, CellAnimationContext } from './AnimatedCell';

/** A string is a section label. */
type ListEntry<Item> = Item | string;

interface SectionedListProps<Item> {
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  /** Stands opposite the first section's label. */
  action?: ReactElement;
  /** Shown while there is no section: a skeleton, an error or an empty state. */
  placeholder: ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
  onRefresh: () => Promise<unknown>;
}

function getEntryKey(entry: ListEntry<{ id: string }>): string {
  return typeof entry === 'string' ? entry : entry.id;
}

function getEntryType(entry: ListEntry<{ id: string }>): string {
  return typeof entry === 'string' ? 'label' : 'row';
}

export function SectionedList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  action,
  placeholder,
  scrollResetKey,
  onRefresh,
}: SectionedListProps<Item>) {
  const { listRef, listKey, isAtTop, handleScroll } =
    useListPosition<ListEntry<Item>>(scrollResetKey);
  const refresh = useAsyncAction(onRefresh);
  const entries = useMemo(
    () => sections.flatMap(({ label, items }) => [label, ...items]),
    [sections],
  );
  // A scrolled list maintains the position of its visible rows, which an animation would undo.
  const isAnimated = !useReducedMotion() && isAtTop;

  function renderEntry({
    item: entry,
    index,
  }: ListRenderItemInfo<ListEntry<Item>>) {
    return typeof entry === 'string' ? (
      <View style={styles.labelRow}>
        <AppText
          role="heading"
          variant="overline"
          tone="muted"
          style={styles.label}
        >
          {entry}
        </AppText>
        {index === 0 && action}
      </View>
    ) : (
      <View style={styles.row}>{renderRow(entry)}</View>
    );
  }

  return (
    <CellAnimationContext value={isAnimated}>
      <FlashList
        key={listKey}
        ref={listRef}
        testID="sectioned-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={placeholder}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.runAction}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
      />
    </CellAnimationContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  header: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, paddingVertical: spacing.sm },
  row: { paddingBottom: 10 },
});
