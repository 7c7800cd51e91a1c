import { expect } from '@playwright/test';
import { getTimeBeforeEndMs } from './support/EbayAccount';
import { test } from './support/fixtures';

test.use({ platform: 'android' });

test('a countdown alert that the server sends first is shown once', async ({
  app,
  ebay,
  phone,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({
    title: 'Hockey card',
    endsInSeconds: 600,
  });
  await app.signIn(user);
  await expect.poll(() => phone.getScheduledAlerts()).toHaveLength(1);

  await server.advanceClockTo(getTimeBeforeEndMs(listing, 2));
  await phone.waitForAlerts(1);
  await phone.runBackgroundTask();

  expect(await phone.getScheduledAlerts()).toEqual([]);
  expect(await phone.getPresentedAlerts()).toMatchObject([
    { body: 'Hockey card — $40.00 — 2 minutes left' },
  ]);
});

test('a countdown alert that fires offline is not repeated on reconnect', async ({
  app,
  ebay,
  phone,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({
    title: 'Hockey card',
    endsInSeconds: 600,
  });
  await app.signIn(user);
  await phone.runBackgroundTask();
  await phone.enableAirplaneMode();
  const [scheduledAlert] = await phone.getScheduledAlerts();

  await phone.setClock(scheduledAlert!.triggerTimeMs);
  await phone.waitForAlerts(1);
  await server.advanceClockTo(getTimeBeforeEndMs(listing, 2));
  await expect
    .poll(() => user.getAlerts('countdown'))
    .toMatchObject([{ status: 'sent' }]);
  await phone.disableAirplaneMode();
  await phone.runBackgroundTask();

  expect(await phone.getPresentedAlerts()).toMatchObject([
    { body: 'Hockey card — $40.00 — 2 minutes left' },
  ]);
});

test('a target alert is shown once', async ({ app, ebay, phone, user }) => {
  const listing = await ebay.watchItem({ price: '40.00' });
  await app.signIn(user);
  await app.openItem(listing);

  await app.submitTargetPrice('50');
  await phone.waitForAlerts(1);
  await phone.runBackgroundTask();

  expect(await phone.getPresentedAlertTitles()).toEqual([
    'At or under your target · $40.00',
  ]);
});

test('a target alert is not repeated after a restart', async ({
  app,
  ebay,
  page,
  phone,
  user,
}) => {
  const listing = await ebay.watchItem({ price: '40.00' });
  await app.signIn(user);
  await user.editItem(listing, { targetPrice: '50.00' });
  await phone.waitForAlerts(1);
  await phone.runBackgroundTask();

  await page.reload();
  await expect(app.getRow(listing.title)).toBeVisible();
  await phone.runBackgroundTask();

  expect(await phone.getPresentedAlerts()).toEqual([]);
});
