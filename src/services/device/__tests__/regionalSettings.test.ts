import {
  advanceTime,
  createTestServices,
  setAppState,
} from '../../../../test/headless';

const TOKYO_SETTINGS = {
  locale: 'ja-JP',
  timeZone: 'Asia/Tokyo',
  uses24HourClock: true,
};

it('reports the zone and locale on each foreground', async () => {
  const { server } = await createTestServices();

  await setAppState('background');
  await setAppState('active');

  expect(
    server.getRequests('PATCH /account').map(request => request.body),
  ).toEqual([
    { timezone: 'America/Chicago', locale: 'en-US' },
    { timezone: 'America/Chicago', locale: 'en-US' },
  ]);
});

it('reports on reconnect a zone that changed while offline', async () => {
  const { adapters, server, setOffline } = await createTestServices();
  await setOffline(true);
  await setAppState('background');
  adapters.regionalSettingsReader.settings = TOKYO_SETTINGS;
  await setAppState('active');

  await setOffline(false);

  expect(server.data.account).toMatchObject({
    timezone: 'Asia/Tokyo',
    locale: 'ja-JP',
  });
});

it('does not overwrite the zone of another phone from a background task', async () => {
  const { adapters, restartApp, server } = await createTestServices();
  await restartApp('background');
  server.data.account.timezone = 'Asia/Tokyo';

  await adapters.backgroundScheduler.runTask();

  expect(server.data.account.timezone).toBe('Asia/Tokyo');
});

it('does not repeat a report that the server refused', async () => {
  const app = await createTestServices({
    prepare: ({ server }) =>
      server.failRoute('PATCH /account', { status: 422 }),
  });

  await advanceTime(60_000);

  expect(app.server.getRequests('PATCH /account')).toHaveLength(1);
});
