import { expect } from '@playwright/test';
import { MINUTE_MS } from '../src/utils/durations';
import { test } from './support/fixtures';

test('a new bid reaches the open list without a refresh', async ({
  app,
  ebay,
  server,
  user,
}) => {
  const listing = await ebay.watchItem({ price: '40.00', endsInSeconds: 1800 });
  await app.signIn(user);
  await expect(app.getRow(listing.title)).toContainText('$40.00');

  await ebay.placeCompetingBid(listing, '55.00');
  await server.advanceClock(MINUTE_MS);

  await expect(app.getRow(listing.title)).toContainText('$55.00');
});

test('swiping a row turns its alerts off', async ({
  app,
  ebay,
  page,
  user,
}) => {
  const listing = await ebay.watchItem();
  await app.signIn(user);
  const row = app.getRow(listing.title);

  await row.dragTo(page.getByTestId('sectioned-list'), {
    sourcePosition: { x: 280, y: 60 },
    targetPosition: { x: 60, y: 150 },
    steps: 20,
  });

  await expect(app.getAlertSwitch(listing.title)).not.toBeChecked();
  await expect
    .poll(() => user.getItem(listing))
    .toMatchObject({ alertsEnabled: false });
});
