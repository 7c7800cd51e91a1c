import { formatCount } from '../count';

describe('formatCount', () => {
  it.each([
    [0, '0 bids'],
    [1, '1 bid'],
    [31, '31 bids'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'bid')).toBe(expected);
  });

  it.each([
    ['en-US', '1,204 bids'],
    ['de-DE', '1.204 bids'],
  ])('groups the digits in %s', (locale, expected) => {
    expect(formatCount(1204, 'bid', locale)).toBe(expected);
  });
});
