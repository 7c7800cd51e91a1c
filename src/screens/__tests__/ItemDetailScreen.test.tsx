import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAccount,
  createMarketplaceLink,
  createWatchItem,
  getTimeFromStart,
  pressButton,
  type TestPhone,
} from '../../../test';
import { renderItemDetail, renderWatchlist } from './watchlistHelpers';

const LISTING_URL =
  'https://www.ebay.com/itm/110001?mkevt=1&mkcid=1&campid=5338000000';

async function openItemLink({ adapters }: TestPhone, itemId: string) {
  await act(() =>
    adapters.linkHandler.openDeepLink(`goingtwice://item/${itemId}`),
  );
  await advanceTime();
}

/** The first image is the row's, on the covered watchlist. */
function getHeroImage() {
  return screen.getAllByTestId('listing-image', {
    includeHiddenElements: true,
  })[1];
}

describe('the item detail', () => {
  it('shows the figures of an auction', async () => {
    await renderItemDetail({
      currentPrice: '412.00',
      shippingCost: '4.95',
      bidCount: 31,
      endTime: '2027-01-11T01:49:00Z',
    });

    expect(
      screen.getByRole('heading', { name: 'Chrome Rookie' }),
    ).toBeOnTheScreen();
    for (const text of [
      'Auction',
      '$412.00',
      '49m 00s',
      'Today, 7:49 PM',
      '31',
      '$4.95 shipping · $416.95 total',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['Outbid', { bidStatus: 'outbid' }],
    ['Starting bid', { bidCount: 0 }],
    ['Buy It Now', { listingType: 'auction_with_buy_now' }],
    ['Shipping cost shown on eBay', { shippingCost: null }],
    [
      'eBay hasn’t confirmed this price since 6:30 PM',
      { priceLastSeenAt: '2027-01-11T00:30:00Z' },
    ],
  ] as const)('shows "%s" for %j', async (text, item) => {
    await renderItemDetail(item);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the thumbnail when the large image fails to load', async () => {
    await renderItemDetail({
      imageUrl: 'https://images.example/small.png',
      largeImageUrl: 'https://images.example/large.png',
    });

    fireEvent(getHeroImage(), 'error');

    expect(getHeroImage()).toHaveProp('source', {
      uri: 'https://images.example/small.png',
    });
  });

  it('has no countdown, reminders or pin for a fixed-price item', async () => {
    await renderItemDetail({ listingType: 'fixed', endTime: null });

    expect(screen.getByText('Target price')).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/^(Time left|15m|Pin to lock screen)$/),
    ).toHaveLength(0);
  });

  it('shows "Ending…" at the end time', async () => {
    await renderItemDetail({ endTime: getTimeFromStart({ seconds: 2 }) });

    await advanceTime(2000);

    expect(screen.getByText('Ending…')).toBeOnTheScreen();
  });

  it('marks the item as out of date while the link is revoked', async () => {
    const marketplaceLink = createMarketplaceLink({ status: 'revoked' });

    await renderItemDetail(
      {},
      { data: { account: createAccount({ marketplaceLink }) } },
    );

    expect(screen.getByText('This item may be out of date')).toBeOnTheScreen();
  });

  it('replaces the controls with the final price when the item ends', async () => {
    const { server } = await renderItemDetail({ id: 'item-1' });
    server.data.items = [];
    server.data.endedItems = [
      createWatchItem({ id: 'item-1', state: 'ended', currentPrice: '455.00' }),
    ];

    server.publishUpdate('watchlist');
    await advanceTime();

    expect(screen.getByLabelText('Final price $455.00')).toBeOnTheScreen();
    expect(screen.queryAllByRole('switch')).toHaveLength(0);
  });
});

describe('opening the listing', () => {
  it('opens the URL with its affiliate parameters', async () => {
    const { adapters } = await renderItemDetail({ listingUrl: LISTING_URL });

    await pressButton('Open on marketplace');

    expect(adapters.linkHandler.openedUrls).toEqual([LISTING_URL]);
  });

  it('discloses the commission', async () => {
    await renderItemDetail();

    expect(
      screen.getByText(
        'Opens eBay. We may earn a commission at no cost to you.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['the item has no URL', '', true],
    ['no app can open the URL', LISTING_URL, false],
  ])(
    'shows a message when %s',
    async (_description, listingUrl, canOpenUrls) => {
      const { adapters } = await renderItemDetail({ listingUrl });
      adapters.linkHandler.canOpenUrls = canOpenUrls;

      await pressButton('Open on marketplace');

      expect(
        screen.getByText('This listing cannot be opened.'),
      ).toBeOnTheScreen();
    },
  );
});

describe('a link to an item that is not cached', () => {
  const item = createWatchItem({ title: 'New Rookie' });

  it('fetches the item', async () => {
    const app = await renderWatchlist([]);
    app.server.data.items = [item];

    await openItemLink(app, item.id);

    expect(
      screen.getByRole('heading', { name: 'New Rookie' }),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton during the fetch', async () => {
    const app = await renderWatchlist([]);
    app.server.delayRoute('GET /watchlist', 5000);

    await openItemLink(app, item.id);

    expect(screen.getByLabelText('Loading this item')).toBeOnTheScreen();
  });

  it('says that an unknown item is no longer on the watchlist', async () => {
    await openItemLink(await renderWatchlist([]), item.id);

    expect(
      screen.getByText('This item is no longer on your watchlist'),
    ).toBeOnTheScreen();
  });

  it('leads from an unknown item to the watchlist', async () => {
    await openItemLink(await renderWatchlist([]), item.id);

    await pressButton('Go to watchlist');

    expect(
      screen.getByRole('heading', { name: 'Watchlist' }),
    ).toBeOnTheScreen();
  });

  it('does not declare the item gone while offline', async () => {
    const app = await renderWatchlist([]);
    await app.setOffline(true);

    await openItemLink(app, item.id);

    expect(screen.getByText('Couldn’t load this item')).toBeOnTheScreen();
  });
});
