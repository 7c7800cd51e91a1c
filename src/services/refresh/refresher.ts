import { coalesceCalls } from '../../utils';
import type { AlertReconciler } from '../alerts';
import { ApiError, type Api, type Credentials, type UpdateTopic } from '../api';
import type { ServerCache } from '../cache';
import type { RegionalSettingsTracker, SystemDisplays } from '../device';
import { replayEdits, type EditQueue } from '../edits';
import {
  createBackoff,
  type Backoff,
  type ErrorReporter,
  type ForegroundStore,
  type UserNotices,
} from '../runtime';
import type { SessionState } from '../session';
import { fetchPublishedAlerts, fetchTopics } from './fetchTopics';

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
  // Published alerts are fetched independently, so that no slow request delays them.
  const refreshPublishedAlerts = coalesceCalls(runAlertRefresh);
  const alertBackoff = createBackoff(refreshPublishedAlerts);
  let staleTopics = new Set<UpdateTopic>();

  function markTopicsStale(topics: Iterable<UpdateTopic>): void {
    staleTopics = new Set([...staleTopics, ...topics]);
  }

  function handleErrors(errors: unknown[], { scheduleRetry }: Backoff): void {
    let retryAfterMs = 0;
    for (const error of errors) {
      if (error instanceof ApiError) {
        retryAfterMs = Math.max(retryAfterMs, error.retryAfterMs ?? 0);
      } else {
        reportError(error);
      }
    }
    if (foregroundStore.getState().isForeground) {
      scheduleRetry(retryAfterMs);
    }
  }

  async function runAlertRefresh(): Promise<void> {
    if (!sessionState.isSignedIn()) {
      return;
    }
    const sessionSignal = credentials.getSessionSignal();
    try {
      await fetchPublishedAlerts(cache);
      alertBackoff.cancelRetry();
      await alertReconciler.reconcilePublishedAlerts();
    } catch (error) {
      if (!sessionSignal.aborted) {
        handleErrors([error], alertBackoff);
      }
    }
  }

  /** Saves first, because the next process resets the triggers to the stored schedule. */
  async function handleScheduleFetched(): Promise<void> {
    await cache.saveSchedule();
    await alertReconciler.reconcileTriggers();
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
      fetchTopics(cache, topics, handleScheduleFetched),
    );
    if (sessionSignal.aborted) {
      return;
    }

    const errors = [...writeErrors, ...readErrors];
    if (errors.length > 0) {
      markTopicsStale(topics);
      handleErrors(errors, backoff);
    } else {
      backoff.cancelRetry();
    }

    await alertReconciler.reconcileAlerts();
    await Promise.all([systemDisplays.updateDisplays(), cache.saveCache()]);
    onRefreshed();
  }

  /** Never rejects. In the foreground, a refresh that failed is retried with backoff. */
  async function refreshTopics(topics: readonly UpdateTopic[]): Promise<void> {
    markTopicsStale(topics);
    await Promise.all([
      requestRefresh(),
      topics.includes('alerts') && refreshPublishedAlerts(),
    ]);
  }

  function cancelRetry(): void {
    backoff.cancelRetry();
    alertBackoff.cancelRetry();
  }

  return {
    refreshTopics,
    refreshPublishedAlerts,
    scheduleRetry: backoff.scheduleRetry,
    cancelRetry,
  };
}
