import {
  advanceTime,
  createAlertPrefs,
  setAppState,
} from '../../../../test/headless';
import {
  advanceUntil,
  COUNTDOWN_ALERT,
  FINAL_ALERT,
  ITEM,
  parseTime,
  startAlertScenario,
} from './alertScenario';

describe('scheduling', () => {
  it('converts the trigger time to the device clock', async () => {
    const { pushGateway } = await startAlertScenario({
      prepare: ({ server }) => (server.clockSkewMs = 10_000),
    });

    expect(pushGateway.scheduledAlerts).toMatchObject([
      {
        id: 'alert-1',
        title: '15 minutes left · $40.00',
        triggerTimeMs: parseTime('01:04:50'),
      },
    ]);
  });

  it('does not reschedule an unchanged trigger', async () => {
    const { countScheduleCalls, services } = await startAlertScenario();

    await services.refreshDeviceState();

    expect(countScheduleCalls()).toBe(1);
  });

  it('updates the text when the price changes', async () => {
    const { pushGateway, server, services } = await startAlertScenario();
    server.data.localAlerts = [
      { ...COUNTDOWN_ALERT, title: '15 minutes left · $55.00' },
    ];

    await services.refreshDeviceState();

    expect(pushGateway.scheduledAlerts).toMatchObject([
      { title: '15 minutes left · $55.00' },
    ]);
  });

  it('moves the trigger when the skew changes', async () => {
    const { pushGateway, server, services } = await startAlertScenario();
    server.clockSkewMs = -20_000;

    await services.refreshDeviceState();

    expect(pushGateway.scheduledAlerts).toMatchObject([
      { triggerTimeMs: parseTime('01:05:20') },
    ]);
  });

  it('cancels a trigger that the server no longer lists', async () => {
    const { getScheduledIds, server, services } = await startAlertScenario();
    server.data.localAlerts = [];

    await services.refreshDeviceState();

    expect(getScheduledIds()).toEqual([]);
  });

  it('schedules although the watchlist request fails', async () => {
    const { getScheduledIds } = await startAlertScenario({
      prepare: ({ server }) =>
        server.failRoute('GET /watchlist', { status: 500 }),
    });

    expect(getScheduledIds()).toEqual(['alert-1']);
  });

  it('schedules without waiting for a slow watchlist response', async () => {
    const { getScheduledIds, server, services } = await startAlertScenario();
    server.data.localAlerts = [FINAL_ALERT];
    server.delayRoute('GET /watchlist', 14_000);

    services.refreshDeviceState();
    await advanceTime();

    expect(getScheduledIds()).toEqual(['alert-2']);
  });

  it('schedules the other alerts when the OS rejects one', async () => {
    const { getScheduledIds, pushGateway, server, services } =
      await startAlertScenario({ data: { localAlerts: [] } });
    const scheduleAlert = pushGateway.schedule.bind(pushGateway);
    pushGateway.schedule = alert =>
      alert.id === 'alert-1'
        ? Promise.reject(new Error('Trigger rejected'))
        : scheduleAlert(alert);
    server.data.localAlerts = [COUNTDOWN_ALERT, FINAL_ALERT];

    await services.refreshDeviceState();

    expect(getScheduledIds()).toEqual(['alert-2']);
  });

  it('does not replace a trigger in the last 2 s before it fires', async () => {
    const { countScheduleCalls, server, services } = await startAlertScenario();
    server.data.localAlerts = [
      { ...COUNTDOWN_ALERT, title: '15 minutes left · $55.00' },
    ];
    await advanceUntil('01:04:59');

    await services.refreshDeviceState();

    expect(countScheduleCalls()).toBe(1);
  });
});

describe('recreating triggers', () => {
  it.each([
    [
      'the zone',
      ({ regionalSettingsReader }) =>
        (regionalSettingsReader.settings.timeZone = 'Asia/Tokyo'),
    ],
    [
      'a permission',
      ({ pushGateway }) =>
        (pushGateway.permissions.canScheduleExactAlarms = false),
    ],
  ])('happens when %s changes', async (_, changeSetting) => {
    const { adapters, countScheduleCalls } = await startAlertScenario();
    await setAppState('background');

    changeSetting(adapters);
    await setAppState('active');

    expect(countScheduleCalls()).toBe(2);
  });

  it('happens in a new process, also offline', async () => {
    const { countScheduleCalls, restartApp, setOffline } =
      await startAlertScenario();
    await setOffline(true);

    await restartApp();

    expect(countScheduleCalls()).toBe(2);
  });

  it('happens when the OS has lost a trigger', async () => {
    const { getScheduledIds, pushGateway, services } =
      await startAlertScenario();
    pushGateway.scheduledAlerts = [];

    await services.refreshDeviceState();

    expect(getScheduledIds()).toEqual(['alert-1']);
  });
});

