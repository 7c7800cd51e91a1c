import type { ApiSchemas, WatchItem } from '../../types';
import type { HttpClient } from './httpClient';

type WatchlistResponse = ApiSchemas['WatchlistResponse'];

export interface Watchlist {
  items: WatchItem[];
  /** Null when `items` no longer equals a response of the server. */
  etag: string | null;
}

export function createWatchlistApi({ requestBody, sendRequest }: HttpClient) {
  return {
    /** Resolves to `cachedWatchlist` when the server's list has not changed. */
    async fetchWatchlist(cachedWatchlist?: Watchlist): Promise<Watchlist> {
      const response = await sendRequest<WatchlistResponse>({
        url: '/watchlist',
        headers: { 'If-None-Match': cachedWatchlist?.etag },
        validateStatus: status => status === 200 || status === 304,
      });
      if (response.status === 304 && cachedWatchlist) {
        return cachedWatchlist;
      }
      const { etag } = response.headers;
      return {
        items: response.data.items,
        etag: typeof etag === 'string' ? etag : null,
      };
    },

    async fetchEndedItems(): Promise<WatchItem[]> {
      const { items } = await requestBody<WatchlistResponse>(
        'GET',
        '/watchlist',
        {
          params: { state: 'ended' },
        },
      );
      return items;
    },

    updateItem: (itemId: string, data: ApiSchemas['ItemUpdateRequest']) =>
      requestBody<WatchItem>('PATCH', `/items/${itemId}`, { data }),

    updateItems: (data: ApiSchemas['BulkItemUpdateRequest']) =>
      requestBody('PATCH', '/items', { data }),
  };
}
