import { expect } from '@playwright/test';
import { MINUTE_MS } from '../src/utils/durations';
import { getTimeBeforeEndMs } from './support/EbayAccount';
import { test } from './support/fixtures';

test('1. Linking and first sync: three watched items appear, sorted by end time', async ({
  app,
  ebay,
}) => {
  await ebay.watchItem({ title: 'Baseball card', endsInSeconds: 7200 });
  await ebay.watchItem({ title: 'Football card', endsInSeconds: 86_400 });
  await ebay.watchItem({ title: 'Hockey card', endsInSeconds: 1200 });
  await app.pressButton('Create account');
  await app.submitLogin('Create account', {
    email: 'first-sync@example.com',
    password: 'a-long-password',
  });

  const consentPage = await app.pressLinkButton('Connect');
  await consentPage.getByText(`Continue as ${ebay.username}`).click();

  await expect
    .poll(() => app.getRowTitles())
    .toEqual(['Hockey card', 'Baseball card', 'Football card']);
});

test('2. New watched item: it appears within one sync', async ({
  app,
  ebay,
  user,
}) => {
  await ebay.watchItem({ title: 'Baseball card', endsInSeconds: 7200 });
  await app.signIn(user);

  await ebay.watchItem({ title: 'Hockey card' });
  await app.syncWatchlist();

  await expect
    .poll(() => app.getRowTitles())
    .toEqual(['Baseball card', 'Hockey card']);
});

test('3. Ended item: its row disappears at the next sync', async ({
  app,
  ebay,
  server,
  user,
}) => {
  await ebay.watchItem({ title: 'Baseball card', endsInSeconds: 600 });
  await ebay.watchItem({ title: 'Hockey card' });
  await app.signIn(user);
  await expect(app.getRow('Baseball card')).toBeVisible();

  await server.advanceClock(11 * MINUTE_MS);

  await expect.poll(() => app.getRowTitles()).toEqual(['Hockey card']);
});

