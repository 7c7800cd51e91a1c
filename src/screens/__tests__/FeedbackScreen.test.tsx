import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { enterText, openTab, pressButton, renderApp } from '../../../test';

const MESSAGE = 'The widget is a minute behind.';
const SCREENSHOT = {
  uri: 'file:///screenshot.png',
  name: 'screenshot.png',
  type: 'image/png',
  size: 200_000,
};

async function openFeedback() {
  const app = await renderApp();
  app.adapters.imagePicker.image = SCREENSHOT;
  await openTab('Settings');
  await pressButton('Send feedback');
  return app;
}

async function sendMessage(message = MESSAGE) {
  await enterText('Message', message);
  await pressButton('Send');
}

test('sends the category, the trimmed message and the app version', async () => {
  const { server } = await openFeedback();
  fireEvent.press(screen.getByRole('radio', { name: 'Idea' }));

  await sendMessage('  Add a watch face.\n');

  expect(server.getRequests('POST /feedback')[0]?.body).toEqual({
    category: 'idea',
    message: 'Add a watch face.',
    appVersion: '1.0.0',
  });
});

test('confirms that the feedback was sent', async () => {
  await openFeedback();

  await sendMessage();

  expect(screen.getByRole('heading', { name: 'Feedback sent' })).toBeVisible();
});

test('returns to Settings from the confirmation', async () => {
  await openFeedback();
  await sendMessage();

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

describe('message', () => {
  test('counts an emoji as one character', async () => {
    await openFeedback();

    await enterText('Message', 'Nice 🏀');

    expect(screen.getByText('6 of 2,000')).toBeVisible();
  });

  test.each([
    [9, 'Write at least 10 characters.'],
    [2001, 'Shorten your message to 2,000 characters.'],
  ])(
    'of %i characters is rejected without a request',
    async (characterCount, expectedError) => {
      const { server } = await openFeedback();

      await sendMessage('a'.repeat(characterCount));

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(server.getRequests('POST /feedback')).toEqual([]);
    },
  );
});

describe('screenshot', () => {
  test('is sent with the message', async () => {
    const { server } = await openFeedback();
    await pressButton(/Add a screenshot/);

    await sendMessage();

    expect(server.getRequests('POST /feedback')[0]?.body).toHaveProperty(
      'screenshot',
    );
  });

  test('is not sent after its removal', async () => {
    const { server } = await openFeedback();
    await pressButton(/Add a screenshot/);
    await pressButton('Remove screenshot');

    await sendMessage();

    expect(server.getRequests('POST /feedback')[0]?.body).not.toHaveProperty(
      'screenshot',
    );
  });

  test('is rejected over 5 MB', async () => {
    const { adapters } = await openFeedback();
    adapters.imagePicker.image = { ...SCREENSHOT, size: 6_000_000 };

    await pressButton(/Add a screenshot/);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That image is over 5 MB. Choose a smaller one.',
    );
  });

  test('does not block the message after its rejection', async () => {
    const { adapters } = await openFeedback();
    adapters.imagePicker.image = { ...SCREENSHOT, type: 'image/gif' };
    await pressButton(/Add a screenshot/);

    await sendMessage();

    expect(
      screen.getByRole('heading', { name: 'Feedback sent' }),
    ).toBeVisible();
  });

  test('shows an error when the picker fails', async () => {
    const { adapters } = await openFeedback();
    jest
      .spyOn(adapters.imagePicker, 'pickImage')
      .mockRejectedValue(new Error('Unreadable asset'));

    await pressButton(/Add a screenshot/);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Couldn’t open that image. Try another one.',
    );
  });
});

describe('draft', () => {
  test('is kept when sending fails', async () => {
    const { setOffline } = await openFeedback();
    await setOffline(true);

    await sendMessage();

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('is kept when the user declines to discard it', async () => {
    await openFeedback();
    await enterText('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Keep');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('is protected from the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFeedback();
    await enterText('Message', MESSAGE);
    const [, handleBackPress] = addListener.mock.lastCall!;

    await act(async () =>
      handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(
      screen.getByRole('heading', { name: 'Discard your feedback?' }),
    ).toBeVisible();
  });

  test('is discarded on confirmation', async () => {
    await openFeedback();
    await enterText('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('needs no confirmation while it is empty', async () => {
    await openFeedback();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
