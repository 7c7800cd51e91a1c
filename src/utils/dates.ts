import type { RegionalSettings } from '../types';
import { DAY_MS } from './durations';
import { getDateFormatter } from './formatters';

const NO_BREAK_SPACE = '\u00a0';
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** The number of days from 1970-01-01 to the calendar date of `timeMs` in `timeZone`. */
function getEpochDay(timeMs: number, timeZone: string): number {
  const [month, day, year] = getDateFormatter('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  })
    .format(timeMs)
    .split('/');
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
}

function getDayOffset(
  timeMs: number,
  currentTimeMs: number,
  timeZone: string,
): number {
  return getEpochDay(timeMs, timeZone) - getEpochDay(currentTimeMs, timeZone);
}

/** "8:49 PM" or "20:49". Its spaces do not break, so that "PM" never wraps by itself. */
export function formatTime(
  timeMs: number,
  { locale, timeZone, uses24HourClock }: RegionalSettings,
): string {
  return getDateFormatter(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  })
    .format(timeMs)
    .replace(/\s/g, NO_BREAK_SPACE);
}

/** Formats an "HH:MM" wall-clock time, which belongs to no zone. */
export function formatTimeOfDay(
  time: string,
  regionalSettings: RegionalSettings,
): string {
  return formatTime(Date.parse(`2000-01-01T${time}:00Z`), {
    ...regionalSettings,
    timeZone: 'UTC',
  });
}

/** "Today", a weekday in the coming week, or "Jan 18". Always English, like the text around it. */
export function formatDay(
  timeMs: number,
  currentTimeMs: number,
  { locale, timeZone }: RegionalSettings,
): string {
  const dayOffset = getDayOffset(timeMs, currentTimeMs, timeZone);
  const relativeDayName = RELATIVE_DAY_NAMES.get(dayOffset);
  if (relativeDayName) {
    return relativeDayName;
  }
  const isInComingWeek = dayOffset > 0 && dayOffset < 7;
  return getDateFormatter(
    locale.startsWith('en') ? locale : 'en-GB',
    isInComingWeek
      ? { timeZone, weekday: 'long' }
      : { timeZone, month: 'short', day: 'numeric' },
  ).format(timeMs);
}

/** "Today, 8:49 PM". */
export function formatDayAndTime(
  timeMs: number,
  currentTimeMs: number,
  regionalSettings: RegionalSettings,
): string {
  const day = formatDay(timeMs, currentTimeMs, regionalSettings);
  return `${day}, ${formatTime(timeMs, regionalSettings)}`;
}

/** For use inside a sentence: "8:46 PM" today, otherwise "yesterday, 9:12 PM". */
export function formatTimeInSentence(
  timeMs: number,
  currentTimeMs: number,
  regionalSettings: RegionalSettings,
): string {
  const time = formatTime(timeMs, regionalSettings);
  const dayOffset = getDayOffset(
    timeMs,
    currentTimeMs,
    regionalSettings.timeZone,
  );
  if (dayOffset === 0) {
    return time;
  }
  const day = formatDay(timeMs, currentTimeMs, regionalSettings);
  return `${RELATIVE_DAY_NAMES.has(dayOffset) ? day.toLowerCase() : day}, ${time}`;
}
