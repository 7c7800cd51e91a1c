import { formatDay } from '../dates';
import { MINUTE_MS } from '../durations';
import {
  buildWatchlistSections,
  countItemsEndingSoon,
} from '../watchlistSections';

function createItem(title, endTime, listingType, alertsEnabled) {
  return { title, variation: '', endTime, listingType, alertsEnabled };
}

const NO_CRITERIA = { filter: 'all', query: '' };
const ITEMS = [
  createItem('Chrome', '2027-01-11T02:00:00Z', 'auction', true),
  createItem('Sticker', '2027-01-11T02:30:00Z', 'auction', false),
  createItem('Prizm', '2027-01-11T05:00:00Z', 'auction_with_buy_now', true),
  createItem('Chrome box', null, 'fixed', false),
];

const SUNDAY_EVENING_MS = Date.parse('2027-01-10T19:45:00-06:00');

function formatDayInChicago(timeMs) {
  return formatDay(timeMs, SUNDAY_EVENING_MS, {
    locale: 'en-US',
    timeZone: 'America/Chicago',
  });
}

function listSectionTitles(criteria) {
  return buildWatchlistSections(ITEMS, 2, criteria, formatDayInChicago).map(
    ({ label, items }) => [label, ...items.map(item => item.title)],
  );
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
        ['Later today', 'Prizm'],
        ['No end time', 'Chrome box'],
      ],
    ],
    [
      'alerting',
      [
        ['Ending within the hour', 'Chrome'],
        ['Later today', 'Prizm'],
      ],
    ],
    ['endingSoon', [['Ending within the hour', 'Chrome', 'Sticker']]],
    ['fixedPrice', [['No end time', 'Chrome box']]],
  ])('builds the sections of the filter %s', (filter, expected) => {
    expect(listSectionTitles({ filter, query: '' })).toEqual(expected);
  });

  it.each([
    ['2027-01-10T23:59:59-06:00', 'Later today'],
    ['2027-01-11T00:00:00-06:00', 'Tomorrow'],
    ['2027-01-12T00:00:00-06:00', 'Tuesday'],
    ['2027-01-17T20:00:00-06:00', 'Jan 17'],
  ])('labels the end time %s as "%s"', (endTime, label) => {
    const items = [createItem('Chrome', endTime)];

    expect(
      buildWatchlistSections(items, 0, NO_CRITERIA, formatDayInChicago),
    ).toEqual([{ label, items }]);
  });

  it('splits 4,000 items by day without formatting each end time', () => {
    const items = Array.from({ length: 4000 }, (_, index) =>
      createItem(
        'Chrome',
        new Date(SUNDAY_EVENING_MS + index * MINUTE_MS).toISOString(),
      ),
    );
    const formatDaySpy = jest.fn(formatDayInChicago);

    const sections = buildWatchlistSections(
      items,
      60,
      NO_CRITERIA,
      formatDaySpy,
    );

    expect(sections.map(section => section.items.length)).toEqual([
      60, 195, 1440, 1440, 865,
    ]);
    expect(formatDaySpy.mock.calls.length).toBeLessThan(70);
  });

  it('combines the query with the filter', () => {
    expect(listSectionTitles({ filter: 'alerting', query: 'chrome' })).toEqual([
      ['Ending within the hour', 'Chrome'],
    ]);
  });
});
