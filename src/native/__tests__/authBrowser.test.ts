import InAppBrowser from 'react-native-inappbrowser-reborn';
import { authBrowser } from '../authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ openAuth: jest.fn() }));

test('openAuthorization returns the redirect URL', async () => {
  InAppBrowser.openAuth.mockImplementation(async (_url, redirectUrl) => ({
    type: 'success',
    url: `${redirectUrl}?code=abc`,
  }));

  const url = await authBrowser.openAuthorization('https://auth.example.com');

  expect(url).toBe('goingtwice://marketplace?code=abc');
});

test.each(['cancel', 'dismiss'])(
  'openAuthorization returns null for a "%s" result',
  async type => {
    InAppBrowser.openAuth.mockResolvedValue({ type });

    const url = await authBrowser.openAuthorization('https://auth.example.com');

    expect(url).toBeNull();
  },
);
