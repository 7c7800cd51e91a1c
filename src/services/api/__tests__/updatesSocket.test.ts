import {
  advanceTime,
  createTestServices,
  setAppState,
} from '../../../../test/headless';

function countOpenSockets(server) {
  return server.sockets.filter(socket => !socket.isClosed).length;
}

it('connects with no token in the URL', async () => {
  const { server } = await createTestServices();

  expect(server.sockets.map(socket => socket.url)).toEqual([
    'wss://api.test/updates',
  ]);
});

it.each([
  ['account', 'GET /account'],
  ['watchlist', 'GET /watchlist'],
  ['prefs', 'GET /prefs'],
  ['alerts', 'GET /alerts'],
])(
  'answers the topic "%s" with %s and the two selections',
  async (topic, route) => {
    const { server } = await createTestServices();
    server.requests = [];

    server.publishUpdate(topic);
    await advanceTime();

    expect(server.requests.map(request => request.route).sort()).toEqual(
      ['GET /alerts/local-schedule', 'GET /live-activities', route].sort(),
    );
  },
);

it.each([
  ['background', 0],
  ['inactive', 1],
])(
  'in the app state "%s" has %d open sockets',
  async (appState, expectedCount) => {
    const { server } = await createTestServices();

    await setAppState(appState);
    await advanceTime(60_000);

    expect(countOpenSockets(server)).toBe(expectedCount);
  },
);

it('reconnects when the app returns to the foreground', async () => {
  const { server } = await createTestServices();
  await setAppState('background');

  await setAppState('active');

  expect(countOpenSockets(server)).toBe(1);
});

it('reconnects within 2 s after the connection drops', async () => {
  const { server } = await createTestServices();

  server.closeSockets();
  await advanceTime(2000);

  expect(countOpenSockets(server)).toBe(1);
});

it('reconnects at once when the network returns', async () => {
  const { server, setOffline } = await createTestServices();
  await setOffline(true);

  await setOffline(false);

  expect(countOpenSockets(server)).toBe(1);
});

it('doubles the delay between failed attempts up to 30 s', async () => {
  const { server, setOffline } = await createTestServices();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  await setOffline(true);
  server.sockets = [];

  await advanceTime((2 + 4 + 8 + 16 + 30 + 30) * 1000);
  random.mockRestore();

  expect(server.sockets).toHaveLength(6);
});

it('signs out when the server closes it with code 4401', async () => {
  const { server, services } = await createTestServices();

  server.closeSockets(4401);
  await advanceTime();

  expect(services.sessionState.isSignedIn()).toBe(false);
});

it('closes at sign-out', async () => {
  const { server, services } = await createTestServices();

  await services.session.signOut();

  expect(countOpenSockets(server)).toBe(0);
});
