import { screen } from '@testing-library/react-native';
import {
  createWatchItem,
  getListTexts,
  pressButton,
  renderApp,
} from '../../../test';
import type { WatchItem } from '../../types';
import { getRow } from './watchlistHelpers';

function createEndedItem(overrides: Partial<WatchItem>) {
  return createWatchItem({
    title: 'Card A',
    state: 'ended',
    currentPrice: '412.00',
    endTime: '2027-01-11T00:30:00Z',
    deactivatedAt: '2027-01-11T00:31:00Z',
    ...overrides,
  });
}

async function renderRecentlyEnded(items: Partial<WatchItem>[]) {
  await renderApp({ data: { endedItems: items.map(createEndedItem) } });
  await pressButton('Recently ended');
}

describe('recently ended items', () => {
  it('are grouped by the local day on which they ended', async () => {
    await renderRecentlyEnded([
      {},
      { title: 'Card B', endTime: '2027-01-10T02:00:00Z' },
    ]);

    expect(getListTexts(/^(Card .|Today|Yesterday)$/)).toEqual([
      'Today',
      'Card A',
      'Yesterday',
      'Card B',
    ]);
  });

  it.each([
    ['$412.00 final', {}],
    ['3 bids · Ended 6:30 PM', {}],
    ['$412.00 last seen', { priceLastSeenAt: '2027-01-11T00:20:00Z' }],
    ['$38 under target', { targetPrice: '450.00', targetCurrency: 'USD' }],
  ])('show "%s" for %j', async (text, item) => {
    await renderRecentlyEnded([item]);

    expect(getRow('Card A')).toHaveTextContent(text, { exact: false });
  });

  it('open their detail', async () => {
    await renderRecentlyEnded([{}]);

    await pressButton(/Card A/);

    expect(screen.getByLabelText('Final price $412.00')).toBeOnTheScreen();
  });

  it('have an empty state', async () => {
    await renderRecentlyEnded([]);

    expect(screen.getByText('Nothing has ended lately')).toBeOnTheScreen();
  });

  it('have an error state', async () => {
    const { server } = await renderApp();
    server.failRoute('GET /watchlist', { status: 500 });

    await pressButton('Recently ended');

    expect(screen.getByText('Couldn’t load ended items')).toBeOnTheScreen();
  });
});
