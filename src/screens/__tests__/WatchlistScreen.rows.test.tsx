import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getListTexts,
  getTimeFromStart,
  pressControl,
} from '../../../test';
import { getRowQueries, renderWatchlist } from './watchlistHelpers';

const HIDDEN = { includeHiddenElements: true };

describe('a watchlist row', () => {
  it('shows the title, price, bid count and countdown', async () => {
    await renderWatchlist([
      {
        title: 'Finest Rookie',
        currentPrice: '240.00',
        currency: 'GBP',
        bidCount: 1,
        endTime: getTimeFromStart({ minutes: 134 }),
      },
    ]);

    const row = getRowQueries('Finest Rookie');
    expect(row.getByText('£240.00')).toBeOnTheScreen();
    expect(row.getByText('1 bid')).toBeOnTheScreen();
    expect(row.getByText('2h 14m')).toBeOnTheScreen();
  });

  it('stands under the label of its section', async () => {
    await renderWatchlist([
      { title: 'Card A', endTime: getTimeFromStart({ minutes: 2 }) },
      { title: 'Card B', endTime: getTimeFromStart({ minutes: 120 }) },
      { title: 'Card C', listingType: 'fixed', endTime: null },
    ]);

    expect(
      getListTexts(/^(Card .|Ending within the hour|Later today|No end time)$/),
    ).toEqual([
      'Ending within the hour',
      'Card A',
      'Later today',
      'Card B',
      'No end time',
      'Card C',
    ]);
  });

  it('moves from "Tomorrow" to "Later today" at midnight', async () => {
    await renderWatchlist([{ endTime: getTimeFromStart({ hours: 12 }) }]);
    jest.setSystemTime(Date.parse('2027-01-10T23:59:58-06:00'));
    await advanceTime(1000);
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByText('Later today')).toBeOnTheScreen();
  });

  it('counts down every second', async () => {
    await renderWatchlist([{ endTime: getTimeFromStart({ minutes: 2 }) }]);

    await advanceTime(12_000);

    expect(screen.getByText('1m 48s')).toBeOnTheScreen();
  });

  it('stays listed as "Ending…" after its end time', async () => {
    await renderWatchlist([{ endTime: getTimeFromStart({ seconds: 2 }) }]);

    await advanceTime(5000);

    expect(screen.getByText('Ending…')).toBeOnTheScreen();
  });

  it('spells out the countdown for screen readers', async () => {
    await renderWatchlist([{ endTime: getTimeFromStart({ minutes: 134 }) }]);

    expect(screen.getByLabelText('2 hours 14 minutes left')).toBeOnTheScreen();
  });

  it.each([
    ['1,204 bids', { bidCount: 1204 }],
    ['Winning', { bidStatus: 'winning' }],
    ['Outbid', { bidStatus: 'outbid' }],
    [
      'Under $450',
      { currentPrice: '412.00', targetPrice: '450.00', targetCurrency: 'USD' },
    ],
    ['Fixed price', { listingType: 'fixed', endTime: null }],
    ['Colour: Teal', { variation: 'Colour: Teal' }],
  ] as const)('shows "%s" for %j', async (text, item) => {
    await renderWatchlist([{ ...item, title: 'Card A' }]);

    expect(getRowQueries('Card A').getByText(text)).toBeOnTheScreen();
  });

  it.each(['Gold & <b>Silver</b> 🏀', 'بطاقة نادرة 1986', 'W'.repeat(80)])(
    'shows the title %j as text',
    async title => {
      await renderWatchlist([{ title }]);

      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  it('replaces an image that fails to load with the fallback', async () => {
    await renderWatchlist([{ imageUrl: 'https://images.example/card.png' }]);

    fireEvent(screen.getByTestId('listing-image', HIDDEN), 'error');

    expect(screen.queryByTestId('listing-image', HIDDEN)).toBeNull();
  });

  it('opens its own item when two items share a title', async () => {
    await renderWatchlist([
      { title: 'Card A', currentPrice: '10.00' },
      { title: 'Card A', currentPrice: '20.00', bidCount: 3 },
    ]);

    await pressControl('button', /\$20\.00/);

    expect(screen.getByLabelText('Current bid $20.00')).toBeOnTheScreen();
  });
});
