import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import { overlayItemEdits, type Watchlist } from '../../services';
import type { WatchItem } from '../../types';
import { useServerData, type ServerData } from './useServerData';

/** Returns the active items, soonest end first, with queued edits overlaid. */
export function useWatchlist(): ServerData<WatchItem[]> {
  const { cache, editQueue } = useServices();
  const edits = useStore(editQueue.store, state => state.edits);
  // The result keeps the query's shape, so its structural sharing also covers edited items.
  const select = useCallback(
    (watchlist: Watchlist) => ({
      ...watchlist,
      items: overlayItemEdits(watchlist.items, edits),
    }),
    [edits],
  );
  const query = useQuery({ ...cache.queries.watchlist, select });
  return { ...useServerData('watchlist', query), data: query.data?.items };
}
