import { advanceTime, renderHookWithServices } from '../../../../test/headless';
import { useClockSelector } from '../useClockSelector';

const END_TIME_MS = Date.parse('2027-01-11T01:02:10Z');

it('counts down on the server-corrected clock', async () => {
  const { result } = await renderHookWithServices(
    () => useClockSelector(currentTimeMs => END_TIME_MS - currentTimeMs),
    { prepare: ({ server }) => (server.clockSkewMs = 10_000) },
  );

  await advanceTime(3000);

  expect(result.current).toBe(117_000);
});

it('does not render on a tick that leaves the result unchanged', async () => {
  const recordRender = jest.fn();
  await renderHookWithServices(() =>
    recordRender(
      useClockSelector(currentTimeMs => currentTimeMs >= END_TIME_MS),
    ),
  );

  await advanceTime(60_000);

  expect(recordRender).toHaveBeenCalledTimes(1);
});