test('4. Countdown alerts: an item ending in 20 minutes alerts at 15 and 2 minutes only', async ({
  app,
  ebay,
  phone,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({ endsInSeconds: 1200 });
  await app.signIn(user);

  await server.advanceClockTo(getTimeBeforeEndMs(listing, 15));
  await phone.waitForAlerts(1);
  await server.advanceClockTo(getTimeBeforeEndMs(listing, 2));
  await phone.waitForAlerts(2);
  await server.advanceClock(3 * MINUTE_MS);
  await expect(app.getText('Your watchlist is empty')).toBeVisible();

  expect(await phone.getPresentedAlertTitles()).toEqual([
    expect.stringMatching(/^15 minutes left/),
    expect.stringMatching(/^2 minutes left/),
  ]);
});

test('5. Alert content: it has the title, the current price and the time remaining', async ({
  app,
  ebay,
  phone,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({
    title: 'Hockey card',
    price: '40.00',
    endsInSeconds: 1200,
  });
  await app.signIn(user);
  await ebay.placeCompetingBid(listing, '42.50');
  await server.advanceClockTo(getTimeBeforeEndMs(listing, 16));
  await expect(app.getRow('Hockey card')).toContainText('$42.50');

  await server.advanceClockTo(getTimeBeforeEndMs(listing, 15));

  await expect
    .poll(() => phone.getPresentedAlerts())
    .toMatchObject([
      {
        title: '15 minutes left · $42.50',
        body: 'Hockey card — $42.50 — 15 minutes left',
      },
    ]);
});

test('6. Target alert: it is sent once, and not again after an unchanged sync', async ({
  app,
  ebay,
  phone,
  user,
}) => {
  const listing = await ebay.watchItem({ price: '40.00' });
  await app.signIn(user);
  await app.openItem(listing);
  await app.submitTargetPrice('50');
  await app.pressButton('Back');

  await app.syncWatchlist();
  await phone.waitForAlerts(1);
  await app.syncWatchlist();

  expect(await user.getAlerts('target')).toHaveLength(1);
  expect(await phone.getPresentedAlertTitles()).toEqual([
    'At or under your target · $40.00',
  ]);
});

test('7. Target validation: "-5" shows an inline error and saves nothing', async ({
  app,
  ebay,
  page,
  user,
}) => {
  const listing = await ebay.watchItem();
  await app.signIn(user);
  await app.openItem(listing);

  await app.submitTargetPrice('-5');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a price greater than 0.',
  );
  await app.pressDialogButton('Close');
  await expect(app.getText('Not set')).toBeVisible();
  expect(await user.getItem(listing)).toMatchObject({ targetPrice: null });
});

test('8. Open listing: the listing opens with the affiliate parameters', async ({
  app,
  ebay,
  user,
}) => {
  const listing = await ebay.watchItem({ title: 'Hockey card' });
  await app.signIn(user);
  await app.openItem(listing);

  const listingPage = await app.pressLinkButton('Open on marketplace');

  await expect(listingPage.getByRole('heading')).toHaveText('Hockey card');
  expect(new URL(listingPage.url()).search).toBe(
    '?mkevt=1&mkcid=1&campid=5338000000&toolid=10001&mkrid=711-53200-19255-0',
  );
});

test('9. Offline: the app opens with the cached list, a banner and running countdowns', async ({
  app,
  ebay,
  page,
  phone,
  user,
}) => {
  await ebay.watchItem({ title: 'Hockey card', endsInSeconds: 1800 });
  await app.signIn(user);
  await phone.runBackgroundTask();

  await phone.enableAirplaneMode();
  await page.reload();

  await expect(app.getText('You’re offline')).toBeVisible();
  const countdown = app.getRow('Hockey card').getByRole('timer');
  await expect(countdown).toHaveText(/^2\dm \d\ds$/);
  const initialText = await countdown.innerText();
  await expect(countdown).not.toHaveText(initialText);
});

test('10. Revoked link: a reconnect banner appears and the cached items stay', async ({
  app,
  ebay,
  page,
  user,
}) => {
  await ebay.watchItem({ title: 'Hockey card' });
  await app.signIn(user);

  await ebay.revokeAccess();
  await app.syncWatchlist();

  await expect(app.getText('These items may be out of date')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Reconnect', exact: true }),
  ).toBeVisible();
  expect(await app.getRowTitles()).toEqual(['Hockey card']);
});

test('11. Widget: its data begins with the three soonest items, and an entry opens Item Detail', async ({
  app,
  ebay,
  phone,
  user,
}) => {
  await ebay.watchItems([
    { title: 'Baseball card', price: '44.00', endsInSeconds: 4 * 3600 },
    { title: 'Football card', price: '22.00', endsInSeconds: 2 * 3600 },
    { title: 'Hockey card', price: '11.00', endsInSeconds: 3600 },
    { title: 'Tennis card', price: '33.00', endsInSeconds: 3 * 3600 },
  ]);
  await app.signIn(user);
  await expect.poll(() => phone.getWidgetAuctions()).toHaveLength(4);

  const entries = (await phone.getWidgetAuctions()).slice(0, 3).map(entry => ({
    ...entry,
    hoursLeft: Math.round(
      (entry.endTimeEpochSeconds - Date.now() / 1000) / 3600,
    ),
  }));
  await phone.openDeepLink(entries[1]!.deepLinkUrl);

  expect(entries).toMatchObject([
    { title: 'Hockey card', priceText: '$11.00', hoursLeft: 1 },
    { title: 'Football card', priceText: '$22.00', hoursLeft: 2 },
    { title: 'Tennis card', priceText: '$33.00', hoursLeft: 3 },
  ]);
  await expect(app.getHeading('Football card')).toBeVisible();
});

test('12. Account deletion: it signs the user out, and signing in again fails', async ({
  app,
  page,
  user,
}) => {
  await app.signIn(user);
  await app.openTab('Settings');

  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete');
  await app.pressButton('Sign in');
  await app.submitLogin('Sign in', user);

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});
