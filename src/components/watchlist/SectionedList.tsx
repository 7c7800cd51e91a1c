import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, spacing } from '../../config';
import { useAsyncAction } from '../../hooks/common';
import type { ListSection } from '../../utils';
import { AppText } from '../common';
import { AnimatedCell, CellAnimationContext } from './AnimatedCell';

/** A string is a section label. */
type ListEntry<Item> = Item | string;

interface SectionedListProps<Item> {
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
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
  placeholder,
  scrollResetKey,
  onRefresh,
}: SectionedListProps<Item>) {
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const refresh = useAsyncAction(onRefresh);
  const entries = useMemo(
    () => sections.flatMap(({ label, items }) => [label, ...items]),
    [sections],
  );
  // Once scrolled, FlashList holds the visible rows still, which an animation would undo.
  const [isAtTop, setIsAtTop] = useState(true);
  const isMotionReduced = useReducedMotion();

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    return typeof entry === 'string' ? (
      <AppText
        role="heading"
        variant="overline"
        tone="muted"
        style={styles.label}
      >
        {entry}
      </AppText>
    ) : (
      <View style={styles.row}>{renderRow(entry)}</View>
    );
  }

  return (
    <CellAnimationContext value={isAtTop && !isMotionReduced}>
      <FlashList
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
        onScroll={event => setIsAtTop(event.nativeEvent.contentOffset.y < 1)}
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
  label: { paddingTop: 6, paddingBottom: 10 },
  row: { paddingBottom: 10 },
});
