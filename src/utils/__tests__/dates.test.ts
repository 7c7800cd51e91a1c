import {
  formatDayAndTime,
  formatTimeInSentence,
  formatTimeOfDay,
} from '../dates';

const CHICAGO = {
  locale: 'en-US',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};
const TOKYO = {
  locale: 'ja-JP',
  timeZone: 'Asia/Tokyo',
  uses24HourClock: true,
};
const FRIDAY_NOON_IN_CHICAGO_MS = Date.parse('2027-01-08T18:00:00Z');

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-09T02:49:00Z', 'Today, 8:49\u00a0PM'],
    ['2027-01-09T06:00:00Z', 'Tomorrow, 12:00\u00a0AM'],
    ['2027-01-08T05:59:00Z', 'Yesterday, 11:59\u00a0PM'],
    ['2027-01-11T02:00:00Z', 'Sunday, 8:00\u00a0PM'],
    ['2027-01-15T18:00:00Z', 'Jan 15, 12:00\u00a0PM'],
    ['2027-01-04T18:00:00Z', 'Jan 4, 12:00\u00a0PM'],
  ])('formats %s in Chicago as %s', (time, expected) => {
    expect(
      formatDayAndTime(Date.parse(time), FRIDAY_NOON_IN_CHICAGO_MS, CHICAGO),
    ).toBe(expected);
  });

  it('uses the given zone and clock format', () => {
    const endTimeMs = Date.parse('2027-01-11T02:00:00Z');

    expect(formatDayAndTime(endTimeMs, FRIDAY_NOON_IN_CHICAGO_MS, TOKYO)).toBe(
      'Monday, 11:00',
    );
  });

  it('counts a 25-hour day as one day', () => {
    const startOfDayMs = Date.parse('2027-11-07T05:00:00Z');
    const endOfDayMs = Date.parse('2027-11-08T05:30:00Z');

    expect(formatDayAndTime(endOfDayMs, startOfDayMs, CHICAGO)).toBe(
      'Today, 11:30\u00a0PM',
    );
  });
});

describe('formatTimeInSentence', () => {
  it.each([
    ['2027-01-08T17:46:00Z', '11:46\u00a0AM'],
    ['2027-01-08T03:12:00Z', 'yesterday, 9:12\u00a0PM'],
    ['2027-01-05T03:12:00Z', 'Jan 4, 9:12\u00a0PM'],
  ])('formats %s as %s', (time, expected) => {
    expect(
      formatTimeInSentence(
        Date.parse(time),
        FRIDAY_NOON_IN_CHICAGO_MS,
        CHICAGO,
      ),
    ).toBe(expected);
  });
});

describe('formatTimeOfDay', () => {
  it.each([
    ['22:00', false, '10:00\u00a0PM'],
    ['00:05', false, '12:05\u00a0AM'],
    ['00:05', true, '00:05'],
  ])(
    'formats %s (24-hour clock: %s) as %s',
    (time, uses24HourClock, expected) => {
      expect(formatTimeOfDay(time, { ...CHICAGO, uses24HourClock })).toBe(
        expected,
      );
    },
  );
});
