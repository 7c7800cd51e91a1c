import {
  advanceTime,
  createAlert,
  getTimeFromStart,
} from '../../../../test/headless';
import {
  advanceUntil,
  COUNTDOWN_ALERT,
  startAlertScenario,
} from './alertScenario';

function createSentAlert(overrides) {
  const sentAt = getTimeFromStart();
  return createAlert({
    id: 'target-1',
    watchItemId: 'item-1',
    kind: 'target',
    offsetMinutes: null,
    status: 'sent',
    fireAt: sentAt,
    sentAt,
    ...overrides,
  });
}

/** Returns the ids that a background task presents at `time` when the server lists `alerts`. */
async function runBackgroundTask(alerts, time = '01:15:00') {
  const scenario = await startAlertScenario({ data: { localAlerts: [] } });
  await scenario.restartApp('background');
  scenario.server.data.alerts = alerts;
  await advanceUntil(time);
  await scenario.adapters.backgroundScheduler.runTask();
  return scenario.getPresentedIds();
}

it('displays a sent alert on an update from the socket', async () => {
  const { getPresentedIds, markAlertSent } = await startAlertScenario();

  await markAlertSent(createSentAlert());

  expect(getPresentedIds()).toEqual(['target-1']);
});

it('displays a sent alert while a slow refresh is running', async () => {
  const { getPresentedIds, markAlertSent, server } = await startAlertScenario();
  server.delayRoute('GET /watchlist', 14_000);
  server.publishUpdate('watchlist');
  await advanceTime(500);

  await markAlertSent(createSentAlert());

  expect(getPresentedIds()).toEqual(['target-1']);
});

it('retries a failed request for the sent alerts', async () => {
  const { getPresentedIds, markAlertSent, server } = await startAlertScenario();
  server.failRoute('GET /alerts', { status: 500 });
  await markAlertSent(createSentAlert());

  server.restoreRoute('GET /alerts');
  await advanceTime(2000);

  expect(getPresentedIds()).toEqual(['target-1']);
});

it('does not display an alert again after a restart', async () => {
  const { getPresentedIds, restartApp } = await startAlertScenario({
    data: { alerts: [createSentAlert()] },
  });

  await restartApp();

  expect(getPresentedIds()).toEqual(['target-1']);
});

it('displays an alert at the next refresh when the OS rejected it', async () => {
  const { getPresentedIds, markAlertSent, pushGateway, services } =
    await startAlertScenario();
  jest
    .spyOn(pushGateway, 'displayAlert')
    .mockRejectedValueOnce(new Error('Display rejected'));
  await markAlertSent(createSentAlert());

  await services.refreshDeviceState();

  expect(getPresentedIds()).toEqual(['target-1']);
});

it('displays missed alerts oldest first', async () => {
  const alerts = [
    createSentAlert({ id: 'newer' }),
    createSentAlert({ id: 'older' }),
  ];

  expect(await runBackgroundTask(alerts)).toEqual(['older', 'newer']);
});

it.each([
  ['has no item', { kind: 'reconnect', watchItemId: null }],
  ['failed on another phone', { status: 'failed', sentAt: null }],
])('displays an alert that %s', async (_, overrides) => {
  expect(await runBackgroundTask([createSentAlert(overrides)])).toEqual([
    'target-1',
  ]);
});

it.each([
  [
    'from before the sign-in',
    { sentAt: getTimeFromStart({ seconds: -1 }) },
    '01:15:00',
  ],
  [
    'whose item has left the watchlist',
    { watchItemId: 'removed-item' },
    '01:15:00',
  ],
  ['whose auction has ended', {}, '01:20:00'],
])('skips an alert %s', async (_, overrides, time) => {
  expect(await runBackgroundTask([createSentAlert(overrides)], time)).toEqual(
    [],
  );
});

it.each([
  ['01:07:00', ['alert-1']],
  ['01:07:01', []],
])(
  'at %s, a countdown alert of 01:05:00 with no trigger presents %j',
  async (time, expectedIds) => {
    const alert = {
      ...COUNTDOWN_ALERT,
      status: 'sent',
      sentAt: COUNTDOWN_ALERT.fireAt,
    };

    expect(await runBackgroundTask([alert], time)).toEqual(expectedIds);
  },
);

describe('with push', () => {
  /** The server sent a target alert at 01:00:00. */
  function startWithPush() {
    return startAlertScenario({
      data: { alerts: [createSentAlert()], isPushEnabled: true },
      prepare: ({ adapters }) => adapters.pushGateway.register('push-token'),
    });
  }

  it.each([
    ['01:00:29', []],
    ['01:00:30', ['target-1']],
  ])(
    'at %s, an alert whose push never arrived presents %j',
    async (time, expectedIds) => {
      const { getPresentedIds, services } = await startWithPush();
      await advanceUntil(time);

      await services.refreshDeviceState();

      expect(getPresentedIds()).toEqual(expectedIds);
    },
  );

  it('does not present an alert again after its push', async () => {
    const { getPresentedIds, pushGateway, services } = await startWithPush();
    pushGateway.deliverPush(createSentAlert());
    await advanceUntil('01:01:00');

    await services.refreshDeviceState();

    expect(getPresentedIds()).toEqual(['target-1']);
  });
});

it('displays the test alert', async () => {
  const { pushGateway, services } = await startAlertScenario();

  await services.sendTestAlert();

  expect(pushGateway.presentedAlerts).toMatchObject([{ title: 'Test alert' }]);
});
