import { ignoreApiError, UPDATE_TOPICS } from '../api';
import type { Services } from '../composeServices';

/** Keeps the data live while a signed-in user has the app in the foreground. */
export function subscribeToAppLifecycle(services: Services): void {
  const {
    cache,
    foregroundStore,
    refresher,
    reportError,
    sessionState,
    signOutQueue,
    sync,
    updatesSocket,
  } = services;
  let isActive = false;

  async function startUpdates(): Promise<void> {
    updatesSocket.connect();
    await refresher.refreshTopics(UPDATE_TOPICS);
  }

  function stopUpdates(): void {
    updatesSocket.disconnect();
    refresher.cancelRetry();
    sync.cancelRetry();
  }

  async function handleAppOpen(): Promise<void> {
    services.regionalSettings.requestReport();
    services.alertPermissions.refreshPermissions().catch(reportError);
    await startUpdates();

    const account = cache.queryClient.getQueryData(
      cache.queries.account.queryKey,
    );
    const { isOffline } = services.connectionStore.getState();
    if (
      isActive &&
      !isOffline &&
      account?.marketplaceLink?.status === 'active'
    ) {
      await sync.requestSync('appOpen').catch(ignoreApiError);
    }
  }

  function handleStateChange(): void {
    const wasActive = isActive;
    isActive =
      sessionState.isSignedIn() && foregroundStore.getState().isForeground;
    if (isActive && !wasActive) {
      handleAppOpen().catch(reportError);
    } else if (wasActive && !isActive) {
      stopUpdates();
    }
  }

  function handleConnection(): void {
    signOutQueue.flushQueue();
    if (isActive) {
      startUpdates().catch(reportError);
    }
  }

  sessionState.statusStore.subscribe(handleStateChange);
  foregroundStore.subscribe(handleStateChange);
  // Storage can be unreadable in a process that started before the phone's first unlock.
  foregroundStore.subscribe(services.session.restoreSession);
  foregroundStore.subscribe(signOutQueue.flushQueue);
  services.connectionStore.subscribe(({ isOffline }, previousState) => {
    if (isOffline && !previousState.isOffline && isActive) {
      refresher.scheduleRetry();
    }
  });
  services.adapters.networkMonitor.subscribeToConnectivity(isConnected => {
    if (isConnected) {
      handleConnection();
    }
  });
}
