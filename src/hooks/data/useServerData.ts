import { useCallback } from 'react';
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
  { data, isError }: Omit<ServerData<Data>, 'refetch'>,
): ServerData<Data> {
  const { refresher } = useServices();
  const refetch = useCallback(
    () => refresher.refreshTopics([topic]),
    [refresher, topic],
  );
  return { data, isError, refetch };
}
