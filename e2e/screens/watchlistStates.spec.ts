import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../src/utils/durations';
import { test } from '../support/screenFixtures';
import {
  BASKETBALL_STICKER,
  CHROME_ROOKIE,
  FINEST_ROOKIE,
  PRIZM_AUTOGRAPH,
} from './sampleListings';

test.beforeEach(async ({ app, ebay, user }) => {
  await ebay.watchItems([
    CHROME_ROOKIE,
    BASKETBALL_STICKER,
    PRIZM_AUTOGRAPH,
    FINEST_ROOKIE,
  ]);
  await app.signIn(user);
});

test('filters and search show matches or an empty state', async ({
  app,
  captureState,
}) => {
  await app.selectOption('Fixed price');
  await captureState('watchlist-empty-filter', 'No fixed-price items');
  await app.selectOption('Ending <1h');
  await app.searchWatchlist('rookie');
  await captureState('watchlist-search', CHROME_ROOKIE.title);
  await app.pressButton('Cancel');
  await app.searchWatchlist('cricket');
  await captureState('watchlist-search-empty', 'No matches');
});

test('a bulk edit applies to the selected items', async ({
  app,
  captureState,
}) => {
  await app.pressButton('Select');
  await app.pressButton('Select all');
  await app.pressButton('Alerts off');
  await captureState('watchlist-undo', 'Alerts off for 4 items');
});

test('a swipe uncovers its action', async ({ app, captureState, page }) => {
  const row = app.getRow(CHROME_ROOKIE.title);
  await row.hover({ position: { x: 220, y: 60 } });
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 90, y + 60, { steps: 5 });
  await captureState('watchlist-swipe', app.getHeading('Watchlist'));
});

test('Watchlist warns while all alerts are off', async ({
  captureState,
  user,
}) => {
  await user.editPrefs({ enabled: false });

  await captureState('watchlist-alerts-off', 'Alerts are off');
});

test('each screen shows the offline banner without a network', async ({
  app,
  captureState,
  phone,
}) => {
  await phone.runBackgroundTask();
  await phone.enableAirplaneMode();

  await captureState('watchlist-offline', 'Showing what was last synced');
  await app.getAlertSwitch(CHROME_ROOKIE.title).click();
  await app.openItem(CHROME_ROOKIE);
  await captureState('item-detail-offline', '1 change will sync later');
  await app.pressButton('Back');
  await app.openTab('Alerts');
  await captureState('alerts-offline', 'Allow alerts');
  await app.openTab('Settings');
  await captureState('settings-offline', 'Sync now');
});

test('a gateway error shows the offline banner', async ({
  app,
  captureState,
  phone,
}) => {
  await phone.runBackgroundTask();
  await phone.failRequests('/**', 502);

  await app.getAlertSwitch(CHROME_ROOKIE.title).click();
  await captureState('watchlist-server-outage', '1 change will sync later');
});

test('an unreadable keychain shows a banner', async ({
  captureState,
  phone,
}) => {
  await phone.runBackgroundTask();
  await phone.restartWithUnreadableKeychain();

  await captureState(
    'watchlist-keychain-unreadable',
    'Prices and alerts aren’t updating',
  );
  // Removes the expected crash report, which would otherwise fail the test.
  expect(phone.errors.splice(0)).toHaveLength(1);
});

test('an eBay outage marks items as out of date', async ({
  app,
  captureState,
  ebay,
  server,
}) => {
  await ebay.failWatchlistCalls();

  await server.advanceClock(5 * MINUTE_MS);
  await expect(app.getText('These items may be out of date')).toBeVisible();
  await captureState('watchlist-ending', 'Ending…');
  await server.advanceClock(10 * MINUTE_MS);
  await app.pressButton('Recently ended');
  await captureState('recently-ended-last-seen', app.getRow('last seen'));
  await app.openItem(CHROME_ROOKIE);
  await captureState(
    'item-detail-last-seen',
    'eBay hasn’t confirmed this price',
  );
});

test('a revoked link asks the user to reconnect', async ({
  app,
  captureState,
  ebay,
}) => {
  await ebay.revokeAccess();
  await app.syncWatchlist();

  await captureState('watchlist-disconnected', 'eBay is disconnected');
  await app.openTab('Settings');
  await captureState('settings-disconnected', 'Your items may be out of date');
  await app.pressButton(/^Reconnect Your items/);
  await captureState('connect-again', 'another account');
});
