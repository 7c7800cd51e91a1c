import { expect } from '@playwright/test';
import { MINUTE_MS } from '../src/utils/durations';
import { test } from './support/fixtures';

test('an offline edit survives a restart and reaches the server on reconnect', async ({
  app,
  ebay,
  page,
  phone,
  user,
}) => {
  const listing = await ebay.watchItem({ title: 'Hockey card' });
  await app.signIn(user);
  await phone.runBackgroundTask();
  await phone.enableAirplaneMode();
  await app.getAlertSwitch('Hockey card').click();
  await phone.runBackgroundTask();

  await page.reload();
  await expect(app.getText('1 change will sync later')).toBeVisible();
  await expect(app.getAlertSwitch('Hockey card')).not.toBeChecked();
  await phone.disableAirplaneMode();

  await expect
    .poll(() => user.getItem(listing))
    .toMatchObject({ alertsEnabled: false });
  await expect(app.getText('You’re offline')).toBeHidden();
});

test('the later edit wins on both phones, although the earlier one arrives last', async ({
  app,
  ebay,
  page,
  phone,
  secondApp,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({ price: '40.00' });
  await app.signIn(user);
  await app.openItem(listing);
  await phone.enableAirplaneMode();
  await app.submitTargetPrice('20');
  await server.advanceClock(MINUTE_MS);
  await secondApp.signIn(user);
  await secondApp.openItem(listing);
  await secondApp.submitTargetPrice('30');
  await expect
    .poll(() => user.getItem(listing))
    .toMatchObject({ targetPrice: '30.00' });

  await Promise.all([
    page.waitForResponse('**/items/*'),
    phone.disableAirplaneMode(),
  ]);

  expect(await user.getItem(listing)).toMatchObject({ targetPrice: '30.00' });
  await expect(app.getText('$30.00')).toBeVisible();
  await expect(secondApp.getText('$30.00')).toBeVisible();
});
