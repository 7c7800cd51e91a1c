import {
  advanceTime,
  createTestServices,
  setAppState,
  TEST_LOGIN,
} from '../../../../test/headless';
import { database } from '../../storage';

function getStatus({ sessionState }) {
  return sessionState.statusStore.getState().status;
}

describe('starting a session', () => {
  it.each([
    ['signUp', TEST_LOGIN],
    ['signIn', TEST_LOGIN],
    ['resetPassword', { ...TEST_LOGIN, code: '123456' }],
  ])('%s starts a session that survives a restart', async (method, request) => {
    const { restartApp, services } = await createTestServices({
      isSignedIn: false,
    });

    await services.session[method](request);
    await advanceTime();

    expect(getStatus(await restartApp())).toBe('signedIn');
  });

  it('rejects a wrong password with the message of the server', async () => {
    const { services } = await createTestServices({ isSignedIn: false });

    await expect(
      services.session.signIn({ ...TEST_LOGIN, password: 'wrong-password' }),
    ).rejects.toThrow('Wrong email or password.');
  });

  it('keeps the token out of AsyncStorage', async () => {
    const { adapters } = await createTestServices();

    const rows = await database.getMany(await database.getAllKeys());

    expect(JSON.stringify(rows)).not.toContain(adapters.tokenStore.token);
  });
});

describe('restoring a session', () => {
  function startWithLockedKeychain() {
    return createTestServices({
      prepare: ({ adapters }) =>
        jest
          .spyOn(adapters.tokenStore, 'readToken')
          .mockRejectedValue(new Error('Keychain locked')),
    });
  }

  it('stays signed in when the keychain cannot be read', async () => {
    const { services } = await startWithLockedKeychain();

    await advanceTime(60_000);

    expect(getStatus(services)).toBe('signedIn');
  });

  it('fetches once the keychain can be read again', async () => {
    const { adapters, services } = await startWithLockedKeychain();

    adapters.tokenStore.readToken.mockRestore();

    await expect(services.api.account.fetchAccount()).resolves.toMatchObject({
      email: 'collector@example.com',
    });
  });

  it('removes the token that the keychain kept from before a reinstall', async () => {
    const { adapters, services } = await createTestServices({
      prepare: () => database.clear(),
    });

    expect(getStatus(services)).toBe('signedOut');
    expect(adapters.tokenStore.token).toBeNull();
  });

  it('signs out on a restored backup, which holds no token', async () => {
    const { services } = await createTestServices({
      prepare: ({ adapters, server }) => {
        adapters.tokenStore.token = null;
        server.isReachable = false;
      },
    });

    expect(getStatus(services)).toBe('signedOut');
  });

  it('restores on the next foreground when storage could not be read', async () => {
    const { services } = await createTestServices({
      prepare: () =>
        jest
          .spyOn(database, 'getItem')
          .mockRejectedValue(new Error('Storage locked')),
    });
    database.getItem.mockRestore();

    await setAppState('background');
    await setAppState('active');

    expect(getStatus(services)).toBe('signedIn');
  });
});
