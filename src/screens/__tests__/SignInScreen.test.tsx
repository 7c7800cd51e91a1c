import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  createAccount,
  enterText,
  pressButton,
  renderApp,
  TEST_LOGIN,
} from '../../../test';

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  return app;
}

async function submitCredentials({
  email = TEST_LOGIN.email,
  password = TEST_LOGIN.password,
} = {}) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('opens Watchlist for an account with a link', async () => {
  await openSignIn();

  await submitCredentials();

  expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
});

test('opens Connect Marketplace for an account without a link', async () => {
  const { server } = await openSignIn();
  server.data.account = createAccount({ marketplaceLink: null });

  await submitCredentials();

  expect(screen.getByRole('heading', { name: 'Connect eBay' })).toBeVisible();
});

test('sends the email normalized and the password as typed', async () => {
  const { server } = await openSignIn();

  await submitCredentials({
    email: ' Buyer@Example.com ',
    password: ' Two Words ',
  });

  expect(server.getRequests('POST /auth/signin')[0]?.body).toEqual({
    email: 'buyer@example.com',
    password: ' Two Words ',
  });
});

test.each([
  [{ email: '' }, 'Enter your email address.'],
  [{ email: 'buyer@example' }, 'Enter an address like name@example.com.'],
  [{ password: '' }, 'Enter your password.'],
])('rejects %j without a request', async (credentials, expectedError) => {
  const { server } = await openSignIn();

  await submitCredentials(credentials);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(server.getRequests('POST /auth/signin')).toEqual([]);
});

test('announces a field error to screen readers', async () => {
  await openSignIn();

  await submitCredentials({ email: '' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter your email address.',
  );
});

test('clears a field error once the value is valid', async () => {
  await openSignIn();
  await submitCredentials({ email: 'buyer@example' });

  await enterText('Email', 'buyer@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  {
    status: 400,
    code: 'invalid_credentials',
    message: 'Wrong email or password.',
  },
  { status: 429, code: 'rate_limited', message: 'Too many attempts.' },
])('shows the message of $code inline', async failure => {
  const { server } = await openSignIn();
  server.failRoute('POST /auth/signin', failure);

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent(failure.message);
});

test('shows an inline error while offline', async () => {
  const { setOffline } = await openSignIn();
  await setOffline(true);

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

test('signs in with the same input after the connection returns', async () => {
  const { setOffline } = await openSignIn();
  await setOffline(true);
  await submitCredentials();
  await setOffline(false);

  await pressButton('Sign in');

  expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
});

test('shows a general message when the token cannot be stored', async () => {
  const { adapters } = await openSignIn();
  jest
    .spyOn(adapters.tokenStore, 'writeToken')
    .mockRejectedValue(new Error('errSecNotAvailable'));

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Something went wrong. Please try again.',
  );
});

test('marks the button busy during the request', async () => {
  const { server } = await openSignIn();
  server.delayRoute('POST /auth/signin', 1000);

  await submitCredentials();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('ignores the return key during the request', async () => {
  const { server } = await openSignIn();
  server.delayRoute('POST /auth/signin', 1000);
  await submitCredentials();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(1000);

  expect(server.getRequests('POST /auth/signin')).toHaveLength(1);
});

test('masks the password at first', async () => {
  await openSignIn();

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('reveals the password on request', async () => {
  await openSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test.each(['Forgot password?', 'Create account'])(
  'carries the typed email to "%s"',
  async buttonName => {
    await openSignIn();
    await enterText('Email', 'buyer@example.com');

    await pressButton(buttonName);

    expect(screen.queryByText('Welcome back')).toBeNull();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'buyer@example.com',
    );
  },
);
