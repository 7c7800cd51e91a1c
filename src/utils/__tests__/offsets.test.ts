import {
  formatOffset,
  formatShortOffset,
  parseOffset,
  toggleOffset,
} from '../offsets';

describe('formatOffset', () => {
  it.each([
    [2, '2 min'],
    [60, '1 hour'],
    [90, '1 hour 30 min'],
    [2880, '48 hours'],
  ])('formats %d minutes as %s', (offsetMinutes, expected) => {
    expect(formatOffset(offsetMinutes)).toBe(expected);
  });
});

describe('formatShortOffset', () => {
  it.each([
    [15, '15m'],
    [180, '3h'],
    [90, '1h 30m'],
    [1440, '1d'],
    [1500, '25h'],
  ])('abbreviates %d minutes as %s', (offsetMinutes, expected) => {
    expect(formatShortOffset(offsetMinutes)).toBe(expected);
  });
});

describe('toggleOffset', () => {
  it('inserts a new offset in firing order', () => {
    expect(toggleOffset([180, 15, 2], 60)).toEqual([180, 60, 15, 2]);
  });

  it('removes an existing offset', () => {
    expect(toggleOffset([180, 15, 2], 15)).toEqual([180, 2]);
  });
});

describe('parseOffset', () => {
  it.each([
    ['1', 'minutes', 1],
    [' ４５ ', 'minutes', 45],
    ['2,880', 'minutes', 2880],
    ['1,5', 'hours', 90],
    ['48', 'hours', 2880],
  ] as const)('reads %j %s as %d minutes', (text, unit, offsetMinutes) => {
    expect(parseOffset(text, unit, 'en-US')).toEqual({
      isValid: true,
      offsetMinutes,
    });
  });

  it.each([
    ['', 'minutes', 'Enter a number of minutes.'],
    ['-1', 'hours', 'Enter a number of hours.'],
    ['0', 'minutes', 'Choose between 1 minute and 48 hours.'],
    ['2881', 'minutes', 'Choose between 1 minute and 48 hours.'],
    ['48.5', 'hours', 'Choose between 1 minute and 48 hours.'],
    ['1.5', 'minutes', 'Use whole minutes.'],
  ] as const)('rejects %j %s with "%s"', (text, unit, errorMessage) => {
    expect(parseOffset(text, unit, 'en-US')).toEqual({
      isValid: false,
      errorMessage,
    });
  });
});
