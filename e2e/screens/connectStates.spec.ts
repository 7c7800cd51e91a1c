import { test } from '../support/screenFixtures';

test.use({ notifications: 'undetermined' });

test.beforeEach(async ({ app, unlinkedUser }) => {
  await app.pressButton('Sign in');
  await app.submitLogin('Sign in', unlinkedUser);
});

test('Connect Marketplace explains each linking failure', async ({
  app,
  captureState,
  ebay,
  phone,
}) => {
  const cancelledPage = await app.pressLinkButton('Connect');
  await cancelledPage.close();
  await captureState('connect-cancelled', 'Not connected yet');

  const refusedPage = await app.pressLinkButton('Try again');
  await refusedPage.getByText('Decline').click();
  await captureState('connect-refused', 'Access wasn’t granted');

  await phone.enableAirplaneMode();
  await app.pressButton('Try again');
  await captureState('connect-offline', 'Couldn’t connect');
  await phone.disableAirplaneMode();

  await ebay.failWatchlistCalls();
  const consentPage = await app.pressLinkButton('Try again');
  await consentPage.getByText(`Continue as ${ebay.username}`).click();
  await captureState('connect-sync-failed', 'Almost there');
});

test('the permission request follows the first sync', async ({
  app,
  captureState,
  ebay,
  phone,
}) => {
  await ebay.watchItem();
  const resumeRequests = await phone.suspendRequests('/sync');
  const consentPage = await app.pressLinkButton('Connect');
  await consentPage.getByText(`Continue as ${ebay.username}`).click();

  await captureState('connect-progress', 'Bringing in your watchlist');
  resumeRequests();
  await captureState('permission-sheet', 'Never miss an ending');
  await app.pressDialogButton('Not now');
  await captureState(
    'watchlist-permission-undetermined',
    'Notifications are off',
  );
  await app.openTab('Alerts');
  await captureState('alerts-permission-undetermined', 'Allow alerts');
});

test('the account settings open without a link', async ({
  app,
  captureState,
}) => {
  await app.pressButton('Settings');
  await captureState('settings-unlinked', 'Delete account');
});
