import { useCallback, useMemo, useState } from 'react';
import type { WatchItem } from '../../types';
import {
  buildWatchlistSections,
  countItemsEndingSoon,
  type WatchlistFilter,
} from '../../utils';
import { useDateFormats } from '../common';
import { useClockSelector } from '../data';

const NO_ITEMS: WatchItem[] = [];

/** The filter and the search, and the part of `items` that matches both. */
export function useWatchlistResults(items: WatchItem[] = NO_ITEMS) {
  const [filter, setFilter] = useState<WatchlistFilter>('all');
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const { formatDay } = useDateFormats();
  const endingSoonCount = useClockSelector(currentTimeMs =>
    countItemsEndingSoon(items, currentTimeMs),
  );

  const sections = useMemo(
    () =>
      buildWatchlistSections(
        items,
        endingSoonCount,
        { filter, query },
        formatDay,
      ),
    [items, endingSoonCount, filter, query, formatDay],
  );

  const closeSearch = useCallback(() => {
    setIsSearching(false);
    setQuery('');
  }, []);

  function resetCriteria() {
    setFilter('all');
    closeSearch();
  }

  return {
    sections,
    filter,
    setFilter,
    query,
    setQuery,
    isSearching,
    openSearch: () => setIsSearching(true),
    closeSearch,
    resetCriteria,
  };
}
