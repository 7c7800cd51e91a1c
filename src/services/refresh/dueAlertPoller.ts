import { coalesceCalls, SECOND_MS } from '../../utils';
import { ignoreApiError, type Api } from '../api';
import type { ServerClock } from '../runtime';
import type { SessionState } from '../session';
import type { Refresher } from './refresher';

const POLL_INTERVAL_MS = SECOND_MS;
const MAX_POLL_COUNT = 10;
/** A trigger can fire slightly before its `fireAt` on the server's clock. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

interface Dependencies {
  api: Api;
  clock: ServerClock;
  refresher: Refresher;
  sessionState: SessionState;
}

/**
 * Returns a function that fetches the published alerts until the server has sent all that are due.
 * Alerts beyond the trigger limit depend on it, because a background process has no updates socket.
 */
export function createDueAlertPoller({
  api,
  clock,
  refresher,
  sessionState,
}: Dependencies) {
  async function hasUnsentDueAlert(): Promise<boolean> {
    const pendingAlerts = await api.alerts.fetchAlerts(['pending']);
    const dueTimeMs = clock.getCurrentTimeMs() + CLOCK_TOLERANCE_MS;
    return pendingAlerts.some(({ fireAt }) => Date.parse(fireAt) <= dueTimeMs);
  }

  async function pollDueAlerts(): Promise<void> {
    for (let pollCount = 1; sessionState.isSignedIn(); pollCount++) {
      // In this order, an alert that is sent between the two requests is still found.
      const isAlertUnsent = await hasUnsentDueAlert();
      await refresher.refreshPublishedAlerts();
      if (!isAlertUnsent || pollCount === MAX_POLL_COUNT) {
        return;
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  return coalesceCalls(() => pollDueAlerts().catch(ignoreApiError));
}
