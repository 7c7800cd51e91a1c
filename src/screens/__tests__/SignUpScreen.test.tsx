import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../../../test';

async function openSignUp() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Create account');
  return app;
}

async function submitCredentials(password = 'long enough') {
  await enterText('Email', 'new@example.com');
  await enterText('Password', password);
  await pressButton('Create account');
}

test('opens Connect Marketplace for the new account', async () => {
  await openSignUp();

  await submitCredentials();

  expect(screen.getByRole('heading', { name: 'Connect eBay' })).toBeVisible();
});

test('rejects a 7-character password without a request', async () => {
  const { server } = await openSignUp();

  await submitCredentials('1234567');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 8 characters.',
  );
  expect(server.getRequests('POST /auth/signup')).toEqual([]);
});

test.each([
  { status: 409, code: 'email_taken', message: 'Use another address.' },
  {
    status: 422,
    code: 'validation_error',
    fieldErrors: { email: 'Use another address.' },
  },
])('attaches $code to the email field', async failure => {
  const { server } = await openSignUp();
  server.failRoute('POST /auth/signup', failure);

  await submitCredentials();

  expect(screen.getByHintText('Use another address.')).toHaveDisplayValue(
    'new@example.com',
  );
});

test('asks the password manager for a new password', async () => {
  await openSignUp();

  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    'new-password',
  );
});

test('opens Privacy before an account exists', async () => {
  await openSignUp();

  await pressButton('How we handle your data');

  expect(screen.getByText('Your watchlist is private')).toBeVisible();
});
