import { dehydrate } from '@tanstack/react-query';
import {
  createLocalAlert,
  createTestServices,
  createWatchItem,
  getTimeFromStart,
} from '../../../../test/headless';
import { chunkedStorage } from '../../storage';

const data = { items: [createWatchItem({ title: '1952 Mantle' })] };

function getCachedItems({ cache }) {
  return cache.queryClient.getQueryData(cache.queries.watchlist.queryKey)
    ?.items;
}

it('restores the watchlist on an offline start 60 days later', async () => {
  const { restartApp, setOffline } = await createTestServices({ data });
  await setOffline(true);
  jest.setSystemTime(Date.parse(getTimeFromStart({ days: 60 })));

  expect(getCachedItems(await restartApp())).toMatchObject([
    { title: '1952 Mantle' },
  ]);
});

it('keeps the stored watchlist after a start on which every fetch failed', async () => {
  const { restartApp, setOffline } = await createTestServices({ data });
  await setOffline(true);
  await restartApp();

  expect(getCachedItems(await restartApp())).toMatchObject([
    { title: '1952 Mantle' },
  ]);
});

it('stores a refresh after the device clock was set back', async () => {
  const { restartApp, server, services } = await createTestServices();
  jest.setSystemTime(Date.parse(getTimeFromStart({ hours: -1 })));
  server.data.items = data.items;

  await services.refreshDeviceState();
  server.isReachable = false;

  expect(getCachedItems(await restartApp())).toHaveLength(1);
});

it('restores 10,000 items', async () => {
  const items = Array.from({ length: 10_000 }, () => createWatchItem());
  const { restartApp, setOffline } = await createTestServices({
    data: { items },
  });
  await setOffline(true);

  expect(getCachedItems(await restartApp())).toHaveLength(10_000);
});

it('discards a cache of another format version', async () => {
  const { restartApp, setOffline } = await createTestServices({ data });
  await setOffline(true);
  const storedCache = JSON.parse(await chunkedStorage.getItem('queryCache'));
  await chunkedStorage.setItem(
    'queryCache',
    JSON.stringify({ ...storedCache, buster: '0' }),
  );

  expect(getCachedItems(await restartApp())).toBeUndefined();
});

it('keeps a schedule that was stored under one key with the other responses', async () => {
  const { adapters, restartApp, services, setOffline } =
    await createTestServices({
      data: { localAlerts: [createLocalAlert({ id: 'alert-1' })] },
    });
  await setOffline(true);
  await chunkedStorage.removeItem('scheduleCache');
  await chunkedStorage.setItem(
    'queryCache',
    JSON.stringify({
      buster: '1',
      timestamp: Date.now(),
      clientState: dehydrate(services.cache.queryClient),
    }),
  );
  await restartApp();
  adapters.pushGateway.scheduledAlerts = [];

  await restartApp();

  expect(adapters.pushGateway.scheduledAlerts).toMatchObject([
    { id: 'alert-1' },
  ]);
});

it('sends the stored ETag after a restart', async () => {
  const { restartApp, server } = await createTestServices({ data });
  server.requests = [];

  await restartApp();

  expect(
    server.getRequests('GET /watchlist')[0].headers['If-None-Match'],
  ).toMatch(/^"\w+"$/);
});

it('keeps the cached items after a 304', async () => {
  const { services } = await createTestServices({ data });

  await services.refreshDeviceState();

  const { queryClient, queries } = services.cache;
  expect(queryClient.getQueryState(queries.watchlist.queryKey)).toMatchObject({
    status: 'success',
    data: { items: [{ title: '1952 Mantle' }] },
  });
});
