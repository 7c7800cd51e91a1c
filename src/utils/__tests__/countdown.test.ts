import {
  formatCountdown,
  formatSpokenCountdown,
  getUrgencyTone,
} from '../countdown';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations';

describe('formatCountdown', () => {
  it.each([
    [3 * DAY_MS + 4 * HOUR_MS + 59 * MINUTE_MS, '3d 4h'],
    [DAY_MS, '1d 0h'],
    [2 * HOUR_MS + 14 * MINUTE_MS, '2h 14m'],
    [HOUR_MS, '1h 0m'],
    [HOUR_MS - SECOND_MS, '59m 59s'],
    [14 * MINUTE_MS + 5 * SECOND_MS, '14m 05s'],
    [MINUTE_MS - 1, '1m 00s'],
    [45 * SECOND_MS, '45s'],
    [1, '1s'],
    [0, 'Ending…'],
    [-MINUTE_MS, 'Ending…'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatSpokenCountdown', () => {
  it.each([
    [DAY_MS + 4 * HOUR_MS, '1 day 4 hours left'],
    [2 * HOUR_MS + MINUTE_MS, '2 hours 1 minute left'],
    [14 * MINUTE_MS + 5 * SECOND_MS, '14 minutes left'],
    [45 * SECOND_MS, 'Less than a minute left'],
    [0, 'Ending'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatSpokenCountdown(remainingMs)).toBe(expected);
  });
});

describe('getUrgencyTone', () => {
  it.each([
    [HOUR_MS, 'neutral'],
    [HOUR_MS - 1, 'warning'],
    [5 * MINUTE_MS, 'warning'],
    [5 * MINUTE_MS - 1, 'danger'],
  ])('maps %d ms to %s', (remainingMs, expected) => {
    expect(getUrgencyTone(remainingMs)).toBe(expected);
  });
});
