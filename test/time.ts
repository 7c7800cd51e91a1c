import { act } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/utils';

/** Sunday, 7:00 PM in the test phone's zone. */
export const START_TIME_MS = Date.parse('2027-01-11T01:00:00Z');

/** Returns the ISO 8601 time at an offset from `START_TIME_MS`. */
export function getTimeFromStart({
  days = 0,
  hours = 0,
  minutes = 0,
  seconds = 0,
} = {}): string {
  const offsetMs =
    days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
  return new Date(START_TIME_MS + offsetMs).toISOString();
}

/** Advances the fake timers, and lets the requests and renders that result from it finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when `act` exits, and can start requests of their own.
  await act(() => jest.advanceTimersByTimeAsync(0));
}
