import { test } from '../support/screenFixtures';

test.beforeEach(async ({ app, user }) => {
  await app.signIn(user);
  await app.openTab('Settings');
});

test('sign-out and deletion ask for confirmation', async ({
  app,
  captureState,
  page,
  phone,
}) => {
  await app.pressButton('Sign out');
  await captureState('dialog-sign-out', 'Sign out?');
  await app.pressDialogButton('Cancel');

  await app.pressButton('Delete account');
  await captureState('dialog-delete', 'Delete your account?');
  await phone.enableAirplaneMode();
  await app.pressDialogButton('Delete');
  await captureState('dialog-delete-failed', page.getByRole('alert'));
});

test('the feedback form shows its errors, progress and success', async ({
  app,
  captureState,
  page,
  phone,
}) => {
  const screenshot = await page.screenshot();
  await app.pressButton('Send feedback');
  await app.getField('Message').fill('Hello');
  await app.pressButton('Send');
  await captureState('feedback-invalid', page.getByRole('alert'));

  await app.pressButton('Back');
  await captureState('dialog-discard-feedback', 'Discard your feedback?');
  await app.pressDialogButton('Keep');

  await app
    .getField('Message')
    .fill('Could the watchlist also be sorted by price?');
  await app.attachScreenshot(screenshot);
  await phone.enableAirplaneMode();
  await app.pressButton('Send');
  await captureState('feedback-failed', 'Check your connection');
  await phone.disableAirplaneMode();

  const resumeRequests = await phone.suspendRequests('/feedback');
  await app.pressButton('Send');
  await captureState('feedback-sending', app.getBusyButton());
  resumeRequests();
  await captureState('feedback-sent', 'Feedback sent');
});
