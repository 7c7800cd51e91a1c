import { advanceTime, createTestServices } from '../../../../test/headless';

function startWithSkew(clockSkewMs) {
  return createTestServices({
    prepare: ({ server }) => (server.clockSkewMs = clockSkewMs),
  });
}

function getSkewMs({ clock }) {
  return clock.getCurrentTimeMs() - Date.now();
}

it.each([10_000, -3_600_000])(
  'adopts a skew of %d ms from the server time header',
  async skewMs => {
    const { services } = await startWithSkew(skewMs);

    expect(getSkewMs(services)).toBe(skewMs);
  },
);

it('adopts the skew from an error response', async () => {
  const { server, services } = await startWithSkew(0);
  server.clockSkewMs = 4000;
  server.failRoute('GET /prefs', { status: 500 });

  await services.api.prefs.fetchPrefs().catch(() => {});

  expect(getSkewMs(services)).toBe(4000);
});

it('keeps the skew when responses are slow', async () => {
  const { server, services } = await startWithSkew(10_000);
  server.delayMs = 12_000;

  services.refreshDeviceState();
  await advanceTime(12_000);

  expect(getSkewMs(services)).toBe(10_000);
});

it('corrects the skew after the device clock was changed', async () => {
  const { server, services } = await startWithSkew(10_000);
  jest.setSystemTime(Date.now() + 60_000);
  server.clockSkewMs = -50_000;

  await services.refreshDeviceState();

  expect(getSkewMs(services)).toBe(-50_000);
});

it('uses the stored skew after an offline restart', async () => {
  const { restartApp, setOffline } = await startWithSkew(10_000);
  await setOffline(true);

  expect(getSkewMs(await restartApp())).toBe(10_000);
});

it('ticks at each whole second of server time', async () => {
  const { services } = await startWithSkew(300);
  const tickTimes = [];

  services.clock.subscribeToTicks(() =>
    tickTimes.push(new Date(services.clock.getCurrentTimeMs()).toISOString()),
  );
  await advanceTime(2000);

  expect(tickTimes).toEqual([
    '2027-01-11T01:00:01.000Z',
    '2027-01-11T01:00:02.000Z',
  ]);
});

it('uses one timer for all tick listeners', async () => {
  const { services } = await startWithSkew(0);
  jest.clearAllTimers();

  services.clock.subscribeToTicks(jest.fn());
  services.clock.subscribeToTicks(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

it('stops the timer when the last listener unsubscribes', async () => {
  const { services } = await startWithSkew(0);
  jest.clearAllTimers();
  const unsubscribe = services.clock.subscribeToTicks(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
