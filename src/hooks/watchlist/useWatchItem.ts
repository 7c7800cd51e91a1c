import { useCallback, useEffect, useState } from 'react';
import { useEndedItems, useWatchlist } from '../data';

/**
 * Finds an active or ended item. An alert can name an item that is newer than the cache,
 * so an absent item counts as loading until both lists were fetched again.
 */
export function useWatchItem(itemId: string) {
  const { refetch: refetchActiveItems, ...activeItems } = useWatchlist();
  const { refetch: refetchEndedItems, ...endedItems } = useEndedItems();
  const [refetchedItemId, setRefetchedItemId] = useState<string | null>(null);

  const item =
    activeItems.data?.find(({ id }) => id === itemId) ??
    endedItems.data?.find(({ id }) => id === itemId);
  const isAbsent = item === undefined;

  const refetchItem = useCallback(async () => {
    setRefetchedItemId(null);
    await Promise.all([refetchActiveItems(), refetchEndedItems()]);
    setRefetchedItemId(itemId);
  }, [itemId, refetchActiveItems, refetchEndedItems]);

  useEffect(() => {
    if (isAbsent) {
      refetchItem();
    }
  }, [isAbsent, refetchItem]);

  return {
    item,
    isLoading: isAbsent && refetchedItemId !== itemId,
    isError: activeItems.isError || endedItems.isError,
    refetchItem,
  };
}
