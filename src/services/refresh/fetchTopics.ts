import type { UpdateTopic } from '../api';
import { ALERT_LISTS_QUERY_KEY, type ServerCache } from '../cache';

/** Starts the requests that update the cache after a change to `topics`. */
export function fetchTopics(
  { queryClient, queries }: ServerCache,
  topics: ReadonlySet<UpdateTopic>,
  onScheduleFetched: () => Promise<void>,
): Promise<unknown>[] {
  // Without this, data counts as fresh for as long as the device clock was set back.
  queryClient.invalidateQueries({ refetchType: 'none' });

  // The server's two selections also change as time passes.
  const requests: Promise<unknown>[] = [
    queryClient.query(queries.localSchedule).then(onScheduleFetched),
    queryClient.query(queries.liveActivities),
  ];

  if (topics.has('account')) {
    requests.push(queryClient.query(queries.account));
  }
  if (topics.has('prefs')) {
    requests.push(queryClient.query(queries.prefs));
  }
  if (topics.has('watchlist')) {
    requests.push(
      queryClient.query(queries.watchlist),
      queryClient.invalidateQueries({ queryKey: queries.endedItems.queryKey }),
    );
  }
  if (topics.has('alerts')) {
    requests.push(
      queryClient.invalidateQueries({ queryKey: ALERT_LISTS_QUERY_KEY }),
    );
  }
  return requests;
}

export function fetchPublishedAlerts({
  queryClient,
  queries,
}: ServerCache): Promise<unknown> {
  const { queryKey } = queries.publishedAlerts;
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  return queryClient.query(queries.publishedAlerts);
}
