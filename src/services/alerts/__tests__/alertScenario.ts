import {
  advanceTime,
  createLocalAlert,
  createTestServices,
  createWatchItem,
  getTimeFromStart,
  type TestOptions,
} from '../../../../test/headless';

/** Ends at 01:20:00. */
export const ITEM = createWatchItem({ id: 'item-1' });
/** Fires at 01:05:00. */
export const COUNTDOWN_ALERT = createLocalAlert({
  id: 'alert-1',
  watchItemId: 'item-1',
});
/** Fires at 01:18:00. */
export const FINAL_ALERT = createLocalAlert({
  id: 'alert-2',
  watchItemId: 'item-1',
  offsetMinutes: 2,
  fireAt: getTimeFromStart({ minutes: 18 }),
});

export function parseTime(time: string): number {
  return Date.parse(`2027-01-11T${time}Z`);
}

/** Advances the device clock to `time`, given as "HH:MM:SS" in UTC. */
export function advanceUntil(time: string): Promise<void> {
  return advanceTime(parseTime(time) - Date.now());
}

/** Starts the app at 01:00:00 with `COUNTDOWN_ALERT` in the server's local schedule. */
export async function startAlertScenario({ data, prepare }: TestOptions = {}) {
  const app = await createTestServices({
    data: { items: [ITEM], localAlerts: [COUNTDOWN_ALERT], ...data },
    prepare,
  });
  const { server } = app;
  const { pushGateway } = app.adapters;

  /** Moves `alert` from the server's local schedule to its sent list, and publishes the update. */
  async function markAlertSent(alert = COUNTDOWN_ALERT): Promise<void> {
    const sentAlert = {
      ...alert,
      status: 'sent',
      sentAt: server.getCurrentTime(),
    };
    server.data.localAlerts = server.data.localAlerts.filter(
      ({ id }) => id !== alert.id,
    );
    server.data.alerts = [sentAlert, ...server.data.alerts];
    server.publishUpdate('alerts');
    await advanceTime();
  }

  return {
    ...app,
    pushGateway,
    markAlertSent,
    getPresentedIds: () => pushGateway.presentedAlerts.map(({ id }) => id),
    getScheduledIds: () => pushGateway.scheduledAlerts.map(({ id }) => id),
    countScheduleCalls: () =>
      pushGateway.calls.filter(({ method }) => method === 'schedule').length,
  };
}
