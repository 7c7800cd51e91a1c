import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../test';

jest.mock('../PrivacyScreen', () => ({
  PrivacyScreen: () => {
    throw new Error('Render failure');
  },
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

async function openFailingScreen() {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton('Privacy');
  return app;
}

test('replaces a screen that throws', async () => {
  await openFailingScreen();

  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();
});

test('reports the error', async () => {
  const { adapters } = await openFailingScreen();

  expect(adapters.crashReporter.errors).toHaveLength(1);
});

test('reloads to Watchlist', async () => {
  await openFailingScreen();

  await pressButton('Reload');

  expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
});
