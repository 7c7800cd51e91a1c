import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAccount,
  createWatchItem,
  openTab,
  pressButton,
  renderApp,
} from '../../../test';

const ITEM = createWatchItem({ title: 'Rookie card' });

test('opens Watchlist for a stored session', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
});

test.each(['Alerts', 'Settings'])('opens the %s tab', async name => {
  await renderApp();

  await openTab(name);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('shows a user notice as a toast', async () => {
  const { server, services } = await renderApp({ data: { items: [ITEM] } });
  server.failRoute('PATCH /items/{id}', {
    status: 409,
    code: 'pin_limit_reached',
    message: 'Limit reached',
  });

  await act(async () => services.editQueue.editItem(ITEM.id, { pinned: true }));
  await advanceTime();

  expect(screen.getByText(/Limit reached/)).toBeOnTheScreen();
});

test('returns to Welcome from any screen when the session ends', async () => {
  const { server } = await renderApp();
  await openTab('Settings');
  await pressButton('Privacy');

  server.endSessions();
  server.publishUpdate('account');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('tells the user that the session has ended', async () => {
  const { server } = await renderApp();

  server.endSessions();
  server.publishUpdate('account');
  await advanceTime();

  expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
});

test('opens Connect Marketplace from any screen when another phone unlinks', async () => {
  const { server } = await renderApp();
  await openTab('Settings');
  await pressButton('Privacy');

  server.data.account = createAccount({ marketplaceLink: null });
  server.publishUpdate('account');
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Connect eBay' })).toBeVisible();
});

describe('requested item', () => {
  function launchFromItemLink() {
    return renderApp({
      data: { items: [ITEM] },
      prepare: ({ adapters }) =>
        adapters.linkHandler.openDeepLink(`goingtwice://item/${ITEM.id}`),
    });
  }

  test('opens from the link that launched the app', async () => {
    await launchFromItemLink();

    expect(screen.getByRole('heading', { name: 'Rookie card' })).toBeVisible();
  });

  test('goes back to Watchlist after a cold start', async () => {
    await launchFromItemLink();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
  });

  test('opens over another screen when an alert is pressed', async () => {
    const { adapters } = await renderApp({ data: { items: [ITEM] } });
    await openTab('Settings');
    await pressButton('Send feedback');

    await act(async () =>
      adapters.pushGateway.pressAlert({ id: 'alert-id', watchItemId: ITEM.id }),
    );
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Rookie card' })).toBeVisible();
  });
});

describe('account that fails to load', () => {
  function renderWithAccountFailure() {
    return renderApp({
      prepare: ({ server }) =>
        server.failRoute('GET /account', { status: 503 }),
    });
  }

  test('can be fetched again', async () => {
    const { server } = await renderWithAccountFailure();
    server.restoreRoute('GET /account');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
  });

  test('can be signed out', async () => {
    await renderWithAccountFailure();

    await pressButton('Sign out');

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeVisible();
  });
});

test('hides an open sheet when a pressed alert opens Item Detail', async () => {
  const { adapters } = await renderApp({ data: { items: [ITEM] } });
  await openTab('Alerts');
  await pressButton('Add a reminder');

  await act(() =>
    adapters.pushGateway.pressAlert({ id: 'alert-1', watchItemId: ITEM.id }),
  );
  await advanceTime();

  // A modal is drawn above all screens, also when its own screen is hidden.
  expect(
    screen.queryByText('Add reminder', { includeHiddenElements: true }),
  ).toBeNull();
});
