import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  advanceTime,
  createAlertPrefs,
  createWatchItem,
  openTab,
  renderApp,
} from '../../../test';
import type { AlertPermissions } from '../../services';
import type { AlertPrefs, WatchItem } from '../../types';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export function renderWatchlist(
  items: Partial<WatchItem>[],
  options: RenderOptions = {},
) {
  return renderApp({
    ...options,
    data: { items: items.map(item => createWatchItem(item)), ...options.data },
  });
}

/** Opens the detail screen of the only item on the watchlist. */
export async function renderItemDetail(
  item: Partial<WatchItem> = {},
  options: RenderOptions = {},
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

/** The matching texts from top to bottom. Recycled cells are not in that order in the tree. */
export function getListTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(text => text.props.children);
}

function getCellIndex(element: typeof screen.root): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('sectioned-list').props;
  act(() => {
    refreshControl.props.onRefresh();
  });
  await advanceTime();
}

/** Returns a function that presses Android's back button. */
export function mockHardwareBack(): () => Promise<void> {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return async () => {
    act(() => {
      [...listeners].reverse().some(listener => listener());
    });
    await advanceTime();
  };
}

export async function renderAlertsTab(
  prefs: Partial<AlertPrefs> = {},
  options: RenderOptions = {},
) {
  const app = await renderApp({
    ...options,
    data: { prefs: createAlertPrefs(prefs), ...options.data },
  });
  await openTab('Alerts');
  return app;
}

export function createPermissionOptions(
  notifications: AlertPermissions['notifications'],
  canScheduleExactAlarms = true,
): RenderOptions {
  return {
    prepare: ({ adapters }) => {
      adapters.pushGateway.permissions = {
        notifications,
        canScheduleExactAlarms,
      };
    },
  };
}

/** The calls that showed a system prompt or a system settings page. */
export function getPermissionCalls({ adapters }: RenderedApp): string[] {
  return adapters.pushGateway.calls
    .map(call => call.method)
    .filter(method => /^(requestNotification|open)/.test(method));
}
