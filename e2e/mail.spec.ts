import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a mailed code sets a new password that signs in', async ({
  app,
  secondApp,
  server,
  user,
}) => {
  await app.pressButton('Sign in');
  await app.pressButton('Forgot password?');
  await app.getField('Email').fill(user.email);
  await app.pressButton('Send code');

  await app
    .getField('6-digit code')
    .fill(await server.waitForResetCode(user.email));
  await app.getField('New password').fill('a-new-password');
  await app.pressButton('Save password');

  await expect(app.getHeading('Watchlist')).toBeVisible();
  await secondApp.signIn({ email: user.email, password: 'a-new-password' });
  await expect(secondApp.getHeading('Watchlist')).toBeVisible();
});

test('feedback reaches support as mail, with its screenshot', async ({
  app,
  page,
  server,
  user,
}) => {
  await app.signIn(user);
  const screenshot = await page.screenshot();
  await app.openTab('Settings');
  await app.pressButton('Send feedback');

  await app.selectOption('Idea');
  await app.getField('Message').fill('Please sort by price too.');
  await app.attachScreenshot(screenshot);
  await app.pressButton('Send');

  await expect(app.getHeading('Feedback sent')).toBeVisible();
  expect(await server.waitForMail(user.email)).toMatchObject({
    to: 'support@example.com',
    replyTo: user.email,
    subject: 'Going Twice feedback: idea',
    text: expect.stringContaining('Please sort by price too.'),
    attachments: [`data:image/png;base64,${screenshot.toString('base64')}`],
  });
});
