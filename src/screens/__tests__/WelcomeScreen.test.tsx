import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test';

test('is the first screen of a signed-out user', async () => {
  await renderApp({ isSignedIn: false });

  expect(
    screen.getByRole('heading', { name: 'Be there when the auction ends' }),
  ).toBeVisible();
});

test('hides the sample notification from screen readers', async () => {
  await renderApp({ isSignedIn: false });

  expect(
    isHiddenFromAccessibility(
      screen.getByText('2 minutes left · $412.00', {
        includeHiddenElements: true,
      }),
    ),
  ).toBe(true);
});

test.each([
  ['Create account', 'Create your account'],
  ['Sign in', 'Welcome back'],
])('"%s" opens "%s"', async (buttonName, expectedTitle) => {
  await renderApp({ isSignedIn: false });

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});
