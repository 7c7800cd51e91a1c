import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  getListTexts,
  getTimeFromStart,
  mockHardwareBack,
  pressButton,
  pressControl,
} from '../../../test';
import { renderWatchlist } from './watchlistHelpers';

const ITEMS = [
  { title: '2018 Chrome Rookie', endTime: getTimeFromStart({ minutes: 10 }) },
  {
    title: '1999 Pokémon Holo',
    endTime: getTimeFromStart({ minutes: 60, seconds: 2 }),
    alertsEnabled: false,
  },
  { title: '2020 Chrome Box', listingType: 'fixed' as const, endTime: null },
];

function getTitles() {
  return getListTexts(/^\d{4} /);
}

async function searchTitles(query: string) {
  await pressButton('Search');
  await enterText('Search by title', query);
}

afterEach(() => jest.restoreAllMocks());

describe('filtering the watchlist', () => {
  it.each([
    ['All', ['2018 Chrome Rookie', '1999 Pokémon Holo', '2020 Chrome Box']],
    ['Alerting', ['2018 Chrome Rookie', '2020 Chrome Box']],
    ['Ending <1h', ['2018 Chrome Rookie']],
    ['Fixed price', ['2020 Chrome Box']],
  ])('lists the items of "%s"', async (filterLabel, expectedTitles) => {
    await renderWatchlist(ITEMS);

    await pressControl('radio', filterLabel);

    expect(getTitles()).toEqual(expectedTitles);
  });

  it('adds an auction to "Ending <1h" as its last hour begins', async () => {
    await renderWatchlist(ITEMS);
    await pressControl('radio', 'Ending <1h');

    await advanceTime(3000);

    expect(getTitles()).toEqual(['2018 Chrome Rookie', '1999 Pokémon Holo']);
  });

  it.each([
    ['Alerting', 'No items are alerting'],
    ['Ending <1h', 'Nothing ends within the hour'],
    ['Fixed price', 'No fixed-price items'],
  ])('explains that "%s" is empty', async (filterLabel, expectedText) => {
    await renderWatchlist(ITEMS.slice(1, 2));

    await pressControl('radio', filterLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('searching the watchlist', () => {
  it('finds a title while offline', async () => {
    const { setOffline } = await renderWatchlist(ITEMS);
    await setOffline(true);

    await searchTitles('HOLO pokemon');

    expect(getTitles()).toEqual(['1999 Pokémon Holo']);
  });

  it('combines the query with the filter', async () => {
    await renderWatchlist(ITEMS);

    await searchTitles('chrome');
    await pressControl('radio', 'Fixed price');

    expect(getTitles()).toEqual(['2020 Chrome Box']);
  });

  it.each([
    ['All', /^Nothing on your watchlist matches “hockey”/],
    ['Alerting', /^Nothing under “Alerting” matches “hockey”/],
  ])(
    'names the query that matches nothing in "%s"',
    async (filterLabel, expectedText) => {
      await renderWatchlist(ITEMS);
      await pressControl('radio', filterLabel);

      await searchTitles('hockey');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each(['Cancel', 'Clear search', 'Show all items'])(
    'lists every item again after "%s"',
    async buttonName => {
      await renderWatchlist(ITEMS);
      await searchTitles('hockey');

      await pressButton(buttonName);

      expect(getTitles()).toHaveLength(3);
    },
  );

  it('closes with the hardware back button', async () => {
    await renderWatchlist(ITEMS);
    const pressHardwareBack = mockHardwareBack();
    await searchTitles('hockey');

    await pressHardwareBack();

    expect(screen.queryByLabelText('Search by title')).toBeNull();
    expect(getTitles()).toHaveLength(3);
  });
});
