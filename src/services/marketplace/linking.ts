import { createStore } from 'zustand';
import type { MarketplaceLink } from '../../types';
import type { Adapters } from '../adapters';
import { ApiError, UPDATE_TOPICS, type Api } from '../api';
import type { ServerCache } from '../cache';
import type { SystemDisplays } from '../device';
import { readQueryParameter } from '../links';
import type { Refresher } from '../refresh';
import type { ErrorReporter } from '../runtime';
import type { SessionState } from '../session';
import type { Persistence } from '../storage';
import type { Sync } from './sync';

const FAILURE_MESSAGE = 'We couldn’t finish connecting to eBay. Try again.';

export type LinkingStatus =
  | 'idle'
  | 'authorizing'
  | 'linking'
  | 'syncing'
  | 'linked'
  | 'cancelled'
  | 'refused'
  | 'failed'
  | 'syncFailed';

export interface LinkingState {
  status: LinkingStatus;
  errorMessage: string | null;
}

interface Dependencies {
  adapters: Adapters;
  api: Api;
  cache: ServerCache;
  persistence: Persistence;
  refresher: Refresher;
  reportError: ErrorReporter;
  sessionState: SessionState;
  sync: Sync;
  systemDisplays: SystemDisplays;
}

export function createMarketplaceLinking({
  adapters,
  api,
  cache: { queryClient, queries, saveCache },
  persistence,
  refresher,
  reportError,
  sessionState,
  sync,
  systemDisplays,
}: Dependencies) {
  const store = createStore<LinkingState>(() => ({
    status: 'idle',
    errorMessage: null,
  }));
  // Persisted, because Android can end the process while the browser is in front.
  const authorizationStore = persistence.createUserStore('authorization', {
    isAwaitingResult: false,
  });

  function setStatus(
    status: LinkingStatus,
    errorMessage: string | null = null,
  ): void {
    if (sessionState.isSignedIn()) {
      store.setState({ status, errorMessage });
    }
  }

  function setFailure(status: LinkingStatus, error: unknown): void {
    if (error instanceof ApiError) {
      const isRefusal = error.code === 'authorization_refused';
      setStatus(isRefusal ? 'refused' : status, error.message);
    } else {
      reportError(error);
      setStatus(status, FAILURE_MESSAGE);
    }
  }

  function resetLinking(): void {
    store.setState(store.getInitialState());
  }

  function cacheLink(marketplaceLink: MarketplaceLink | null): void {
    queryClient.setQueryData(
      queries.account.queryKey,
      account => account && { ...account, marketplaceLink },
    );
  }

  async function runFirstSync(): Promise<void> {
    setStatus('syncing');
    try {
      await sync.requestSync('linking');
      setStatus('linked');
    } catch (error) {
      setFailure('syncFailed', error);
    }
  }

  /** Acts once per authorization: Android reports `resultUrl` from the browser and as a deep link. */
  async function completeAuthorization(resultUrl: string): Promise<void> {
    if (!authorizationStore.getState().isAwaitingResult) {
      return;
    }
    authorizationStore.setState({ isAwaitingResult: false });

    const code = readQueryParameter(resultUrl, 'code');
    const state = readQueryParameter(resultUrl, 'state');
    if (code === null || state === null) {
      setStatus('refused');
      return;
    }

    setStatus('linking');
    try {
      cacheLink(await api.marketplace.createLink({ code, state }));
      await runFirstSync();
    } catch (error) {
      setFailure('failed', error);
      // The server can have created the link although its response did not arrive.
      refresher.refreshTopics(['account']);
    }
  }

  async function linkAccount(): Promise<void> {
    if (store.getState().status === 'authorizing') {
      return;
    }
    setStatus('authorizing');
    try {
      const { authorizationUrl } = await api.marketplace.startAuthorization();
      await authorizationStore.setState({ isAwaitingResult: true });
      const resultUrl =
        await adapters.authBrowser.openAuthorization(authorizationUrl);
      if (resultUrl !== null) {
        await completeAuthorization(resultUrl);
      } else if (authorizationStore.getState().isAwaitingResult) {
        setStatus('cancelled');
      }
    } catch (error) {
      setFailure('failed', error);
    }
  }

  async function unlinkAccount(): Promise<void> {
    await api.marketplace.deleteLink();
    resetLinking();
    // The server has deleted these, and the phone must drop them even if the refresh fails.
    cacheLink(null);
    queryClient.setQueryData(queries.watchlist.queryKey, {
      items: [],
      etag: null,
    });
    queryClient.setQueryData(queries.endedItems.queryKey, []);
    queryClient.setQueryData(
      queries.localSchedule.queryKey,
      schedule => schedule && { ...schedule, alerts: [] },
    );
    await Promise.all([systemDisplays.clearDisplays(), saveCache()]);
    await refresher.refreshTopics(UPDATE_TOPICS);
  }

  sessionState.statusStore.subscribe(resetLinking);

  return {
    store,
    linkAccount,
    completeAuthorization,
    runFirstSync,
    resetLinking,
    unlinkAccount,
  };
}
