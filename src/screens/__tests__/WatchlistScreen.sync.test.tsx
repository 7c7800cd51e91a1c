import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAccount,
  createMarketplaceLink,
  createWatchItem,
  getListTexts,
  getTimeFromStart,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../test';
import { renderWatchlist } from './watchlistHelpers';

const ITEMS = [
  { title: 'Card A', endTime: getTimeFromStart({ minutes: 2 }) },
  { title: 'Card B', endTime: getTimeFromStart({ minutes: 20 }) },
  { title: 'Card C', endTime: getTimeFromStart({ minutes: 200 }) },
];

describe('syncing the watchlist', () => {
  it('lists the watched items after the account is linked', async () => {
    await renderWatchlist([], {
      data: {
        account: createAccount({ marketplaceLink: null }),
        marketplaceItems: ITEMS.map(item => createWatchItem(item)),
      },
    });

    await pressButton(/^Connect/);
    await advanceTime(2000);

    expect(getListTexts(/^Card/)).toEqual(['Card A', 'Card B', 'Card C']);
  });

  it('adds a newly watched item on pull to refresh', async () => {
    const { server } = await renderWatchlist(ITEMS);
    server.data.marketplaceItems = [
      createWatchItem({ title: 'Card D' }),
      ...server.data.items,
    ];

    await pullToRefresh();

    expect(screen.getByText('Card D')).toBeOnTheScreen();
  });

  it('removes an item that the server has ended', async () => {
    const { server } = await renderWatchlist(ITEMS);
    server.data.items = server.data.items.slice(1);

    server.publishUpdate('watchlist');
    await advanceTime();

    expect(getListTexts(/^Card/)).toEqual(['Card B', 'Card C']);
  });

  it('shows the time of the latest sync', async () => {
    await renderWatchlist([]);
    await advanceTime(60_000);

    await pullToRefresh();

    expect(screen.getByText('Last synced 7:01 PM')).toBeOnTheScreen();
  });

  it('keeps the sync time when the server refuses a sync within the cooldown', async () => {
    const { server } = await renderWatchlist([]);
    await advanceTime(60_000);
    server.failRoute('POST /sync', {
      status: 409,
      code: 'sync_cooldown',
      retryAfterSeconds: 20,
    });

    await pullToRefresh();

    expect(screen.getByText('Last synced 7:00 PM')).toBeOnTheScreen();
  });

  it('reports a failed refresh', async () => {
    const { server } = await renderWatchlist(ITEMS);
    server.failRoute('POST /sync', {
      status: 502,
      message: 'eBay is not answering.',
    });

    await pullToRefresh();

    expect(screen.getByText('eBay is not answering.')).toBeOnTheScreen();
  });

  it('warns while the link has a sync error', async () => {
    const { server } = await renderWatchlist(ITEMS);
    server.data.account = createAccount({
      marketplaceLink: createMarketplaceLink({
        lastSyncError: 'eBay timed out.',
      }),
    });

    server.publishUpdate('account');
    await advanceTime();

    expect(screen.getByText('eBay timed out.')).toBeOnTheScreen();
  });
});

describe.each(['expired', 'revoked'] as const)('a link that is %s', status => {
  beforeEach(async () => {
    const { server } = await renderWatchlist(ITEMS);
    server.data.account = createAccount({
      marketplaceLink: createMarketplaceLink({ status }),
    });
    await pullToRefresh();
  });

  it('keeps the items, marked as out of date', () => {
    expect(
      screen.getByText('These items may be out of date'),
    ).toBeOnTheScreen();
    expect(getListTexts(/^Card/)).toEqual(['Card A', 'Card B', 'Card C']);
  });

  it('leaves the watchlist to reconnect', async () => {
    await pressButton('Reconnect');

    expect(
      screen.getByRole('heading', { name: /Reconnect/ }),
    ).toBeOnTheScreen();
  });
});

describe('the watchlist offline', () => {
  it('starts with the cached items, the banner and running countdowns', async () => {
    const { setOffline, restartApp } = await renderWatchlist(ITEMS);
    await advanceTime(5000);
    await setOffline(true);

    await restartApp();
    await advanceTime(5000);

    expect(getListTexts(/^Card/)).toEqual(['Card A', 'Card B', 'Card C']);
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('1m 50s')).toBeOnTheScreen();
  });

  it('counts the waiting changes', async () => {
    const { setOffline } = await renderWatchlist(ITEMS);
    await setOffline(true);

    await pressControl('switch', 'Alerts for Card A');
    await pressControl('switch', 'Alerts for Card B');

    expect(
      screen.getByText('You’re offline. 2 changes will sync later.'),
    ).toBeOnTheScreen();
  });
});

describe('the watchlist without items', () => {
  it('shows a skeleton during the first load', async () => {
    await renderWatchlist(ITEMS, {
      prepare: ({ server }) => server.delayRoute('GET /watchlist', 5000),
    });

    expect(screen.getByLabelText('Loading your watchlist')).toBeOnTheScreen();
  });

  it('recovers from a failed first load with "Try again"', async () => {
    const app = await renderWatchlist(ITEMS, {
      prepare: ({ server }) =>
        server.failRoute('GET /watchlist', { status: 500 }),
    });
    app.server.restoreRoute('GET /watchlist');

    await pressButton('Try again');

    expect(getListTexts(/^Card/)).toEqual(['Card A', 'Card B', 'Card C']);
  });

  it('explains an empty watchlist', async () => {
    await renderWatchlist([]);

    expect(
      screen.getByText(
        'Your watchlist is empty — watch items on the marketplace and they appear here.',
      ),
    ).toBeOnTheScreen();
  });

  it('syncs with the Refresh button', async () => {
    const { server } = await renderWatchlist([]);
    server.data.marketplaceItems = [createWatchItem({ title: 'Card A' })];

    await pressButton('Refresh');

    expect(screen.getByText('Card A')).toBeOnTheScreen();
  });
});

describe('the banner for an unreadable keychain', () => {
  const BANNER_TITLE = 'Prices and alerts aren’t updating';

  async function restartWithUnreadableToken() {
    const { adapters, restartApp } = await renderWatchlist(ITEMS);
    const readToken = jest
      .spyOn(adapters.tokenStore, 'readToken')
      .mockRejectedValue(new Error('Keychain unavailable'));
    await restartApp();
    return readToken;
  }

  it('appears when the token cannot be read', async () => {
    await restartWithUnreadableToken();

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it('disappears when a retry reads the token', async () => {
    const readToken = await restartWithUnreadableToken();

    readToken.mockRestore();
    await advanceTime(30_000);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});
