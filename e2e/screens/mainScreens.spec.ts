import { test } from '../support/screenFixtures';
import {
  BASKETBALL_STICKER,
  CHROME_ROOKIE,
  FINEST_ROOKIE,
  FIXED_PRICE_PARALLEL,
  PRIZM_AUTOGRAPH,
} from './sampleListings';

test('the signed-out screens are accessible', async ({
  app,
  captureState,
  server,
  unlinkedUser,
}) => {
  await captureState('welcome', 'Be there when');
  await app.pressButton('Create account');
  await captureState('sign-up', 'Create your account');
  await app.pressButton('Sign in');
  await captureState('sign-in', 'Welcome back');
  await app.pressButton('Forgot password?');
  await captureState('forgot-password', 'Reset your password');
  await app.getField('Email').fill(unlinkedUser.email);
  await app.pressButton('Send code');
  await captureState('reset-code', 'Check your email');
  await app
    .getField('6-digit code')
    .fill(await server.waitForResetCode(unlinkedUser.email));
  await captureState('new-password', 'Choose a new password');
});

test('Connect Marketplace is accessible', async ({
  app,
  captureState,
  unlinkedUser,
}) => {
  await app.pressButton('Sign in');
  await app.submitLogin('Sign in', unlinkedUser);
  await captureState('connect', 'Link your account once');
});

test('Watchlist and Item Detail are accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const rookie = await ebay.watchItem(CHROME_ROOKIE);
  const sticker = await ebay.watchItem(BASKETBALL_STICKER);
  await ebay.placeOwnBid(await ebay.watchItem(PRIZM_AUTOGRAPH), '88.00');
  await ebay.watchItems([FINEST_ROOKIE, FIXED_PRICE_PARALLEL]);
  await app.signIn(user);
  await user.editItem(sticker, { targetPrice: '1800.00' });
  await user.editItem(rookie, { targetPrice: '450.00', pinned: true });

  await captureState('watchlist', 'Under $450');
  await app.openItem(rookie);
  await captureState('item-detail', 'Opens eBay');
  await captureState(
    'item-detail-controls',
    'Shown from 8 hours before the end',
  );
});

test('Recently ended is accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const rookie = await ebay.watchItem(CHROME_ROOKIE);
  const sticker = await ebay.watchItem(BASKETBALL_STICKER);
  await app.signIn(user);
  await user.editItem(rookie, { targetPrice: '400.00' });
  await user.editItem(sticker, { targetPrice: '2000.00' });
  await ebay.endListing(rookie);
  await ebay.endListing(sticker);
  await app.syncWatchlist();

  await app.pressButton('Recently ended');
  await captureState('recently-ended', '$75 under target');
  await app.openItem(sticker);
  await captureState('item-detail-ended', 'Final price');
});

test('Alerts and Alert history are accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const rookie = await ebay.watchItem(CHROME_ROOKIE);
  await app.signIn(user);
  await user.editPrefs({ quietStart: '22:00', quietEnd: '07:00' });
  await user.editItem(rookie, { targetPrice: '450.00' });

  await app.openTab('Alerts');
  await captureState('alerts', 'Next alert');
  await captureState(
    'alerts-grouping',
    'Your pins, targets and bids always sound',
  );
  await app.pressButton('Alert history');
  await captureState('alert-history', app.getRow('At or under your target'));
});

test('Settings, Feedback and Privacy are accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  await ebay.watchItems([CHROME_ROOKIE, BASKETBALL_STICKER]);
  await app.signIn(user);

  await app.openTab('Settings');
  await captureState('settings', '2 watched items');
  await app.pressButton('Send feedback');
  await captureState('feedback', 'Category');
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await captureState('privacy', 'Your watchlist is private');
});
