import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStore } from '../tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('readToken returns the stored password', async () => {
  getGenericPassword.mockResolvedValue({ password: 'token-1' });

  expect(await tokenStore.readToken()).toBe('token-1');
});

test('readToken returns null when the keychain has no entry', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStore.readToken()).toBeNull();
});

test('readToken rejects when the keychain is unreadable', async () => {
  getGenericPassword.mockRejectedValue(new Error('Interaction not allowed'));

  await expect(tokenStore.readToken()).rejects.toThrow(
    'Interaction not allowed',
  );
});

test('writeToken stores a token that a locked device can read', async () => {
  await tokenStore.writeToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'com.goingtwice.app.session',
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

test('clearToken deletes the session entry', async () => {
  await tokenStore.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.goingtwice.app.session',
  });
});

test.each([
  [{ password: '["token-1","token-2"]' }, ['token-1', 'token-2']],
  [false, []],
])(
  'readSignedOutTokens reads the keychain result %j as %j',
  async (result, expectedTokens) => {
    getGenericPassword.mockResolvedValue(result);

    expect(await tokenStore.readSignedOutTokens()).toEqual(expectedTokens);
  },
);

test("writeSignedOutTokens does not replace the next user's token", async () => {
  await tokenStore.writeSignedOutTokens(['token-1']);

  expect(setGenericPassword.mock.lastCall).toMatchObject([
    'session',
    '["token-1"]',
    { service: 'com.goingtwice.app.signed-out-sessions-v1' },
  ]);
});
