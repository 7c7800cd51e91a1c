import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../../contexts';
import type { UpdateTopic } from '../../services';

export interface ServerData<Data> {
  /** Undefined until the first fetch has succeeded. */
  data: Data | undefined;
  /** Whether the last fetch failed. Cached `data` remains available. */
  isError: boolean;
  /** Resolves when the fetch has settled, and never rejects. */
  refetch: () => Promise<void>;
}

/** Gives a query result a `refetch` that also sends queued edits and updates local alerts. */
export function useServerData<Data>(
  topic: UpdateTopic,
  query: UseQueryResult<Data>,
): ServerData<Data> {
  const { refresher } = useServices();
  const [isRefetching, setIsRefetching] = useState(false);
  const refetch = useCallback(async () => {
    setIsRefetching(true);
    await refresher.refreshTopics([topic]);
    setIsRefetching(false);
  }, [refresher, topic]);

  // A query with no data clears its error at each automatic retry, which would flash the skeleton.
  const isError =
    query.data === undefined
      ? query.errorUpdateCount > 0 && !isRefetching
      : query.isError;
  return { data: query.data, isError, refetch };
}
