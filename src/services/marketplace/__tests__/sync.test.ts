import {
  advanceTime,
  createAccount,
  createMarketplaceLink,
  createTestServices,
  createWatchItem,
  setAppState,
} from '../../../../test/headless';

const COOLDOWN = { status: 409, code: 'sync_cooldown', retryAfterSeconds: 20 };

function getCachedData({ cache }, queryName) {
  return cache.queryClient.getQueryData(cache.queries[queryName].queryKey);
}

describe('automatic syncs', () => {
  it('run at launch and at each return to the foreground', async () => {
    const { server } = await createTestServices();

    await setAppState('background');
    await setAppState('active');

    expect(server.getRequests('POST /sync')).toHaveLength(2);
  });

  it.each([
    ['no link', null],
    ['a revoked link', createMarketplaceLink({ status: 'revoked' })],
  ])('do not run with %s', async (_, marketplaceLink) => {
    const { server } = await createTestServices({
      data: { account: createAccount({ marketplaceLink }) },
    });

    expect(server.getRequests('POST /sync')).toEqual([]);
  });

  it('do not run in the background task', async () => {
    const { adapters, restartApp, server } = await createTestServices();
    server.requests = [];

    await restartApp('background');
    await adapters.backgroundScheduler.runTask();

    expect(server.getRequests('POST /sync')).toEqual([]);
  });
});

describe('requestSync', () => {
  it('resolves after the synced items are cached', async () => {
    const { server, services } = await createTestServices();
    server.data.marketplaceItems = [createWatchItem({ id: 'item-1' })];

    await expect(services.sync.requestSync('userRefresh')).resolves.toBe(
      'synced',
    );

    expect(getCachedData(services, 'watchlist').items).toMatchObject([
      { id: 'item-1' },
    ]);
  });

  it('rejects with the message of the server when eBay fails', async () => {
    const { server, services } = await createTestServices();
    server.failRoute('POST /sync', {
      status: 502,
      message: 'eBay isn’t answering.',
    });

    await expect(services.sync.requestSync('userRefresh')).rejects.toThrow(
      'eBay isn’t answering.',
    );
  });
});

describe('during the cooldown', () => {
  async function startInCooldown() {
    const app = await createTestServices();
    await advanceTime(10_000);
    app.server.failRoute('POST /sync', COOLDOWN);
    app.server.requests = [];
    return app;
  }

  it('refetches the stored list', async () => {
    const { server, services } = await startInCooldown();
    server.data.items = [createWatchItem({ id: 'item-1' })];

    await expect(services.sync.requestSync('userRefresh')).resolves.toBe(
      'cooldown',
    );

    expect(getCachedData(services, 'watchlist').items).toMatchObject([
      { id: 'item-1' },
    ]);
  });

  it('leaves the time of the last sync unchanged', async () => {
    const { services } = await startInCooldown();

    await services.sync.requestSync('userRefresh');

    expect(getCachedData(services, 'account').marketplaceLink.lastSyncAt).toBe(
      '2027-01-11T01:00:00.000Z',
    );
  });

  it.each([
    ['userRefresh', ['2027-01-11T01:00:10.000Z', '2027-01-11T01:00:30.000Z']],
    ['linking', ['2027-01-11T01:00:10.000Z', '2027-01-11T01:00:30.000Z']],
    ['appOpen', ['2027-01-11T01:00:10.000Z']],
  ])('a sync for "%s" is attempted at %j', async (reason, expectedTimes) => {
    const { server, services } = await startInCooldown();

    await services.sync.requestSync(reason);
    await advanceTime(120_000);

    expect(
      server.getRequests('POST /sync').map(request => request.receivedAt),
    ).toEqual(expectedTimes);
  });

  it('does not retry in the background', async () => {
    const { server, services } = await startInCooldown();
    await services.sync.requestSync('userRefresh');

    await setAppState('background');
    await advanceTime(120_000);

    expect(server.getRequests('POST /sync')).toHaveLength(1);
  });
});
