import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts';
import type { WatchItem } from '../../types';

/** Only `visibleItems` count as selected, so a bulk edit never changes a row that a filter hides. */
export function useItemSelection(visibleItems: WatchItem[]) {
  const { haptics } = useServices().adapters;
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const selectedItems = visibleItems.filter(item => selectedIds?.has(item.id));
  const areAllSelected =
    selectedItems.length > 0 && selectedItems.length === visibleItems.length;

  const startSelection = useCallback(
    (itemId: string) => {
      haptics.triggerImpact();
      Keyboard.dismiss();
      setSelectedIds(new Set([itemId]));
    },
    [haptics],
  );

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(itemId)) {
        nextIds.delete(itemId);
      } else {
        nextIds.add(itemId);
      }
      return nextIds;
    });
  }, []);

  const endSelection = useCallback(() => setSelectedIds(null), []);

  function startEmptySelection() {
    Keyboard.dismiss();
    setSelectedIds(new Set());
  }

  function toggleAllItems() {
    setSelectedIds(
      new Set(areAllSelected ? [] : visibleItems.map(item => item.id)),
    );
  }

  return {
    isSelecting: selectedIds !== null,
    selectedIds,
    selectedItems,
    areAllSelected,
    startSelection,
    startEmptySelection,
    toggleItem,
    toggleAllItems,
    endSelection,
  };
}
