import { SECOND_MS } from '../../utils';
import { ApiError, ignoreApiError, type Api } from '../api';
import type { Refresher } from '../refresh';
import { createTimer } from '../runtime';

export type SyncReason = 'appOpen' | 'linking' | 'userRefresh' | 'retry';
export type SyncResult = 'synced' | 'cooldown';

const REASONS_WITH_RETRY: SyncReason[] = ['linking', 'userRefresh'];

interface Dependencies {
  api: Api;
  refresher: Refresher;
}

export type Sync = ReturnType<typeof createSync>;

/** The only caller of `POST /sync`, which spends eBay's call quota. */
export function createSync({ api, refresher }: Dependencies) {
  const retryTimer = createTimer(() =>
    requestSync('retry').catch(ignoreApiError),
  );

  async function postSync(reason: SyncReason): Promise<SyncResult> {
    try {
      await api.marketplace.syncWatchlist();
      retryTimer.cancel();
      return 'synced';
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) {
        throw error;
      }
      if (REASONS_WITH_RETRY.includes(reason)) {
        retryTimer.start(error.retryAfterMs ?? SECOND_MS);
      }
      return 'cooldown';
    }
  }

  /** Resolves once the synced data has been fetched. */
  async function requestSync(reason: SyncReason): Promise<SyncResult> {
    try {
      const result = await postSync(reason);
      await refresher.refreshTopics(['account', 'watchlist', 'alerts']);
      return result;
    } catch (error) {
      // The account holds the link's `lastSyncError`, and this refresh retries while offline.
      refresher.refreshTopics(['account', 'watchlist']);
      throw error;
    }
  }

  return { requestSync, cancelRetry: retryTimer.cancel };
}
