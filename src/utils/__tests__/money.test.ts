import { addAmounts, formatMoney, formatShortMoney } from '../money';

describe('formatMoney', () => {
  it.each([
    ['1925.00', 'USD', 'en-US', '$1,925.00'],
    ['240.00', 'GBP', 'en-US', '£240.00'],
    ['86.50', 'EUR', 'en-US', '€86.50'],
    ['86.50', 'CAD', 'en-US', 'CA$86.50'],
    ['86.50', 'AUD', 'en-US', 'A$86.50'],
    ['12000.00', 'JPY', 'en-US', '¥12,000'],
    ['1226.00', 'EUR', 'de-DE', '1.226,00\u00a0€'],
    ['999999.99', 'USD', 'en-US', '$999,999.99'],
  ])('formats %s %s in %s as %s', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected);
  });

  it.each(['en-US', 'en-CA', 'en-AU', 'en-GB', 'fr-CA', 'de-DE', 'ja-JP'])(
    'distinguishes the three dollars in %s',
    locale => {
      const prices = ['USD', 'CAD', 'AUD'].map(currency =>
        formatMoney('5.00', currency, locale),
      );

      expect(new Set(prices).size).toBe(3);
    },
  );
});

describe('formatShortMoney', () => {
  it.each([
    ['1800.00', '$1,800'],
    ['12.50', '$12.50'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatShortMoney(amount, 'USD', 'en-US')).toBe(expected);
  });
});

describe('addAmounts', () => {
  it.each([
    ['0.10', '0.20', '0.30'],
    ['999999.99', '4.35', '1000004.34'],
  ])('adds %s and %s exactly', (firstAmount, secondAmount, expected) => {
    expect(addAmounts(firstAmount, secondAmount)).toBe(expected);
  });
});