it.each([
  [
    'the background task',
    ({ backgroundScheduler }) => backgroundScheduler.runTask(),
  ],
  [
    'a delivery',
    ({ pushGateway }) => pushGateway.fireScheduledAlert('alert-1'),
  ],
])('%s refills the triggers in a process with no UI', async (_, wakeApp) => {
  const { adapters, getScheduledIds, killProcess, server, startProcess } =
    await startAlertScenario();
  killProcess();
  server.data.localAlerts = [FINAL_ALERT];

  startProcess('background');
  await wakeApp(adapters);

  expect(getScheduledIds()).toEqual(['alert-2']);
});

describe('while offline', () => {
  async function startOffline() {
    const scenario = await startAlertScenario({
      data: { localAlerts: [COUNTDOWN_ALERT, FINAL_ALERT] },
    });
    await scenario.setOffline(true);
    return scenario;
  }

  it.each([
    [
      'muting the item',
      queue => queue.editItem('item-1', { alertsEnabled: false }),
      [],
    ],
    ['muting in bulk', queue => queue.editItems(['item-1'], false), []],
    [
      'turning all alerts off',
      queue => queue.editPrefs({ enabled: false }),
      [],
    ],
    [
      'removing an offset of the item',
      queue => queue.editItem('item-1', { offsetsMinutes: [2] }),
      ['alert-2'],
    ],
    [
      'removing a default offset',
      queue => queue.editPrefs({ offsetsMinutes: [15] }),
      ['alert-1'],
    ],
  ])('%s cancels its triggers', async (_, makeEdit, expectedIds) => {
    const { getScheduledIds, services } = await startOffline();

    makeEdit(services.editQueue);
    await advanceTime();

    expect(getScheduledIds()).toEqual(expectedIds);
  });

  it('Undo restores the cancelled triggers', async () => {
    const { getScheduledIds, services } = await startOffline();
    services.editQueue.editItem('item-1', { alertsEnabled: false });
    await advanceTime();

    services.editQueue.editItem('item-1', { alertsEnabled: true });
    await advanceTime();

    expect(getScheduledIds()).toEqual(['alert-1', 'alert-2']);
  });

  it('cancelled triggers stay cancelled after a restart', async () => {
    const { getScheduledIds, restartApp, services } = await startOffline();
    services.editQueue.editItem('item-1', { alertsEnabled: false });
    await advanceTime();

    await restartApp();

    expect(getScheduledIds()).toEqual([]);
  });
});

it('cancels the triggers of a muted item without waiting for a slow server', async () => {
  const { getScheduledIds, server, services } = await startAlertScenario();
  server.delayMs = 60_000;

  services.editQueue.editItem('item-1', { alertsEnabled: false });
  await advanceTime();

  expect(getScheduledIds()).toEqual([]);
});

describe('an offline start after the process was killed during a refresh', () => {
  it('keeps a trigger that the refresh has added', async () => {
    const { getScheduledIds, restartApp, server, services } =
      await startAlertScenario();
    server.data.localAlerts = [COUNTDOWN_ALERT, FINAL_ALERT];
    server.delayRoute('GET /watchlist', 14_000);
    services.refreshDeviceState();
    await advanceTime();
    server.isReachable = false;

    await restartApp();

    expect(getScheduledIds()).toEqual(['alert-1', 'alert-2']);
  });

  it('does not restore a trigger whose muting the server has acknowledged', async () => {
    const { getScheduledIds, restartApp, server, services } =
      await startAlertScenario();
    server.delayRoute('GET /alerts/local-schedule', 14_000);
    services.editQueue.editItem('item-1', { alertsEnabled: false });
    await advanceTime();
    server.isReachable = false;

    await restartApp();

    expect(getScheduledIds()).toEqual([]);
  });
});

it('restores a trigger on an acknowledged Undo while the schedule request fails', async () => {
  const { getScheduledIds, server, services } = await startAlertScenario();
  server.failRoute('GET /alerts/local-schedule', { status: 500 });
  services.editQueue.editItem('item-1', { alertsEnabled: false });
  await advanceTime();

  services.editQueue.editItem('item-1', { alertsEnabled: true });
  await advanceTime();

  expect(getScheduledIds()).toEqual(['alert-1']);
});

it('keeps the trigger of an item with its own offsets when a default offset is removed', async () => {
  const { getScheduledIds, services, setOffline } = await startAlertScenario({
    data: { items: [{ ...ITEM, offsetsMinutes: [15] }] },
  });
  await setOffline(true);

  services.editQueue.editPrefs({ offsetsMinutes: [2] });
  await advanceTime();

  expect(getScheduledIds()).toEqual(['alert-1']);
});

it.each([
  ['the item muted', { items: [{ ...ITEM, alertsEnabled: false }] }],
  ['other offsets', { items: [{ ...ITEM, offsetsMinutes: [2] }] }],
  ['all alerts off', { prefs: createAlertPrefs({ enabled: false }) }],
])('follows a new schedule although an older cache has %s', async (_, data) => {
  const { getScheduledIds, server, services } = await startAlertScenario({
    data: { ...data, localAlerts: [] },
  });
  server.data.localAlerts = [COUNTDOWN_ALERT];
  server.failRoute('GET /watchlist', { status: 500 });
  server.failRoute('GET /prefs', { status: 500 });

  await services.refreshDeviceState();

  expect(getScheduledIds()).toEqual(['alert-1']);
});
