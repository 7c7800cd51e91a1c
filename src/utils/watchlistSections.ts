import type { WatchItem } from '../types';
import { HOUR_MS } from './durations';
import { splitIntoSections, type ListSection } from './listSections';
import { searchItems } from './search';

export type WatchlistFilter = 'all' | 'alerting' | 'endingSoon' | 'fixedPrice';

export interface WatchlistCriteria {
  filter: WatchlistFilter;
  query: string;
}

/** Reads only the start of `sortedItems` (soonest end first), so it can run on every clock tick. */
export function countItemsEndingSoon(
  sortedItems: WatchItem[],
  currentTimeMs: number,
): number {
  const firstLaterIndex = sortedItems.findIndex(
    ({ endTime }) =>
      endTime === null || Date.parse(endTime) - currentTimeMs >= HOUR_MS,
  );
  return firstLaterIndex === -1 ? sortedItems.length : firstLaterIndex;
}

function filterItems(
  sortedItems: WatchItem[],
  endingSoonCount: number,
  filter: WatchlistFilter,
): WatchItem[] {
  switch (filter) {
    case 'all':
      return sortedItems;
    case 'alerting':
      return sortedItems.filter(item => item.alertsEnabled);
    case 'endingSoon':
      return sortedItems.slice(0, endingSoonCount);
    case 'fixedPrice':
      return sortedItems.filter(item => item.listingType === 'fixed');
  }
}

/** `formatDay` calls Intl, which is too slow to run for each of thousands of items. */
export function buildWatchlistSections(
  sortedItems: WatchItem[],
  endingSoonCount: number,
  { filter, query }: WatchlistCriteria,
  formatDay: (timeMs: number) => string,
): ListSection<WatchItem>[] {
  const itemsEndingSoon = new Set(sortedItems.slice(0, endingSoonCount));
  const matchingItems = searchItems(
    filterItems(sortedItems, endingSoonCount, filter),
    query,
  );
  return splitIntoSections(matchingItems, item => {
    if (item.endTime === null) {
      return 'No end time';
    }
    if (itemsEndingSoon.has(item)) {
      return 'Ending within the hour';
    }
    const day = formatDay(Date.parse(item.endTime));
    return day === 'Today' ? 'Later today' : day;
  });
}
