import { expect } from '@playwright/test';
import type { App } from '../support/App';
import type { Phone } from '../support/Phone';
import { test } from '../support/screenFixtures';

const UNKNOWN_ITEM_LINK =
  'goingtwice://item/00000000-0000-4000-8000-000000000000';

interface DataScreen {
  name: string;
  requestPathGlob: string;
  emptyText?: string;
  openScreen: (app: App, phone: Phone) => Promise<void>;
}

const DATA_SCREENS: DataScreen[] = [
  {
    name: 'watchlist',
    requestPathGlob: '/watchlist',
    emptyText: 'Your watchlist is empty',
    openScreen: app => app.openTab('Watchlist'),
  },
  {
    name: 'item-detail',
    requestPathGlob: '/watchlist*',
    emptyText: 'no longer on your watchlist',
    openScreen: async (app, phone) => {
      await expect(app.getHeading('Watchlist')).toBeVisible();
      await phone.openDeepLink(UNKNOWN_ITEM_LINK);
    },
  },
  {
    name: 'recently-ended',
    requestPathGlob: '/watchlist?state=ended',
    emptyText: 'Nothing has ended lately',
    openScreen: app => app.pressButton('Recently ended'),
  },
  {
    name: 'alerts',
    requestPathGlob: '/prefs',
    openScreen: app => app.openTab('Alerts'),
  },
  {
    name: 'alert-history',
    requestPathGlob: '/alerts?*dropped*',
    emptyText: 'No alerts yet',
    openScreen: app => app.openAlertHistory(),
  },
];

for (const { name, requestPathGlob, emptyText, openScreen } of DATA_SCREENS) {
  test(`${name} shows its placeholders without data`, async ({
    app,
    captureState,
    page,
    phone,
    user,
  }) => {
    await phone.failRequests(requestPathGlob);
    const resumeRequests = await phone.suspendRequests(requestPathGlob);
    await app.pressButton('Sign in');
    await app.submitLogin('Sign in', user);
    await openScreen(app, phone);

    await captureState(`${name}-loading`, page.getByRole('progressbar'));
    resumeRequests();
    await captureState(`${name}-error`, 'Couldn’t load');

    if (emptyText) {
      await page.unrouteAll();
      await phone.runBackgroundTask();
      await captureState(`${name}-empty`, emptyText);
    }
  });
}

test('a render error shows the error screen', async ({
  app,
  captureState,
  ebay,
  page,
  phone,
  user,
}) => {
  const listing = await ebay.watchItem();
  await app.signIn(user);
  const malformedItem = { ...(await user.getItem(listing)), variation: {} };

  await page.route('**/watchlist', route =>
    route.fulfill({ json: { items: [malformedItem] } }),
  );
  await phone.runBackgroundTask();

  await captureState('render-error', 'Something went wrong');
  // Removes the expected errors, which would otherwise fail the test.
  expect(phone.errors.splice(0).join()).toContain('not valid as a React child');
});
