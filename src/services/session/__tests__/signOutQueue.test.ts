import {
  advanceTime,
  createTestServices,
  TEST_LOGIN,
} from '../../../../test/headless';
import { database } from '../../storage';

async function signOutOffline() {
  const app = await createTestServices();
  await app.setOffline(true);
  await app.services.session.signOut();
  await advanceTime();
  return app;
}

describe('an offline sign-out reaches the server', () => {
  it('when the phone reconnects', async () => {
    const { server, setOffline } = await signOutOffline();

    await setOffline(false);

    expect(server.data.sessionTokens).toEqual([]);
  });

  it.each([
    ['at the next launch', ({ restartApp }) => restartApp()],
    [
      'in the background task',
      ({ adapters }) => adapters.backgroundScheduler.runTask(),
    ],
    [
      'when a push starts a live activity',
      ({ adapters }) => adapters.liveActivityController.events.emit(),
    ],
    ['by a retry while the app is open', () => advanceTime(30_000)],
  ])('%s', async (_, triggerRequest) => {
    const app = await signOutOffline();
    app.server.isReachable = true;

    await triggerRequest(app);

    expect(app.server.data.sessionTokens).toEqual([]);
  });
});

describe('the token of an offline sign-out', () => {
  it('is not in AsyncStorage', async () => {
    const { server } = await signOutOffline();

    const rows = await database.getMany(await database.getAllKeys());

    expect(JSON.stringify(rows)).not.toContain(server.data.sessionTokens[0]);
  });

  it('is used for no other request', async () => {
    const { restartApp, server, setOffline } = await signOutOffline();
    server.requests = [];

    await restartApp();
    await setOffline(false);

    expect(server.requests.map(({ route }) => route)).toEqual([
      'POST /auth/signout',
    ]);
  });

  it('leaves the keychain once the server has ended the session', async () => {
    const { adapters, setOffline } = await signOutOffline();

    await setOffline(false);

    expect(adapters.tokenStore.signedOutTokens).toEqual([]);
  });

  it.each([
    [401, 0],
    [503, 1],
  ])(
    'after a %i response is stored %i times',
    async (status, expectedCount) => {
      const { adapters, server, setOffline } = await signOutOffline();
      server.failRoute('POST /auth/signout', { status });

      await setOffline(false);

      expect(adapters.tokenStore.signedOutTokens).toHaveLength(expectedCount);
    },
  );
});

describe('when the next user signs in before the sign-out succeeds', () => {
  async function switchUserDuringOutage() {
    const app = await createTestServices();
    app.server.failRoute('POST /auth/signout', { status: 503 });
    await app.services.session.signOut();
    await app.services.session.signIn(TEST_LOGIN);
    await advanceTime();
    return app;
  }

  it('only the earlier session ends', async () => {
    const { adapters, server } = await switchUserDuringOutage();

    server.restoreRoute('POST /auth/signout');
    await advanceTime(30_000);

    expect(server.data.sessionTokens).toEqual([adapters.tokenStore.token]);
  });

  it('a 401 for the earlier token leaves that user signed in', async () => {
    const { server, services } = await switchUserDuringOutage();

    server.failRoute('POST /auth/signout', { status: 401 });
    await advanceTime(30_000);

    expect(services.sessionState.isSignedIn()).toBe(true);
  });

  it('a second sign-out is queued behind the first', async () => {
    const { server, services } = await switchUserDuringOutage();
    await services.session.signOut();

    server.restoreRoute('POST /auth/signout');
    await advanceTime(30_000);

    expect(server.data.sessionTokens).toEqual([]);
  });
});

it('ends the session that the keychain kept from before a reinstall', async () => {
  const { server } = await createTestServices({
    prepare: () => database.clear(),
  });

  expect(server.data.sessionTokens).toEqual([]);
});

it('ends a live activity that a push starts while nobody is signed in', async () => {
  const { adapters } = await signOutOffline();
  const controller = adapters.liveActivityController;
  controller.activities = [{ watchItemId: 'item-1' }];

  await controller.events.emit();

  expect(controller.activities).toEqual([]);
});
