import { getEndedTimeMs } from '../endedItems';

describe('getEndedTimeMs', () => {
  it.each([
    ['ended on time', '2027-01-11T02:00:00Z', '2027-01-11T02:00:00Z'],
    ['ended early', '2027-01-13T02:00:00Z', '2027-01-11T02:10:00Z'],
    ['had no end time', null, '2027-01-11T02:10:00Z'],
  ])('dates a listing that %s', (_description, endTime, expected) => {
    const item = { endTime, deactivatedAt: '2027-01-11T02:10:00Z' };

    expect(getEndedTimeMs(item)).toBe(Date.parse(expected));
  });
});
