import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  TEST_LOGIN,
} from '../../../test';

async function openForgotPassword() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  await pressButton('Forgot password?');
  return app;
}

async function requestCode(email = TEST_LOGIN.email) {
  await enterText('Email', email);
  await pressButton('Send code');
}

async function openResetCode() {
  const app = await openForgotPassword();
  await requestCode();
  return app;
}

async function openNewPassword() {
  const app = await openResetCode();
  await enterText('6-digit code', '123456');
  return app;
}

async function submitPassword(password: string) {
  await enterText('New password', password);
  await pressButton('Save password');
}

describe('ForgotPasswordScreen', () => {
  test('requests a code for the normalized email', async () => {
    const { server } = await openForgotPassword();

    await requestCode(' Buyer@Example.com');

    expect(server.getRequests('POST /auth/forgot')[0]?.body).toEqual({
      email: 'buyer@example.com',
    });
  });

  test('shows an inline error while offline', async () => {
    const { setOffline } = await openForgotPassword();
    await setOffline(true);

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});

describe('ResetCodeScreen', () => {
  test.each(['123456', 'Your code is 123 456.'])(
    'continues by itself after the input %j',
    async text => {
      await openResetCode();

      await enterText('6-digit code', text);

      expect(
        screen.getByRole('heading', { name: 'Choose a new password' }),
      ).toBeVisible();
    },
  );

  test('rejects an incomplete code without using an attempt', async () => {
    const { server } = await openResetCode();
    await enterText('6-digit code', '123');

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
    expect(server.getRequests('POST /auth/reset/verify')).toEqual([]);
  });

  test('shows the refusal of a wrong code', async () => {
    const { server } = await openResetCode();
    server.failRoute('POST /auth/reset/verify', {
      status: 400,
      code: 'invalid_reset_code',
      message: 'That code is wrong.',
    });

    await enterText('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong.');
  });

  test('uses no further attempt for a seventh digit', async () => {
    const { server } = await openResetCode();
    await enterText('6-digit code', '000000');

    await enterText('6-digit code', '0000001');

    expect(server.getRequests('POST /auth/reset/verify')).toHaveLength(1);
  });

  test('replaces a wrong code with a code pasted after it', async () => {
    await openResetCode();
    await enterText('6-digit code', '000000');

    await enterText('6-digit code', '000000123456');

    expect(
      screen.getByRole('heading', { name: 'Choose a new password' }),
    ).toBeVisible();
  });

  test('disables resending for the first 59 seconds', async () => {
    await openResetCode();

    await advanceTime(59_000);

    expect(screen.getByRole('button', { name: 'Resend in 1s' })).toBeDisabled();
  });

  test('sends another code after 60 seconds', async () => {
    const { server } = await openResetCode();
    await advanceTime(60_000);

    await pressButton('Resend code');

    expect(server.getRequests('POST /auth/forgot')).toHaveLength(2);
  });

  test('restarts the delay after a resend', async () => {
    await openResetCode();
    await advanceTime(60_000);

    await pressButton('Resend code');

    expect(
      screen.getByRole('button', { name: 'Resend in 60s' }),
    ).toBeDisabled();
  });
});

describe('NewPasswordScreen', () => {
  test('stores the new password', async () => {
    const { server } = await openNewPassword();

    await submitPassword('a new password');

    expect(server.data.password).toBe('a new password');
  });

  test('signs the user in', async () => {
    await openNewPassword();

    await submitPassword('a new password');

    expect(screen.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
  });

  test('rejects a short password', async () => {
    await openNewPassword();

    await submitPassword('short');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at least 8 characters.',
    );
  });

  test('shows the refusal of a code that has expired since its entry', async () => {
    const { server } = await openNewPassword();
    server.failRoute('POST /auth/reset', {
      status: 400,
      code: 'invalid_reset_code',
      message: 'That code has expired.',
    });

    await submitPassword('a new password');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That code has expired.',
    );
  });
});
