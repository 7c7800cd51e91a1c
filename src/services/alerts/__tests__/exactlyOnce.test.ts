import fc from 'fast-check';
import {
  advanceTime,
  createLocalAlert,
  getTimeFromStart,
} from '../../../../test/headless';
import {
  advanceUntil,
  COUNTDOWN_ALERT,
  FINAL_ALERT,
  parseTime,
  startAlertScenario,
} from './alertScenario';

describe('without push, a countdown alert is presented once', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await startAlertScenario();
  });

  async function getFinalPresentedIds() {
    await advanceUntil('01:06:30');
    await scenario.pushGateway.fireDueAlerts();
    await scenario.adapters.backgroundScheduler.runTask();
    return scenario.getPresentedIds();
  }

  it('when the trigger fires just before the server marks it sent', async () => {
    await advanceUntil('01:05:00');

    await scenario.pushGateway.fireDueAlerts();
    await scenario.markAlertSent();

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when the server marks it sent just before the trigger fires', async () => {
    await advanceUntil('01:04:59.900');

    await scenario.markAlertSent();
    await advanceUntil('01:05:00');
    await scenario.pushGateway.fireScheduledAlert('alert-1');

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when the device clock has fallen a minute behind', async () => {
    await advanceUntil('01:04:00');
    scenario.server.clockSkewMs = 60_000;

    await scenario.markAlertSent();

    expect(scenario.getScheduledIds()).toEqual([]);
    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when it was sent earlier than the cached schedule says', async () => {
    scenario.server.failRoute('GET /alerts/local-schedule', { status: 500 });

    await scenario.markAlertSent({
      ...COUNTDOWN_ALERT,
      fireAt: getTimeFromStart(),
    });

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when the server lists it as neither scheduled nor sent', async () => {
    await advanceUntil('01:04:55');
    scenario.server.clockSkewMs = 5000;
    scenario.server.data.localAlerts = [];

    await scenario.services.refreshDeviceState();

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when the trigger fired with no event while the app was not running', async () => {
    scenario.killProcess();
    await advanceUntil('01:05:00');
    await scenario.pushGateway.fireDueAlerts();
    await scenario.markAlertSent();

    await scenario.restartApp();

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });

  it('when the trigger fired early on a device clock that had gained 20 s', async () => {
    await advanceUntil('01:05:00');
    scenario.server.clockSkewMs = -20_000;

    await scenario.pushGateway.fireDueAlerts();

    expect(await getFinalPresentedIds()).toEqual(['alert-1']);
  });
});

describe('while the watchlist request fails', () => {
  async function startAtFireTime() {
    const scenario = await startAlertScenario({
      prepare: ({ server }) =>
        server.failRoute('GET /watchlist', { status: 500 }),
    });
    await advanceUntil('01:05:00');
    return scenario;
  }

  it('keeps a due trigger that the server has marked sent', async () => {
    const { getScheduledIds, markAlertSent } = await startAtFireTime();

    await markAlertSent();

    expect(getScheduledIds()).toEqual(['alert-1']);
  });

  it('displays a trigger that the OS has not fired', async () => {
    const { getPresentedIds } = await startAtFireTime();

    await advanceUntil('01:05:05');

    expect(getPresentedIds()).toEqual(['alert-1']);
  });
});

describe('a trigger that the OS has not fired', () => {
  it('is displayed by the app after 5 s, also offline', async () => {
    const { getPresentedIds, getScheduledIds, setOffline } =
      await startAlertScenario();
    await setOffline(true);

    await advanceUntil('01:05:05');

    expect(getPresentedIds()).toEqual(['alert-1']);
    expect(getScheduledIds()).toEqual([]);
  });

  it.each([
    ['01:19:59', ['alert-1']],
    ['01:20:00', []],
  ])(
    'after a force stop and a launch at %s presents %j',
    async (launchTime, expectedIds) => {
      const scenario = await startAlertScenario();
      scenario.killProcess();
      await advanceUntil('01:05:00');
      await scenario.markAlertSent();
      await advanceUntil(launchTime);

      await scenario.restartApp();

      expect(scenario.getPresentedIds()).toEqual(expectedIds);
      expect(scenario.getScheduledIds()).toEqual([]);
    },
  );

  it('states the time left when it is displayed', async () => {
    const { killProcess, pushGateway, restartApp } = await startAlertScenario();
    killProcess();
    await advanceUntil('01:11:00');

    await restartApp();

    expect(pushGateway.presentedAlerts).toMatchObject([
      { title: '9 minutes left · $40.00' },
    ]);
  });

  async function startAtFinalAlertTime() {
    const scenario = await startAlertScenario({
      data: { localAlerts: [COUNTDOWN_ALERT, FINAL_ALERT] },
    });
    scenario.killProcess();
    await advanceUntil('01:18:10');
    return scenario;
  }

  it('is skipped when a later alert of its item is due', async () => {
    const { getPresentedIds, restartApp } = await startAtFinalAlertTime();

    await restartApp();

    expect(getPresentedIds()).toEqual(['alert-2']);
  });

  it('is skipped when a later alert of its item was shown', async () => {
    const { getPresentedIds, pushGateway, startProcess } =
      await startAtFinalAlertTime();
    startProcess('background');

    await pushGateway.fireScheduledAlert('alert-2');

    expect(getPresentedIds()).toEqual(['alert-2']);
  });
});

