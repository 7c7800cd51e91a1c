import { test } from '../support/screenFixtures';

test('Sign up shows its errors inline', async ({
  app,
  captureState,
  unlinkedUser,
}) => {
  await app.pressButton('Create account');
  await app.submitLogin('Create account', {
    email: 'buyer@example',
    password: 'short',
  });
  await captureState('sign-up-invalid', 'Use at least 8 characters');
  await app.submitLogin('Create account', unlinkedUser);
  await captureState('sign-up-email-taken', 'already exists');
});

test('Sign in shows its errors and progress', async ({
  app,
  captureState,
  phone,
  unlinkedUser,
}) => {
  await app.pressButton('Sign in');
  await app.submitLogin('Sign in', {
    email: unlinkedUser.email,
    password: 'wrong-password',
  });
  await captureState('sign-in-wrong-password', 'Wrong email or password');

  await phone.enableAirplaneMode();
  await app.submitLogin('Sign in', unlinkedUser);
  await captureState('sign-in-offline', 'You’re offline');
  await phone.disableAirplaneMode();

  await phone.suspendRequests('/auth/signin');
  await app.pressButton('Sign in');
  await captureState('sign-in-submitting', app.getBusyButton());
});

test('a wrong reset code shows an error', async ({ app, captureState }) => {
  await app.pressButton('Sign in');
  await app.pressButton('Forgot password?');
  await app.getField('Email').fill('unknown@example.com');
  await app.pressButton('Send code');
  await app.getField('6-digit code').fill('123456');
  await captureState('reset-code-wrong', 'That code is wrong');
});

test('loading the account shows its progress and failure', async ({
  app,
  captureState,
  page,
  phone,
  user,
}) => {
  await phone.failRequests('/account');
  const resumeRequests = await phone.suspendRequests('/account');
  await app.pressButton('Sign in');
  await app.submitLogin('Sign in', user);

  await captureState('launch', page.getByLabel('Loading'));
  resumeRequests();
  await captureState('account-error', 'Couldn’t load your account');
});
