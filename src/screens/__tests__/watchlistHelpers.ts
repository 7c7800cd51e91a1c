import { screen, within } from '@testing-library/react-native';
import {
  createWatchItem,
  pressControl,
  renderApp,
  type TestOptions,
} from '../../../test';
import type { WatchItem } from '../../types';

export function renderWatchlist(
  items: Partial<WatchItem>[],
  options: TestOptions = {},
) {
  return renderApp({
    ...options,
    data: { items: items.map(item => createWatchItem(item)), ...options.data },
  });
}

/** Opens the detail screen of the only item on the watchlist. */
export async function renderItemDetail(
  item: Partial<WatchItem> = {},
  options: TestOptions = {},
) {
  const app = await renderWatchlist(
    [{ ...item, title: 'Chrome Rookie' }],
    options,
  );
  await pressControl('button', /^Chrome Rookie/);
  return app;
}

export function getRow(title: string) {
  return screen.getByRole(/button|checkbox/, { name: new RegExp(`^${title}`) });
}

export function getRowQueries(title: string) {
  return within(getRow(title));
}
