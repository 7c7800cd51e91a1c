import {
  buildWatchlistSections,
  countItemsEndingSoon,
} from '../watchlistSections';

function createItem(title, endTime, listingType, alertsEnabled) {
  return { title, variation: '', endTime, listingType, alertsEnabled };
}

const ITEMS = [
  createItem('Chrome', '2027-01-11T02:00:00Z', 'auction', true),
  createItem('Sticker', '2027-01-11T02:30:00Z', 'auction', false),
  createItem('Prizm', '2027-01-11T05:00:00Z', 'auction_with_buy_now', true),
  createItem('Chrome box', null, 'fixed', false),
];

function listSectionTitles(criteria) {
  return buildWatchlistSections(ITEMS, 2, criteria).map(({ label, items }) => [
    label,
    ...items.map(item => item.title),
  ]);
}

describe('countItemsEndingSoon', () => {
  it.each([
    ['2027-01-11T01:00:00Z', 0],
    ['2027-01-11T01:00:01Z', 1],
    ['2027-01-11T02:10:00Z', 2],
    ['2027-01-12T00:00:00Z', 3],
  ])('counts at %s as %d', (currentTime, expected) => {
    expect(countItemsEndingSoon(ITEMS, Date.parse(currentTime))).toBe(expected);
  });

  it('counts every item when all of them end within the hour', () => {
    const currentTimeMs = Date.parse('2027-01-11T01:45:00Z');

    expect(countItemsEndingSoon(ITEMS.slice(0, 2), currentTimeMs)).toBe(2);
  });
});

describe('buildWatchlistSections', () => {
  it.each([
    [
      'all',
      [
        ['Ending within the hour', 'Chrome', 'Sticker'],
        ['Later', 'Prizm'],
        ['No end time', 'Chrome box'],
      ],
    ],
    [
      'alerting',
      [
        ['Ending within the hour', 'Chrome'],
        ['Later', 'Prizm'],
      ],
    ],
    ['endingSoon', [['Ending within the hour', 'Chrome', 'Sticker']]],
    ['fixedPrice', [['No end time', 'Chrome box']]],
  ])('builds the sections of the filter %s', (filter, expected) => {
    expect(listSectionTitles({ filter, query: '' })).toEqual(expected);
  });

  it('combines the query with the filter', () => {
    expect(listSectionTitles({ filter: 'alerting', query: 'chrome' })).toEqual([
      ['Ending within the hour', 'Chrome'],
    ]);
  });
});
