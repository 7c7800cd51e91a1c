import { createMutex } from '../../utils';
import type { Adapters } from '../adapters';
import type { ServerCache } from '../cache';
import {
  readEditedData,
  readUnscheduledChanges,
  type EditQueue,
} from '../edits';
import { createTimer, type ErrorReporter, type ServerClock } from '../runtime';
import type { SessionState } from '../session';
import type { Persistence } from '../storage';
import type { AlertContext } from './alertContext';
import { createAlertLedger } from './alertLedger';
import { getNextCheckDelayMs, settleDueTriggers } from './dueTriggers';
import { displayPublishedAlerts } from './publishedAlerts';
import { createTriggerScheduler } from './triggerScheduler';

interface Dependencies {
  adapters: Adapters;
  cache: ServerCache;
  clock: ServerClock;
  editQueue: EditQueue;
  persistence: Persistence;
  reportError: ErrorReporter;
  sessionState: SessionState;
}

export type AlertReconciler = ReturnType<typeof createAlertReconciler>;

/**
 * Shows each alert once on this phone. It works from the cache alone, so a slow server never
 * delays it. Its operations run one at a time and never reject.
 */
export function createAlertReconciler({
  adapters: { pushGateway, regionalSettingsReader },
  cache,
  clock,
  editQueue,
  persistence,
  reportError,
  sessionState,
}: Dependencies) {
  const { queryClient, queries } = cache;
  const ledger = createAlertLedger(persistence);
  const mutex = createMutex();
  const scheduler = createTriggerScheduler();
  const checkTimer = createTimer(() => runExclusive(reconcileAlerts));
  let lastEnvironment = '';

  function runExclusive(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(operation).catch(reportError);
  }

  /** iOS stores a trigger in local time, and Android's alarm type depends on a permission. */
  async function detectEnvironmentChange(): Promise<void> {
    const environment = JSON.stringify([
      regionalSettingsReader.getRegionalSettings().timeZone,
      await pushGateway.getPermissions(),
    ]);
    if (environment !== lastEnvironment) {
      lastEnvironment = environment;
      scheduler.invalidateTriggers();
    }
  }

  function createContext(): AlertContext {
    const data = readEditedData(cache, editQueue);
    const unscheduledChanges = readUnscheduledChanges(cache, editQueue);
    return {
      clock,
      data,
      ledger,
      pushGateway,
      reportError,
      unscheduledChanges,
    };
  }

  async function reconcileTriggers(): Promise<void> {
    const schedule = queryClient.getQueryData(queries.localSchedule.queryKey);
    if (!sessionState.isSignedIn() || !schedule) {
      return;
    }
    const context = createContext();

    await detectEnvironmentChange();
    await settleDueTriggers(context).catch(reportError);
    await scheduler.applySchedule(context, schedule.alerts);
    checkTimer.start(getNextCheckDelayMs(ledger.getTriggers()));
  }

  async function reconcilePublishedAlerts(): Promise<void> {
    const { signInTimeMs } = sessionState.signInStore.getState();
    const schedule = queryClient.getQueryData(queries.localSchedule.queryKey);
    const alerts = queryClient.getQueryData(queries.publishedAlerts.queryKey);
    if (signInTimeMs !== null && schedule && alerts) {
      await displayPublishedAlerts(createContext(), {
        alerts,
        isPushEnabled: schedule.isPushEnabled,
        signInTimeMs,
      });
    }
  }

  async function reconcileAlerts(): Promise<void> {
    await reconcileTriggers().catch(reportError);
    await reconcilePublishedAlerts();
  }

  async function recordDelivery(alertId: string): Promise<void> {
    const trigger = ledger.findTrigger(alertId);
    if (trigger) {
      await ledger.recordShownAlert(trigger);
    }
  }

  async function clearAlerts(): Promise<void> {
    checkTimer.cancel();
    await Promise.all([pushGateway.unregister(), ledger.clearLedger()]);
  }

  return {
    reconcileAlerts: () => runExclusive(reconcileAlerts),
    reconcileTriggers: () => runExclusive(reconcileTriggers),
    reconcilePublishedAlerts: () => runExclusive(reconcilePublishedAlerts),
    findTrigger: ledger.findTrigger,
    findShownAlert: ledger.findShownAlert,
    recordDelivery: (alertId: string) =>
      runExclusive(() => recordDelivery(alertId)),
    clearAlerts: () => runExclusive(clearAlerts),
  };
}
