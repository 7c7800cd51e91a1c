import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAccount,
  createMarketplaceLink,
  createWatchItem,
  pressButton,
  renderApp,
} from '../../../test';

function renderUnlinkedApp() {
  return renderApp({
    data: {
      account: createAccount({ marketplaceLink: null }),
      marketplaceItems: [createWatchItem({ title: 'Rookie card' })],
    },
  });
}

async function openReconnect() {
  const marketplaceLink = createMarketplaceLink({
    status: 'revoked',
    username: 'slab_shelf',
  });
  const app = await renderApp({
    data: { account: createAccount({ marketplaceLink }) },
  });
  await pressButton('Reconnect');
  return app;
}

describe('first link', () => {
  test('ends on Watchlist with the synced items', async () => {
    await renderUnlinkedApp();

    await pressButton('Connect');

    expect(screen.getByText('Rookie card')).toBeOnTheScreen();
  });

  test('ends on Watchlist when the link request times out but has succeeded', async () => {
    const { server } = await renderUnlinkedApp();
    server.delayRoute('POST /marketplace/link', 20_000);

    await pressButton('Connect');
    await advanceTime(16_000);

    expect(screen.getByText('Rookie card')).toBeOnTheScreen();
  });

  test('shows a progress bar during the first sync', async () => {
    const { server } = await renderUnlinkedApp();
    server.delayRoute('POST /sync', 5000);

    await pressButton('Connect');

    expect(
      screen.getByRole('progressbar', { name: 'First sync' }),
    ).toBeVisible();
  });

  test.each([
    ['a closed browser', null, 'Not connected yet'],
    [
      'a refusal',
      'goingtwice://marketplace?error=access_denied',
      'Access wasn’t granted',
    ],
  ])('explains %s', async (_description, resultUrl, expectedTitle) => {
    const { adapters } = await renderUnlinkedApp();
    adapters.authBrowser.resultUrl = resultUrl;

    await pressButton('Connect');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('opens the browser again on a retry', async () => {
    const { adapters } = await renderUnlinkedApp();
    adapters.authBrowser.resultUrl = null;
    await pressButton('Connect');

    await pressButton('Try again');

    expect(adapters.authBrowser.openedUrls).toHaveLength(2);
  });

  test('names the cause while offline', async () => {
    const { setOffline } = await renderUnlinkedApp();
    await setOffline(true);

    await pressButton('Connect');

    expect(screen.getByText(/You’re offline/)).toBeVisible();
  });

  test('opens Watchlist when another phone completes the link', async () => {
    const { server } = await renderUnlinkedApp();

    server.data.account = createAccount();
    server.publishUpdate('account');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
  });

  test.each([
    ['Sign out', 'Sign out'],
    ['Delete account', 'Delete'],
  ])('offers "%s" without a link', async (rowName, confirmLabel) => {
    await renderUnlinkedApp();

    await pressButton('Settings');
    await pressButton(rowName);
    await pressButton(confirmLabel);

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeVisible();
  });
});

describe('failed first sync', () => {
  async function failFirstSync() {
    const app = await renderUnlinkedApp();
    app.server.failRoute('POST /sync', {
      status: 502,
      message: 'eBay is not answering.',
    });
    await pressButton('Connect');
    return app;
  }

  test('names the cause', async () => {
    await failFirstSync();

    expect(screen.getByText(/eBay is not answering/)).toBeVisible();
  });

  test('is retried without a second authorization', async () => {
    const { adapters, server } = await failFirstSync();
    server.restoreRoute('POST /sync');

    await pressButton('Try again');

    expect(screen.getByText('Rookie card')).toBeOnTheScreen();
    expect(adapters.authBrowser.openedUrls).toHaveLength(1);
  });

  test('can be skipped', async () => {
    await failFirstSync();

    await pressButton('Continue anyway');

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
  });
});

describe('reconnect', () => {
  test('names the eBay account whose settings are kept', async () => {
    await openReconnect();

    expect(screen.getByText(/Sign in as slab_shelf/)).toBeVisible();
  });

  test('returns to Watchlist without the banner', async () => {
    await openReconnect();

    await pressButton('Reconnect');

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
  });

  test('resets a cancelled attempt when the user goes back', async () => {
    const { adapters } = await openReconnect();
    adapters.authBrowser.resultUrl = null;
    await pressButton('Reconnect');

    await pressButton('Back');
    await pressButton('Reconnect');

    expect(
      screen.getByRole('heading', { name: 'Reconnect eBay' }),
    ).toBeVisible();
  });

  test('shows the progress of an authorization that returns after process death', async () => {
    const { adapters, server, restartApp } = await openReconnect();
    adapters.authBrowser.resultUrl = null;
    await pressButton('Reconnect');
    await restartApp();
    server.delayRoute('POST /marketplace/link', 5000);

    act(() => {
      adapters.linkHandler.openDeepLink(
        'goingtwice://marketplace?code=code&state=state',
      );
    });
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Connecting' })).toBeVisible();
  });
});
