import {
  advanceTime,
  createTestServices,
  createWatchItem,
} from '../../../../test/headless';
import { LIMIT_REACHED_NOTICE } from '../../runtime';

const ITEM_ROUTE = 'PATCH /items/{id}';
const data = {
  items: [createWatchItem({ id: 'item-1' }), createWatchItem({ id: 'item-2' })],
};

function getEditRequests(server) {
  return server.requests.filter(request => request.body?.editedAt);
}

async function editWithFailure(failure) {
  const app = await createTestServices({ data });
  app.server.failRoute(ITEM_ROUTE, failure);
  app.services.editQueue.editItem('item-1', { pinned: true });
  await advanceTime();
  return app;
}

it('sends only the changed fields, with the server-corrected edit time', async () => {
  const { server, services } = await createTestServices({
    data,
    prepare: phone => (phone.server.clockSkewMs = 10_000),
  });

  services.editQueue.editItem('item-1', { targetPrice: '50.00' });
  await advanceTime();

  expect(getEditRequests(server).map(({ path, body }) => [path, body])).toEqual(
    [
      [
        '/items/item-1',
        { targetPrice: '50.00', editedAt: '2027-01-11T01:00:10.000Z' },
      ],
    ],
  );
});

it('ignores an edit made after the sign-out', async () => {
  const { services } = await createTestServices({ data });
  await services.session.signOut();

  services.editQueue.editPrefs({ enabled: false });

  expect(services.editQueue.store.getState().edits).toEqual([]);
});

describe('offline edits', () => {
  it('are replayed in order on reconnect', async () => {
    const { server, services, setOffline } = await createTestServices({ data });
    await setOffline(true);
    services.editQueue.editItems(['item-1', 'item-2'], false);
    services.editQueue.editPrefs({ maxLiveActivities: 3 });
    services.editQueue.editItem('item-1', { alertsEnabled: true });
    await advanceTime();

    await setOffline(false);

    expect(getEditRequests(server)).toMatchObject([
      {
        path: '/items',
        body: { itemIds: ['item-1', 'item-2'], alertsEnabled: false },
      },
      { path: '/prefs', body: { maxLiveActivities: 3 } },
      { path: '/items/item-1', body: { alertsEnabled: true } },
    ]);
  });

  it('survive a restart with their original edit time', async () => {
    const { restartApp, server, services, setOffline } =
      await createTestServices({ data });
    await setOffline(true);
    services.editQueue.editItem('item-1', { pinned: true });
    await advanceTime(60_000);
    await restartApp();

    await setOffline(false);

    expect(getEditRequests(server)).toMatchObject([
      { body: { pinned: true, editedAt: '2027-01-11T01:00:00.000Z' } },
    ]);
  });

  it('keep increasing edit times when the clock moves backwards', async () => {
    const { services, setOffline } = await createTestServices({ data });
    await setOffline(true);

    services.editQueue.editItem('item-1', { alertsEnabled: false });
    jest.setSystemTime(Date.now() - 60_000);
    services.editQueue.editItem('item-1', { alertsEnabled: true });
    await advanceTime();

    expect(services.editQueue.store.getState().edits).toMatchObject([
      { editedAt: '2027-01-11T01:00:00.000Z' },
      { editedAt: '2027-01-11T01:00:00.001Z' },
    ]);
  });
});

describe('a temporary failure', () => {
  it.each([408, 429, 500, 503])('with status %d is retried', async status => {
    const { server } = await editWithFailure({ status });

    server.restoreRoute(ITEM_ROUTE);
    await advanceTime(2000);

    expect(server.data.items[0].pinned).toBe(true);
  });

  it.each([
    [44_999, 1],
    [45_000, 2],
  ])(
    'with Retry-After 45 has, after %d ms, made %d attempts',
    async (elapsedMs, expectedCount) => {
      const { server } = await editWithFailure({
        status: 429,
        retryAfterSeconds: 45,
      });

      await advanceTime(elapsedMs);

      expect(server.getRequests(ITEM_ROUTE)).toHaveLength(expectedCount);
    },
  );

  it('blocks the later edits', async () => {
    const { server, services } = await editWithFailure({ status: 500 });

    services.editQueue.editPrefs({ enabled: false });
    await advanceTime();

    expect(server.getRequests('PUT /prefs')).toEqual([]);
  });
});

describe('a refusal', () => {
  it.each([400, 404, 409, 413, 422])(
    'with status %d drops the edit',
    async status => {
      const { services } = await editWithFailure({ status });

      expect(services.editQueue.store.getState().edits).toEqual([]);
    },
  );

  it.each([
    [
      { status: 409, code: 'pin_limit_reached', message: 'Limit reached' },
      [LIMIT_REACHED_NOTICE],
    ],
    [
      { status: 404, message: 'That item has gone.' },
      ['A change wasn’t saved. That item has gone.'],
    ],
    [
      { status: 422, fieldErrors: { pinned: 'Only auctions can be pinned.' } },
      ['A change wasn’t saved. Only auctions can be pinned.'],
    ],
    [{ status: 401 }, []],
  ])('of %j publishes the notices %j', async (failure, expectedMessages) => {
    const { services } = await editWithFailure(failure);

    expect(services.notices.store.getState().messages).toEqual(
      expectedMessages,
    );
  });

  it('does not block the later edits', async () => {
    const { server, services } = await createTestServices({ data });

    services.editQueue.editItem('deleted-item', { pinned: true });
    services.editQueue.editPrefs({ enabled: false });
    await advanceTime();

    expect(server.data.prefs.enabled).toBe(false);
  });
});
