import { MINUTE_MS } from '../../src/utils/durations';
import { test } from '../support/screenFixtures';
import { BASKETBALL_STICKER, CHROME_ROOKIE } from './sampleListings';

test('Alerts shows the result of each setting and of a test alert', async ({
  app,
  captureState,
  user,
}) => {
  await app.signIn(user);
  await app.openTab('Alerts');

  await app.toggleSwitch('Allow alerts');
  await captureState('alerts-off', 'Alerts are off');
  await app.toggleSwitch('Allow alerts');

  await app.pressButton('Add a reminder');
  await app.submitReminder('90');
  await captureState('alerts-custom-reminder', '30 min');

  await app.pressButton('Send a test');
  await captureState('alerts-test-sent', 'Test alert sent');
});

test('Alert history marks the silent alerts of a group', async ({
  app,
  captureState,
  ebay,
  phone,
  server,
  user,
}) => {
  await ebay.watchItems(
    Array.from({ length: 5 }, (_, index) => ({
      title: `2017 Red Wave Quarterback Rookie #${261 + index} Mint 9`,
      endsInSeconds: 1200 + index * 5,
    })),
  );
  await app.signIn(user);
  await server.advanceClock(6 * MINUTE_MS);
  await phone.waitForAlerts(5);

  await app.openAlertHistory();
  await captureState('alert-history-group', 'Sent silently');
});

test('Alert history marks undelivered alerts', async ({
  app,
  captureState,
  ebay,
  server,
  user,
}) => {
  await ebay.watchItems([CHROME_ROOKIE, BASKETBALL_STICKER]);
  await app.signIn(user);
  await user.editPrefs({ quietStart: '19:00', quietEnd: '07:00' });
  // Passes the first auction's end before the worker can send its 2-minute alert.
  await server.advanceClock(17 * MINUTE_MS);

  await app.openAlertHistory();
  await captureState('alert-history-undelivered', 'Not delivered');
});

test.describe('without notification permission', () => {
  test.use({ notifications: 'denied' });

  test('Watchlist and Alerts say that notifications are blocked', async ({
    app,
    captureState,
    ebay,
    user,
  }) => {
    await ebay.watchItem(CHROME_ROOKIE);
    await app.signIn(user);
    await captureState(
      'watchlist-permission-denied',
      'Notifications are blocked',
    );
    await app.openTab('Alerts');
    await captureState('alerts-permission-denied', 'Open system settings');
  });
});

test.describe('without exact alarms', () => {
  test.use({ platform: 'android', exactAlarms: 'denied' });

  test('Watchlist and Alerts say that alerts may arrive late', async ({
    app,
    captureState,
    ebay,
    user,
  }) => {
    await ebay.watchItem(CHROME_ROOKIE);
    await app.signIn(user);
    await captureState('watchlist-exact-alarms-denied', CHROME_ROOKIE.title);
    await app.openTab('Alerts');
    await captureState('alerts-exact-alarms-denied', 'Alerts may arrive late');
  });
});
