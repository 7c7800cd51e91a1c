import type { Adapters } from './adapters';
import { createAlertPermissions, createAlertReconciler } from './alerts';
import { createUpdatesSocket, UPDATE_TOPICS } from './api';
import { createCoreServices } from './coreServices';
import { createDeviceRegistration, createSystemDisplays } from './device';
import { createEditQueue, type Edit } from './edits';
import { createRequestedItem } from './links';
import { createMarketplaceLinking, createSync } from './marketplace';
import { createDueAlertPoller, createRefresher } from './refresh';
import { createSession, createSignOutQueue } from './session';

export type Services = ReturnType<typeof composeServices>;

/** Creates the services and connects them to each other. */
export function composeServices(adapters: Adapters) {
  const core = createCoreServices(adapters, handleSessionInvalid);
  const signOutQueue = createSignOutQueue(core);
  const session = createSession({ ...core, signOutQueue, clearDeviceState });
  const editQueue = createEditQueue({
    ...core,
    onEditQueued: handleEditQueued,
  });
  const alertReconciler = createAlertReconciler({ ...core, editQueue });
  const systemDisplays = createSystemDisplays({ ...core, editQueue });
  const { registerDevice } = createDeviceRegistration({
    ...core,
    // The server delays the local triggers of a phone that it can push to.
    onPushTokenChange: refreshAlerts,
  });
  const refresher = createRefresher({
    ...core,
    alertReconciler,
    editQueue,
    systemDisplays,
    onRefreshed: registerDevice,
  });
  const sync = createSync({ ...core, refresher });
  const updatesSocket = createUpdatesSocket({
    ...core,
    apiUrl: adapters.config.apiUrl,
    onUpdate: refresher.refreshTopics,
    onSessionInvalid: handleSessionInvalid,
  });

  function handleSessionInvalid(): void {
    session.endSession();
  }

  function handleEditQueued(edit: Edit): void {
    if (edit.type === 'item' && edit.changes.pinned) {
      systemDisplays.resetActivity(edit.itemId);
    }
    // Cancels or restores local triggers without waiting for the network.
    alertReconciler.reconcileAlerts();
    refresher.refreshTopics(['watchlist', 'prefs', 'alerts']);
  }

  function refreshAlerts(): Promise<void> {
    return refresher.refreshTopics(['alerts']);
  }

  /** Replays edits, fetches stored data, and updates alerts, widgets and live activities. */
  async function refreshDeviceState(): Promise<void> {
    await session.restoreSession();
    await refresher.refreshTopics(UPDATE_TOPICS);
    await Promise.all([registerDevice(), signOutQueue.flushQueue()]);
  }

  async function clearDeviceState(): Promise<void> {
    await Promise.all([
      alertReconciler.clearAlerts(),
      systemDisplays.clearDisplays(),
    ]);
  }

  async function sendTestAlert(): Promise<void> {
    await core.api.alerts.createTestAlert();
    await refreshAlerts();
  }

  return {
    ...core,
    alertPermissions: createAlertPermissions({
      ...core,
      alertReconciler,
      onPermissionRequested: systemDisplays.updateDisplays,
    }),
    alertReconciler,
    editQueue,
    marketplace: createMarketplaceLinking({
      ...core,
      refresher,
      sync,
      systemDisplays,
    }),
    refresher,
    requestedItem: createRequestedItem(core.sessionState),
    session,
    signOutQueue,
    sync,
    systemDisplays,
    updatesSocket,
    pollDueAlerts: createDueAlertPoller({ ...core, refresher }),
    refreshDeviceState,
    registerDevice,
    sendTestAlert,
  };
}
