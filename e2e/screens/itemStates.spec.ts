import { test } from '../support/screenFixtures';
import {
  BASKETBALL_STICKER,
  FIXED_PRICE_PARALLEL,
  MARKUP_TITLE,
  PRIZM_AUTOGRAPH,
  RIGHT_TO_LEFT_TITLE,
  UNBROKEN_TITLE,
} from './sampleListings';

test('unusual titles and the highest price fit the layout', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const listing = await ebay.watchItem(UNBROKEN_TITLE);
  await ebay.placeOwnBid(listing, '999999.99');
  await ebay.watchItems([RIGHT_TO_LEFT_TITLE, MARKUP_TITLE]);
  await app.signIn(user);
  await user.editItem(listing, { targetPrice: '999999.98', pinned: true });

  await captureState('watchlist-unusual-titles', 'Over $999,999.98');
  for (const [stateName, { title }] of Object.entries({
    'item-detail-unbroken-title': UNBROKEN_TITLE,
    'item-detail-right-to-left-title': RIGHT_TO_LEFT_TITLE,
    'item-detail-markup-title': MARKUP_TITLE,
  })) {
    await app.openItem({ title });
    await captureState(stateName, app.getHeading(title));
    await app.pressButton('Back');
  }
});

test('outbid and fixed-price items show their status', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const auction = await ebay.watchItem(PRIZM_AUTOGRAPH);
  await ebay.placeOwnBid(auction, '88.00');
  await ebay.placeCompetingBid(auction, '91.00');
  await ebay.watchItem(FIXED_PRICE_PARALLEL);
  await app.signIn(user);

  await captureState('watchlist-outbid', 'Outbid');
  await app.openItem(auction);
  await captureState('item-detail-outbid', 'Current bid');
  await app.pressButton('Back');
  await app.openItem(FIXED_PRICE_PARALLEL);
  await captureState('item-detail-fixed-price', 'Opens eBay');
});

test('the target price sheet validates its input', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const listing = await ebay.watchItem(PRIZM_AUTOGRAPH);
  await app.signIn(user);
  await app.openItem(listing);

  await app.submitTargetPrice('80');
  await captureState('item-detail-target-saved', '$80.00');
  await app.pressButton(/^Target price/);
  await captureState('target-sheet', 'before shipping');
  await app.pressDialogButton('Close');
  await app.submitTargetPrice('-5');
  await captureState('target-sheet-invalid', 'Enter a price greater than 0');
});

test('an item shows a custom reminder', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const listing = await ebay.watchItem(PRIZM_AUTOGRAPH);
  await app.signIn(user);
  await app.openItem(listing);

  await app.pressButton('Add a reminder');
  await app.submitReminder('45');
  await captureState('item-detail-custom-reminder', 'Use my default reminders');
});

test('pinning beyond the maximum shows "Limit reached"', async ({
  app,
  captureState,
  ebay,
  user,
}) => {
  const pinnedListing = await ebay.watchItem(BASKETBALL_STICKER);
  const listing = await ebay.watchItem(PRIZM_AUTOGRAPH);
  await app.signIn(user);
  await user.editItem(pinnedListing, { pinned: true });
  await app.openItem(listing);

  await app.toggleSwitch('Pin to lock screen');
  await captureState('item-detail-pin-limit', 'Limit reached');
});

test('a listing that cannot be opened shows a message', async ({
  app,
  captureState,
  ebay,
  page,
  user,
}) => {
  const listing = await ebay.watchItem(BASKETBALL_STICKER);
  await app.signIn(user);
  await app.openItem(listing);
  await page.evaluate(() => {
    window.standIns.linkHandler.canOpenUrls = false;
  });

  await app.pressButton('Open on marketplace');
  await captureState(
    'item-detail-cannot-open',
    'This listing cannot be opened',
  );
});
