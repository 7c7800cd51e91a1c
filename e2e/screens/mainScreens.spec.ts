import { test } from '../support/screenFixtures';
import {
  BASKETBALL_STICKER,
  CHROME_ROOKIE,
  FINEST_ROOKIE,
  FIXED_PRICE_PARALLEL,
  PRIZM_AUTOGRAPH,
  UNBROKEN_TITLE,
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

test('the selection mode is accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  await ebay.watchItems([CHROME_ROOKIE, BASKETBALL_STICKER, PRIZM_AUTOGRAPH]);
  await app.signIn(user);

  await app.pressButton('Select');
  await captureState('watchlist-selection-empty', 'Select items');
  await app.pressButton('Cancel selection');
  await app.startSelection(CHROME_ROOKIE.title);
  await captureState('watchlist-selection', '1 selected');
});

test('an item with the highest price is accessible', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const listing = await ebay.watchItem({
    ...UNBROKEN_TITLE,
    title: '1952 Baseball Rookie Outfielder #311 Gem Mint 10',
  });
  await ebay.placeOwnBid(listing, '999999.99');
  await app.signIn(user);
  await user.editItem(listing, { targetPrice: '999999.98' });

  await captureState('watchlist-highest-price', 'Over $999,999.98');
  await app.openItem(listing);
  await captureState('item-detail-highest-price', '$1,250.00 shipping');
});

test('the reminder sheet is accessible', async ({
  app,
  captureState,
  user,
}) => {
  await app.signIn(user);
  await app.openTab('Alerts');

  await app.pressButton('Add a reminder');
  await captureState('reminder-sheet', 'From 1 minute to 48 hours');
  await app.submitReminder('15');
  await captureState(
    'reminder-sheet-invalid',
    'You already have this reminder',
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
  await captureState('alerts-grouping', 'one sound every 5 minutes');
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
  await app.pressButton('Unlink');
  await captureState('dialog-unlink', 'Unlink eBay?');
  await app.pressDialogButton('Cancel');
  await app.pressButton('Send feedback');
  await captureState('feedback', 'Category');
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await captureState('privacy', 'Your watchlist is private');
});
