import { useMemo } from 'react';
import {
  formatDay,
  formatDayAndTime,
  formatTimeInSentence,
  formatTime,
  MINUTE_MS,
} from '../../utils';
import { useClockSelector, useRegionalSettings } from '../data';

// Midnight falls on a quarter hour in every zone, so "Today" needs no finer clock.
const CLOCK_RESOLUTION_MS = 15 * MINUTE_MS;

/** The date formatters, bound to the phone's regional settings and the current day. */
export function useDateFormats() {
  const settings = useRegionalSettings();
  const currentTimeMs = useClockSelector(
    timeMs => timeMs - (timeMs % CLOCK_RESOLUTION_MS),
  );

  return useMemo(
    () => ({
      formatTime: (timeMs: number) => formatTime(timeMs, settings),
      formatDay: (timeMs: number) => formatDay(timeMs, currentTimeMs, settings),
      formatDayAndTime: (timeMs: number) =>
        formatDayAndTime(timeMs, currentTimeMs, settings),
      formatTimeInSentence: (timeMs: number) =>
        formatTimeInSentence(timeMs, currentTimeMs, settings),
      formatLastSync: (lastSyncAt: string | null) =>
        lastSyncAt === null
          ? 'Not synced yet'
          : `Last synced ${formatTimeInSentence(Date.parse(lastSyncAt), currentTimeMs, settings)}`,
    }),
    [currentTimeMs, settings],
  );
}
