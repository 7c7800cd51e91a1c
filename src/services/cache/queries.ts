import { queryOptions } from '@tanstack/react-query';
import type { AlertStatus, ApiSchemas } from '../../types';
import type { Api, Watchlist } from '../api';
import type { Edit } from '../edits';
import { shareWatchlist } from './shareWatchlist';

export const ALERT_LISTS_QUERY_KEY = ['alertLists'];

/** An alert is 'failed' while its push to another of the user's phones fails. */
export const PUBLISHED_STATUSES: readonly AlertStatus[] = ['sent', 'failed'];

type CachedSchedule = ApiSchemas['LocalScheduleResponse'] & {
  /** The edits that the server has acknowledged since this response. */
  laterEdits?: Edit[];
};

/** The refresher fetches every query. An `enabled` one is fetched only while a screen shows it. */
export function createQueries(api: Api) {
  return {
    account: queryOptions({
      queryKey: ['account'],
      queryFn: api.account.fetchAccount,
    }),
    watchlist: queryOptions({
      queryKey: ['watchlist'],
      queryFn: ({ client, queryKey }) =>
        api.watchlist.fetchWatchlist(client.getQueryData<Watchlist>(queryKey)),
      structuralSharing: (previous, next) =>
        shareWatchlist(previous as Watchlist | undefined, next as Watchlist),
    }),
    endedItems: queryOptions({
      queryKey: ['endedItems'],
      queryFn: api.watchlist.fetchEndedItems,
      enabled: true,
    }),
    prefs: queryOptions({
      queryKey: ['prefs'],
      queryFn: api.prefs.fetchPrefs,
    }),
    localSchedule: queryOptions({
      queryKey: ['localSchedule'],
      queryFn: (): Promise<CachedSchedule> => api.alerts.fetchLocalSchedule(),
    }),
    publishedAlerts: queryOptions({
      queryKey: ['publishedAlerts'],
      queryFn: () => api.alerts.fetchAlerts(PUBLISHED_STATUSES),
    }),
    liveActivities: queryOptions({
      queryKey: ['liveActivities'],
      queryFn: api.device.fetchLiveActivities,
    }),
    getAlertList: (statuses: readonly AlertStatus[]) =>
      queryOptions({
        queryKey: [...ALERT_LISTS_QUERY_KEY, statuses],
        queryFn: () => api.alerts.fetchAlerts(statuses),
        enabled: true,
      }),
  };
}
