import {
  advanceTime,
  createLiveActivity,
  createLocalAlert,
  createTestServices,
  createWatchItem,
  TEST_LOGIN,
} from '../../../../test/headless';
import { database } from '../../storage';

const data = {
  items: [createWatchItem({ id: 'item-1' })],
  localAlerts: [createLocalAlert({ watchItemId: 'item-1' })],
  liveActivities: [createLiveActivity({ watchItemId: 'item-1' })],
};

async function readStorage() {
  return JSON.stringify(await database.getMany(await database.getAllKeys()));
}

async function signOutOffline({ services, setOffline }) {
  await setOffline(true);
  services.editQueue.editItem('item-1', { pinned: true });
  await services.session.signOut();
}

async function receive401({ server, services }) {
  server.endSessions();
  await services.refreshDeviceState();
}

describe.each([
  ['a sign-out', ({ services }) => services.session.signOut()],
  ['an offline sign-out', signOutOffline],
  ['a 401', receive401],
  ['an account deletion', ({ services }) => services.session.deleteAccount()],
])('%s', (_, endSession) => {
  let app;

  beforeEach(async () => {
    app = await createTestServices({ data });
    await endSession(app);
    await advanceTime();
  });

  it('signs out and removes the token', () => {
    expect(app.services.sessionState.isSignedIn()).toBe(false);
    expect(app.adapters.tokenStore.token).toBeNull();
  });

  it('leaves no data of the user in storage', async () => {
    expect(await readStorage()).not.toMatch(/item-1|Rookie|collector/);
  });

  it('unregisters from push and local alerts', () => {
    expect(app.adapters.pushGateway.calls.at(-1).method).toBe('unregister');
  });

  it('clears the widgets and live activities', () => {
    expect(app.adapters.widgetStore.snapshot).toBeNull();
    expect(app.adapters.liveActivityController.activities).toEqual([]);
  });

  it('reports no error', () => {
    expect(app.adapters.crashReporter.errors).toEqual([]);
  });
});

it('ends the session on the server at sign-out', async () => {
  const { server, services } = await createTestServices();

  await services.session.signOut();
  await advanceTime();

  expect(server.data.sessionTokens).toEqual([]);
});

it('stays signed out when the keychain could not be cleared', async () => {
  const app = await createTestServices({ data });
  jest
    .spyOn(app.adapters.tokenStore, 'clearToken')
    .mockRejectedValue(new Error('Keychain locked'));

  await signOutOffline(app);
  const services = await app.restartApp();

  expect(services.sessionState.isSignedIn()).toBe(false);
});

it('removes an alert that was being scheduled during the sign-out', async () => {
  const { adapters, server, services } = await createTestServices();
  const unsubscribe = adapters.pushGateway.subscribeToChanges(() => {
    unsubscribe();
    services.session.signOut();
  });
  server.data.localAlerts = [createLocalAlert(), createLocalAlert()];

  await services.refreshDeviceState();
  await advanceTime();

  expect(adapters.pushGateway.scheduledAlerts).toEqual([]);
  expect(await readStorage()).not.toContain('Rookie');
});

describe('a late response of an earlier session', () => {
  async function switchUserDuringRefresh({ server, services }) {
    server.delayMs = 5000;
    services.refreshDeviceState();
    await advanceTime();
    server.delayMs = 0;
    await services.session.signOut();
    server.failRoute('GET /watchlist', { status: 500 });
    await services.session.signUp({
      ...TEST_LOGIN,
      email: 'second@example.com',
    });
    await advanceTime(5000);
  }

  it('does not sign the next user out with a 401', async () => {
    const app = await createTestServices();
    app.server.endSessions();

    await switchUserDuringRefresh(app);

    expect(app.services.sessionState.isSignedIn()).toBe(true);
  });

  it('does not give the next user its items', async () => {
    const app = await createTestServices();
    app.server.data.items = data.items;

    await switchUserDuringRefresh(app);

    const { queryClient, queries } = app.services.cache;
    expect(
      queryClient.getQueryData(queries.watchlist.queryKey),
    ).toBeUndefined();
  });
});

describe('deleteAccount', () => {
  it('keeps the session when the request fails', async () => {
    const { server, services } = await createTestServices();
    server.failRoute('DELETE /account', { status: 503 });

    await expect(services.session.deleteAccount()).rejects.toMatchObject({
      status: 503,
    });

    expect(services.sessionState.isSignedIn()).toBe(true);
  });

  it('succeeds when the socket reports the ended session first', async () => {
    const { server, services } = await createTestServices();
    server.delayRoute('DELETE /account', 1000);
    const deletion = services.session.deleteAccount();
    await advanceTime();

    server.closeSockets(4401);
    await advanceTime(1000);

    await expect(deletion).resolves.toBeUndefined();
  });
});
