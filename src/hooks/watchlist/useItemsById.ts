import { useMemo } from 'react';
import type { WatchItem } from '../../types';
import { useEndedItems, useWatchlist } from '../data';

/** The cached active and ended items. */
export function useItemsById(): ReadonlyMap<string, WatchItem> {
  const activeItems = useWatchlist().data;
  const endedItems = useEndedItems().data;
  return useMemo(() => {
    const items = [...(endedItems ?? []), ...(activeItems ?? [])];
    return new Map(items.map(item => [item.id, item]));
  }, [activeItems, endedItems]);
}
