import { expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/utils/durations';
import type { DevServer } from './support/DevServer';
import { getTimeBeforeEndMs, type Listing } from './support/EbayAccount';
import { test as base } from './support/fixtures';
import type { Phone } from './support/Phone';

const DEFAULT_OFFSETS_MINUTES = [180, 15, 2];
// Three alerts span at most a minute, so a step never passes the end of an auction yet to alert.
const ALERT_COUNT_PER_STEP = 3;

const test = base.extend<{ listings: Listing[] }>({
  /** 20 hockey cards and 40 baseball cards, ending 30 seconds apart from 4 hours on. */
  listings: async ({ ebay, server }, provide) => {
    const firstEndTimeMs = (await server.getCurrentTimeMs()) + 4 * HOUR_MS;
    const optionsList = Array.from({ length: 60 }, (_, index) => ({
      title: `${index < 20 ? 'Hockey' : 'Baseball'} card #${101 + index}`,
      endTime: new Date(firstEndTimeMs + index * 30 * SECOND_MS).toISOString(),
    }));
    await provide(await ebay.watchItems(optionsList));
  },
});

test.describe.configure({ timeout: 10 * MINUTE_MS });

/** Advances the clock through every countdown alert, and then past the last end time. */
async function runAuctions(
  listings: Listing[],
  server: DevServer,
  phone: Phone,
) {
  const alertTimesMs = listings
    .flatMap(listing =>
      DEFAULT_OFFSETS_MINUTES.map(minutes =>
        getTimeBeforeEndMs(listing, minutes),
      ),
    )
    .sort((first, second) => first - second);
  for (const [index, timeMs] of alertTimesMs.entries()) {
    const dueAlertCount = index + 1;
    if (dueAlertCount % ALERT_COUNT_PER_STEP === 0) {
      await server.advanceClockTo(timeMs);
      await phone.waitForAlerts(dueAlertCount);
    }
  }
  await server.advanceClock(3 * MINUTE_MS);
}

for (const platform of ['ios', 'android'] as const) {
  test.describe(platform, () => {
    test.use({ platform });

    test('60 auctions give 180 alerts, each once, and 62 sounds', async ({
      app,
      listings,
      phone,
      server,
      user,
    }) => {
      await app.signIn(user);

      await runAuctions(listings, server, phone);

      await expect(app.getText('Your watchlist is empty')).toBeVisible();
      const alerts = await phone.getPresentedAlerts();
      expect(alerts).toHaveLength(180);
      expect(new Set(alerts.map(alert => alert.id)).size).toBe(180);
      expect(alerts.filter(alert => !alert.isSilent)).toHaveLength(62);
    });
  });
}

test('search, select all and "Alerts off" change only the results, in one request', async ({
  app,
  listings,
  page,
  user,
}) => {
  await app.signIn(user);
  await app.searchWatchlist('CARD baseball');
  await app.startSelection('Baseball card #121');
  await app.pressButton('Select all');
  await expect(app.getHeading('40 selected')).toBeVisible();

  await Promise.all([
    page.waitForResponse('**/items'),
    app.pressButton('Alerts off'),
  ]);

  const alertingItems = (await user.getItems()).filter(
    item => item.alertsEnabled,
  );
  expect(alertingItems.map(item => item.title)).toEqual(
    listings.slice(0, 20).map(listing => listing.title),
  );
  expect(await user.getAlerts('countdown')).toHaveLength(60);
  await expect(app.getAlertSwitch('Baseball card #121')).not.toBeChecked();
});
