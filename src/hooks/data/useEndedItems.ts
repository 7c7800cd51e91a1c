import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts';
import type { WatchItem } from '../../types';
import { useServerData, type ServerData } from './useServerData';

/** Returns the items that ended in the last 7 days, most recent first. */
export function useEndedItems(): ServerData<WatchItem[]> {
  const { cache } = useServices();
  return useServerData('watchlist', useQuery(cache.queries.endedItems));
}
