import { formatCount } from './count';
import { normalizeNumberText, parseTypedNumber } from './typedNumber';

export const MAX_OFFSET_COUNT = 5;

const MINUTES_PER_DAY = 24 * 60;
const MIN_OFFSET_MINUTES = 1;
const MAX_OFFSET_MINUTES = 2 * MINUTES_PER_DAY;

export type OffsetUnit = 'minutes' | 'hours';

export type OffsetResult =
  | { isValid: true; offsetMinutes: number }
  | { isValid: false; errorMessage: string };

/** "15 min", "3 hours" or "1 hour 30 min". */
export function formatOffset(offsetMinutes: number): string {
  const minutes = offsetMinutes % 60;
  if (offsetMinutes < 60) {
    return `${minutes} min`;
  }
  const hoursText = formatCount(Math.floor(offsetMinutes / 60), 'hour');
  return minutes === 0 ? hoursText : `${hoursText} ${minutes} min`;
}

/** "15m", "3h", "1h 30m" or "1d". */
export function formatShortOffset(offsetMinutes: number): string {
  if (offsetMinutes % MINUTES_PER_DAY === 0) {
    return `${offsetMinutes / MINUTES_PER_DAY}d`;
  }
  const hours = Math.floor(offsetMinutes / 60);
  const minutes = offsetMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** The distinct offsets in the order in which they fire. */
export function sortOffsets(offsetsMinutes: number[]): number[] {
  return [...new Set(offsetsMinutes)].sort((first, second) => second - first);
}

export function toggleOffset(
  offsetsMinutes: number[],
  offsetMinutes: number,
): number[] {
  return offsetsMinutes.includes(offsetMinutes)
    ? offsetsMinutes.filter(offset => offset !== offsetMinutes)
    : sortOffsets([...offsetsMinutes, offsetMinutes]);
}

export function parseOffset(
  text: string,
  unit: OffsetUnit,
  locale: string,
): OffsetResult {
  const typedNumber = parseTypedNumber(normalizeNumberText(text), locale);
  if (typedNumber === null) {
    return { isValid: false, errorMessage: `Enter a number of ${unit}.` };
  }
  const minutes = typedNumber.value * (unit === 'hours' ? 60 : 1);
  if (minutes < MIN_OFFSET_MINUTES || minutes > MAX_OFFSET_MINUTES) {
    return {
      isValid: false,
      errorMessage: 'Choose between 1 minute and 48 hours.',
    };
  }
  if (unit === 'minutes' && !Number.isInteger(minutes)) {
    return { isValid: false, errorMessage: 'Use whole minutes.' };
  }
  return { isValid: true, offsetMinutes: Math.round(minutes) };
}