it('schedules a shown alert again when the auction was extended', async () => {
  const { pushGateway, server } = await startAlertScenario();
  await advanceUntil('01:05:00');
  server.data.localAlerts = [
    createLocalAlert({
      id: 'alert-1',
      watchItemId: 'item-1',
      fireAt: getTimeFromStart({ hours: 2 }),
    }),
  ];

  await pushGateway.fireDueAlerts();

  expect(pushGateway.scheduledAlerts).toMatchObject([
    { id: 'alert-1', triggerTimeMs: parseTime('03:00:00') },
  ]);
});

describe('with push', () => {
  /** Returns at 01:05:00, when the server has sent the push. The local copy is due 30 s later. */
  async function startAtPushTime() {
    const triggerAt = getTimeFromStart({ minutes: 5, seconds: 30 });
    const scenario = await startAlertScenario({
      data: {
        isPushEnabled: true,
        localAlerts: [{ ...COUNTDOWN_ALERT, triggerAt }],
      },
      prepare: ({ adapters }) => {
        adapters.pushGateway.pushRegistration = {
          token: 'push-token',
          environment: 'sandbox',
        };
      },
    });
    await advanceUntil('01:05:00');
    scenario.server.data.alerts = [
      { ...COUNTDOWN_ALERT, status: 'sent', sentAt: COUNTDOWN_ALERT.fireAt },
    ];
    return scenario;
  }

  it('does not recreate or display the local copy that the push has cancelled', async () => {
    const { getPresentedIds, pushGateway, restartApp } =
      await startAtPushTime();
    pushGateway.deliverPush(COUNTDOWN_ALERT);

    await restartApp();
    await advanceUntil('01:06:00');
    await pushGateway.fireDueAlerts();

    expect(getPresentedIds()).toEqual(['alert-1']);
  });

  it('keeps the local copy of a push that has not arrived', async () => {
    const { pushGateway, services } = await startAtPushTime();

    await services.refreshDeviceState();

    expect(pushGateway.scheduledAlerts).toMatchObject([
      { triggerTimeMs: parseTime('01:05:30') },
    ]);
  });
});

it('presents an alert once for any order of the events around its time', async () => {
  const actions = {
    fireTrigger: ({ pushGateway }) => pushGateway.fireDueAlerts(),
    dispatch: ({ markAlertSent, server }) =>
      server.getCurrentTime() >= COUNTDOWN_ALERT.fireAt &&
      server.data.alerts.length === 0 &&
      markAlertSent(),
    runBackgroundTask: ({ adapters }) => adapters.backgroundScheduler.runTask(),
    killProcess: ({ killProcess }) => killProcess(),
    restartApp: ({ restartApp }) => restartApp(),
    toggleNetwork: ({ server, setOffline }) => setOffline(server.isReachable),
    increaseSkew: ({ server }) => (server.clockSkewMs += 3000),
    decreaseSkew: ({ server }) => (server.clockSkewMs -= 3000),
  };
  const step = fc.tuple(fc.nat(3000), fc.constantFrom(...Object.keys(actions)));

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 12 }),
      async steps => {
        const scenario = await startAlertScenario();
        await advanceUntil('01:04:56');

        for (const [delayMs, actionName] of steps) {
          await actions[actionName](scenario);
          await advanceTime(delayMs);
        }
        await scenario.restartApp();
        await advanceUntil('01:06:00');
        await scenario.pushGateway.fireDueAlerts();

        expect(scenario.getPresentedIds()).toEqual(['alert-1']);
      },
    ),
    { numRuns: 25, seed: 1 },
  );
});
