import { advanceTime } from '../../../../test/headless';
import {
  advanceUntil,
  COUNTDOWN_ALERT,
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

      await pushGateway.fireDueAlerts();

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

  it('removes the alert of an item that has left the watchlist', async () => {
    const { pushGateway, server } = await startAtTriggerTime('android');
    server.data.items = [];

    await pushGateway.fireDueAlerts();

    expect(pushGateway.displayedAlerts).toEqual([]);
  });
});

it('does not replace a delivered alert on iOS', async () => {
  const { pushGateway, server } = await startAtTriggerTime('ios');
  server.data.alerts = [
    { ...COUNTDOWN_ALERT, status: 'sent', title: FRESH_TITLE },
  ];

  await pushGateway.fireDueAlerts();

  expect(pushGateway.displayedAlerts).toMatchObject([{ title: STORED_TITLE }]);
});
