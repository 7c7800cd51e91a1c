import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  getListTexts,
  getTimeFromStart,
  pressButton,
  pressControl,
} from '../../../test';
import * as cardModule from '../../components/watchlist/WatchItemCard';
import { getRow, renderWatchlist } from './watchlistHelpers';

const HIDDEN = { includeHiddenElements: true };
const ITEMS = Array.from({ length: 4000 }, (_, index) => ({
  title: `Card ${index}.`,
  imageUrl: `https://images.example/${index}.png`,
  endTime: getTimeFromStart({ minutes: 10, seconds: index }),
}));

const renderSpy = jest.spyOn(cardModule, 'WatchItemCard');

async function renderLongWatchlist() {
  const app = await renderWatchlist(ITEMS);
  await advanceTime(1000);
  renderSpy.mockClear();
  return app;
}

function getRenderedTitles() {
  return renderSpy.mock.calls.map(([props]) => props.item.title);
}

async function scrollList(offset: number) {
  fireEvent.scroll(screen.getByTestId('sectioned-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 400_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(500);
}

describe('a watchlist of 4,000 items', () => {
  it.each([0, 200_000])(
    'mounts at most 30 rows at scroll offset %d',
    async offset => {
      await renderLongWatchlist();

      await scrollList(offset);

      expect(screen.getAllByText(/^Card/).length).toBeLessThanOrEqual(30);
    },
  );

  it('renders no row on a clock tick', async () => {
    await renderLongWatchlist();

    await advanceTime(1000);

    expect(getRow('Card 0.')).toHaveTextContent(/9m 58s/);
    expect(getRenderedTitles()).toEqual([]);
  });

  it('renders one row when one price changes', async () => {
    const { server } = await renderLongWatchlist();
    server.data.items = server.data.items.map((item, index) =>
      index === 2 ? { ...item, currentPrice: '777.00' } : item,
    );

    server.publishUpdate('watchlist');
    await advanceTime();

    expect(getRenderedTitles()).toEqual(['Card 2.']);
  });

  it('renders one row when one more is selected', async () => {
    await renderLongWatchlist();
    fireEvent(getRow('Card 0.'), 'longPress');
    renderSpy.mockClear();

    await pressControl('checkbox', /^Card 3\./);

    expect(getRenderedTitles()).toEqual(['Card 3.']);
  });

  it('returns to the top when the query changes', async () => {
    await renderLongWatchlist();
    await pressButton('Search');
    await scrollList(200_000);

    await enterText('Search by title', '0.');

    expect(screen.getByText('Card 10.')).toBeOnTheScreen();
  });

  it('stays at the top when rows are added above the first one', async () => {
    await renderWatchlist([...ITEMS, { listingType: 'fixed', endTime: null }]);
    await pressControl('radio', 'Fixed price');

    await pressControl('radio', 'All');

    expect(screen.getByText('Card 0.')).toBeOnTheScreen();
  });

  it('carries no failed image into a recycled row', async () => {
    await renderLongWatchlist();
    screen
      .getAllByTestId('listing-image', HIDDEN)
      .forEach(image => fireEvent(image, 'error'));

    await scrollList(200_000);

    expect(screen.getAllByTestId('listing-image', HIDDEN)).toHaveLength(
      getListTexts(/^Card \d{3,}/).length,
    );
  });

  it('carries no selection into a recycled row', async () => {
    await renderLongWatchlist();
    fireEvent(getRow('Card 0.'), 'longPress');

    await scrollList(200_000);

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});
