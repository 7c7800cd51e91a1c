import { coalesceCalls } from '../../utils';
import type { AlertReconciler } from '../alerts';
import { ApiError, type Api, type Credentials, type UpdateTopic } from '../api';
import type { ServerCache } from '../cache';
import type { RegionalSettingsTracker, SystemDisplays } from '../device';
import { replayEdits, type EditQueue } from '../edits';
import {
  createBackoff,
  type ErrorReporter,
  type ForegroundStore,
  type UserNotices,
} from '../runtime';
import type { SessionState } from '../session';
import { fetchTopics } from './fetchTopics';

interface Dependencies {
  alertReconciler: AlertReconciler;
  api: Api;
  cache: ServerCache;
  credentials: Credentials;
  editQueue: EditQueue;
  foregroundStore: ForegroundStore;
  notices: UserNotices;
  regionalSettings: RegionalSettingsTracker;
  reportError: ErrorReporter;
  sessionState: SessionState;
  systemDisplays: SystemDisplays;
  onRefreshed: () => void;
}

async function collectErrors(requests: Promise<unknown>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(requests);
  return results
    .filter(result => result.status === 'rejected')
    .map(result => result.reason);
}

export type Refresher = ReturnType<typeof createRefresher>;

/**
 * Sends pending writes, fetches, and applies the result to alerts, widgets and live activities.
 * Refreshes never overlap, so a response that predates an edit cannot revert it.
 */
export function createRefresher(dependencies: Dependencies) {
  const {
    alertReconciler,
    cache,
    credentials,
    foregroundStore,
    regionalSettings,
    reportError,
    sessionState,
    systemDisplays,
    onRefreshed,
  } = dependencies;
  const requestRefresh = coalesceCalls(() => runRefresh().catch(reportError));
  const backoff = createBackoff(requestRefresh);
  let staleTopics = new Set<UpdateTopic>();

  function markTopicsStale(topics: Iterable<UpdateTopic>): void {
    staleTopics = new Set([...staleTopics, ...topics]);
  }

  function handleErrors(errors: unknown[]): void {
    let retryAfterMs = 0;
    for (const error of errors) {
      if (error instanceof ApiError) {
        retryAfterMs = Math.max(retryAfterMs, error.retryAfterMs ?? 0);
      } else {
        reportError(error);
      }
    }
    if (foregroundStore.getState().isForeground) {
      backoff.scheduleRetry(retryAfterMs);
    }
  }

  async function runRefresh(): Promise<void> {
    if (!sessionState.isSignedIn()) {
      return;
    }
    const sessionSignal = credentials.getSessionSignal();
    const topics = staleTopics;
    staleTopics = new Set();

    const writeErrors = await collectErrors([
      replayEdits(dependencies),
      regionalSettings.sendPendingReport(),
    ]);
    if (sessionSignal.aborted) {
      return;
    }

    // The OS can suspend a background process before the slowest response, so the refill goes first.
    const readErrors = await collectErrors(
      fetchTopics(cache, topics, alertReconciler.reconcileTriggers),
    );
    if (sessionSignal.aborted) {
      return;
    }

    const errors = [...writeErrors, ...readErrors];
    if (errors.length > 0) {
      markTopicsStale(topics);
      handleErrors(errors);
    } else {
      backoff.cancelRetry();
    }

    await alertReconciler.reconcileAlerts();
    await Promise.all([systemDisplays.updateDisplays(), cache.saveCache()]);
    onRefreshed();
  }

  /** Never rejects. In the foreground, a refresh that failed is retried with backoff. */
  function refreshTopics(topics: readonly UpdateTopic[]): Promise<void> {
    markTopicsStale(topics);
    return requestRefresh();
  }

  return { refreshTopics, ...backoff };
}
