import { replaceEqualDeep } from '@tanstack/react-query';
import type { Watchlist } from '../api';

/**
 * Keeps the identity of each unchanged item, so that its memoized row does not render again.
 * The default structural sharing compares by index, which fails as soon as rows shift.
 */
export function shareWatchlist(
  previous: Watchlist | undefined,
  next: Watchlist,
): Watchlist {
  if (!previous || previous === next) {
    return next;
  }

  const previousItems = new Map(previous.items.map(item => [item.id, item]));
  const items = next.items.map(item =>
    replaceEqualDeep(previousItems.get(item.id), item),
  );
  const isUnchanged =
    items.length === previous.items.length &&
    items.every((item, index) => item === previous.items[index]);
  return { ...next, items: isUnchanged ? previous.items : items };
}
