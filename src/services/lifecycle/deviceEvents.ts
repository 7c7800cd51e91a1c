import type { AlertEvent } from '../adapters';
import type { Services } from '../composeServices';
import { isAuthorizationLink, parseItemLink } from '../links';
import { handleAlertDelivery } from './alertDelivery';

/** Handles the events that can start the process, with or without a UI. */
export function subscribeToDeviceEvents(services: Services): void {
  const { adapters, marketplace, requestedItem, session, sessionState } =
    services;

  async function runIfSignedIn(task: () => Promise<void>): Promise<void> {
    await session.restoreSession();
    if (sessionState.isSignedIn()) {
      await task().catch(services.reportError);
    }
  }

  async function handleAlertEvent(event: AlertEvent): Promise<void> {
    if (event.type === 'pressed') {
      requestedItem.requestItem(event.watchItemId);
    } else {
      await handleAlertDelivery(services, event);
    }
  }

  async function handleDeepLink(url: string): Promise<void> {
    if (isAuthorizationLink(url)) {
      await marketplace.completeAuthorization(url);
    } else {
      requestedItem.requestItem(parseItemLink(url));
    }
  }

  async function handleActivityChange(): Promise<void> {
    await session.restoreSession();
    if (sessionState.statusStore.getState().status === 'signedOut') {
      // The server starts activities by push until the sign-out reaches it.
      await services.systemDisplays.clearDisplays();
      await services.signOutQueue.flushQueue();
    } else {
      await services.registerDevice();
    }
  }

  adapters.pushGateway.subscribeToEvents(event =>
    runIfSignedIn(() => handleAlertEvent(event)),
  );
  adapters.linkHandler.subscribeToDeepLinks(url =>
    runIfSignedIn(() => handleDeepLink(url)),
  );
  adapters.liveActivityController.subscribeToState(handleActivityChange);
  adapters.backgroundScheduler.registerPeriodicTask(
    services.refreshDeviceState,
  );
}
