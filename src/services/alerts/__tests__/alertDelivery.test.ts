import { advanceTime, getTimeFromStart } from '../../../../test/headless';
import {
  advanceUntil,
  COUNTDOWN_ALERT,
  ITEM,
  startAlertScenario,
} from './alertScenario';

const STORED_TITLE = '15 minutes left · $40.00';
const FRESH_TITLE = '15 minutes left · $55.00';

async function startAtTriggerTime(platform, time = '01:05:00') {
  const scenario = await startAlertScenario({
    prepare: ({ adapters }) => (adapters.config.platform = platform),
  });
  scenario.killProcess();
  await advanceUntil(time);
  scenario.startProcess('background');
  return scenario;
}

describe('a delivery on Android', () => {
  it.each(['pending', 'sent'])(
    'refreshes the price of an alert that is %s on the server',
    async status => {
      const { getPresentedIds, pushGateway, server } =
        await startAtTriggerTime('android');
      server.data.alerts = [{ ...COUNTDOWN_ALERT, status, title: FRESH_TITLE }];

      pushGateway.fireDueAlerts();
      await advanceTime();

      expect(pushGateway.displayedAlerts).toMatchObject([
        { title: FRESH_TITLE },
      ]);
      expect(getPresentedIds()).toEqual(['alert-1']);
    },
  );

  it('keeps the stored price while offline', async () => {
    const { pushGateway, server } = await startAtTriggerTime('android');
    server.isReachable = false;

    await pushGateway.fireDueAlerts();

    expect(pushGateway.displayedAlerts).toMatchObject([
      { title: STORED_TITLE },
    ]);
  });

  it('removes the alert of an ended auction before the server answers', async () => {
    const { pushGateway, server } = await startAtTriggerTime(
      'android',
      '01:30:00',
    );
    server.delayMs = 10_000;

    pushGateway.fireDueAlerts();
    await advanceTime();

    expect(pushGateway.displayedAlerts).toEqual([]);
  });

  it('keeps the alert of an extended auction whose cached end time has passed', async () => {
    const { killProcess, pushGateway, server, startProcess } =
      await startAlertScenario({
        data: {
          items: [{ ...ITEM, endTime: getTimeFromStart({ minutes: 1 }) }],
        },
        prepare: ({ adapters }) => (adapters.config.platform = 'android'),
      });
    killProcess();
    server.isReachable = false;
    await advanceUntil('01:05:00');
    startProcess('background');

    await pushGateway.fireDueAlerts();

    expect(pushGateway.displayedAlerts).toMatchObject([{ id: 'alert-1' }]);
  });

  it('corrects the time left of a late alert', async () => {
    const { markAlertSent, pushGateway } = await startAtTriggerTime(
      'android',
      '01:11:00',
    );
    await markAlertSent();

    await pushGateway.fireDueAlerts();

    expect(pushGateway.displayedAlerts).toMatchObject([
      { title: '9 minutes left · $40.00' },
    ]);
  });

  it('removes the alert of an item that has left the watchlist', async () => {
    const { pushGateway, server } = await startAtTriggerTime('android');
    server.data.items = [];

    await pushGateway.fireDueAlerts();

    expect(pushGateway.displayedAlerts).toEqual([]);
  });
});

describe('a due alert with no trigger that is pending at a delivery on Android', () => {
  const UNSCHEDULED_ALERT = { ...COUNTDOWN_ALERT, id: 'unscheduled' };

  it('is displayed once when the server has sent it', async () => {
    const { getPresentedIds, markAlertSent, pushGateway, server } =
      await startAtTriggerTime('android');
    server.data.alerts = [COUNTDOWN_ALERT, UNSCHEDULED_ALERT];
    pushGateway.fireDueAlerts();
    await advanceTime(500);

    server.data.alerts = [];
    await markAlertSent(COUNTDOWN_ALERT);
    await markAlertSent(UNSCHEDULED_ALERT);
    await advanceTime(30_000);

    expect(getPresentedIds()).toEqual(['alert-1', 'unscheduled']);
  });

  it.each([
    [8999, 'running'],
    [9000, 'finished'],
  ])(
    'after %d ms unsent leaves the delivery task %s',
    async (elapsedMs, expectedStatus) => {
      const { pushGateway, server } = await startAtTriggerTime('android');
      let taskStatus = 'running';
      server.data.alerts = [UNSCHEDULED_ALERT];

      pushGateway.fireDueAlerts().then(() => (taskStatus = 'finished'));
      await advanceTime(elapsedMs);

      expect(taskStatus).toBe(expectedStatus);
    },
  );
});

it('does not replace a delivered alert on iOS', async () => {
  const { pushGateway, server } = await startAtTriggerTime('ios');
  server.data.alerts = [
    { ...COUNTDOWN_ALERT, status: 'sent', title: FRESH_TITLE },
  ];

  await pushGateway.fireDueAlerts();

  expect(pushGateway.displayedAlerts).toMatchObject([{ title: STORED_TITLE }]);
});
