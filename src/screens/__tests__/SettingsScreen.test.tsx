import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAccount,
  createMarketplaceLink,
  createWatchItem,
  getTimeFromStart,
  openTab,
  pressButton,
  renderApp,
} from '../../../test';
import type { MarketplaceLink } from '../../types';

async function openSettings(link: Partial<MarketplaceLink> = {}) {
  const account = createAccount({
    email: 'buyer@example.com',
    marketplaceLink: createMarketplaceLink(link),
  });
  const app = await renderApp({
    data: { account, items: [createWatchItem(), createWatchItem()] },
  });
  await openTab('Settings');
  return app;
}

test.each([
  'slab_shelf',
  'Connected',
  '2 watched items',
  'buyer@example.com',
  'Version 1.0.0',
  /eBay may pay us a commission/,
])('shows %s', async text => {
  await openSettings({ username: 'slab_shelf' });

  expect(screen.getByText(text)).toBeVisible();
});

test('opens Privacy', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(screen.getByText('What we store')).toBeVisible();
});

test.each(['expired', 'revoked'] as const)(
  'offers to reconnect a link that is %s',
  async status => {
    await openSettings({ status });

    await pressButton(/Reconnect/);

    expect(
      screen.getByRole('heading', { name: 'Reconnect eBay' }),
    ).toBeVisible();
  },
);

describe('Sync now', () => {
  test('shows the new item count', async () => {
    const { server } = await openSettings();
    server.data.marketplaceItems = [createWatchItem()];

    await pressButton(/Sync now/);

    expect(screen.getByText('1 watched item')).toBeVisible();
  });

  test('shows the time of the sync', async () => {
    await openSettings({ lastSyncAt: getTimeFromStart({ minutes: -30 }) });

    await pressButton(/Sync now/);

    expect(screen.getByText('Last synced 7:00 PM')).toBeVisible();
  });

  test('is busy during the request', async () => {
    const { server } = await openSettings();
    server.delayRoute('POST /sync', 1000);

    await pressButton(/Sync now/);

    expect(screen.getByRole('button', { name: /Sync now/ })).toBeBusy();
  });

  test.each([
    [
      { status: 409, retryAfterSeconds: 20 },
      'Checked moments ago. We’ll sync again shortly.',
    ],
    [
      { status: 502, message: 'eBay is not answering.' },
      'eBay is not answering.',
    ],
  ])('shows a toast for %j', async (failure, expectedMessage) => {
    const { server } = await openSettings();
    server.failRoute('POST /sync', failure);

    await pressButton(/Sync now/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Unlink', () => {
  test('states what will be deleted', async () => {
    await openSettings();

    await pressButton('Unlink');

    expect(
      screen.getByText(
        /deletes your items here, with their targets, reminders and alerts/,
      ),
    ).toBeVisible();
  });

  test('leads to Connect Marketplace once confirmed', async () => {
    await openSettings();
    await pressButton('Unlink');

    await pressButton('Unlink');

    expect(screen.getByRole('heading', { name: 'Connect eBay' })).toBeVisible();
  });

  test('sends no request when cancelled', async () => {
    const { server } = await openSettings();
    await pressButton('Unlink');

    await pressButton('Cancel');

    expect(server.getRequests('DELETE /marketplace/link')).toEqual([]);
  });
});

describe('Sign out', () => {
  test('returns to Welcome while offline', async () => {
    const { setOffline } = await openSettings();
    await setOffline(true);
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeVisible();
  });

  test('warns about queued edits', async () => {
    const { setOffline } = await renderApp();
    await setOffline(true);
    await openTab('Alerts');
    fireEvent.press(screen.getByRole('switch', { name: 'Allow alerts' }));
    await openTab('Settings');

    await pressButton('Sign out');

    expect(
      screen.getByText(/You’ll lose 1 change not yet synced/),
    ).toBeVisible();
  });
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete');
  }

  test('sends no request before the confirmation', async () => {
    const { server } = await openSettings();

    await pressButton('Delete account');

    expect(server.getRequests('DELETE /account')).toEqual([]);
  });

  test('deletes the account on the server', async () => {
    const { server } = await openSettings();

    await confirmDeletion();

    expect(server.data.account).toBeNull();
  });

  test('returns to Welcome', async () => {
    await openSettings();

    await confirmDeletion();

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeVisible();
  });

  test('confirms with a toast', async () => {
    await openSettings();

    await confirmDeletion();

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('shows the error in the dialog while offline', async () => {
    const { setOffline } = await openSettings();
    await setOffline(true);

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});
