import fc from 'fast-check';
import { convertToAmount, formatMoney } from '../money';
import { formatTargetInput, parseTargetPrice } from '../targetPrice';

const LOCALES = ['en-US', 'en-CA', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ja-JP'];
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const amounts = fc.integer({ min: 1, max: 99_999_999 }).map(convertToAmount);
const locales = fc.constantFrom(...LOCALES);

describe('parseTargetPrice', () => {
  describe.each(['en-US', 'de-DE', 'fr-FR'])('in %s', locale => {
    it.each([
      '12,50',
      '12.5',
      ' $12.50 ',
      '12,50 €',
      '12,50\u00a0€',
      'US $12.50',
      '12.50 usd',
      '012.50',
      '１２．５０',
      '١٢٫٥٠',
      '\u200e12.50\n',
    ])('reads %j as 12.50', text => {
      expect(parseTargetPrice(text, locale)).toEqual({
        isValid: true,
        targetPrice: '12.50',
      });
    });
  });

  it.each([
    ['1,226', 'en-US', '1226.00'],
    ['1.226', 'de-DE', '1226.00'],
    ['1.226,00', 'de-DE', '1226.00'],
    ['1 226,00', 'fr-FR', '1226.00'],
    ['1.226,00', 'en-US', '1226.00'],
    ['1,234.5', 'de-DE', '1234.50'],
    ['1’226.50', 'de-CH', '1226.50'],
    ['1,22,600', 'en-IN', '122600.00'],
    ['12,-', 'de-DE', '12.00'],
    ['12.', 'en-US', '12.00'],
    ['.5', 'en-US', '0.50'],
    ['0.01', 'en-US', '0.01'],
    ['999999.99', 'en-US', '999999.99'],
  ])('reads %j in %s as %s', (text, locale, targetPrice) => {
    expect(parseTargetPrice(text, locale)).toEqual({
      isValid: true,
      targetPrice,
    });
  });

  it.each(['', '   '])('clears the target for %j', text => {
    expect(parseTargetPrice(text, 'en-US')).toEqual({
      isValid: true,
      targetPrice: null,
    });
  });

  describe.each([
    [
      'Enter a price greater than 0.',
      ['-5', '\u22125', '(5)', '5-', '-$5', '$-5', '0', '0.00'],
    ],
    ['Use at most 2 decimals.', ['1.226', '0,500', '12.3456']],
    [
      'Enter a price below 1,000,000.',
      ['1000000', '1,000,000', '9'.repeat(30)],
    ],
    [
      'Enter a number, such as 12.50.',
      [
        '1e3',
        '1.25E+01',
        'abc',
        'NaN',
        'Infinity',
        'n/a',
        'about 12',
        '12k',
        '12 50',
        '1.2.3',
        '1,226,50',
        '10-20',
        '0x10',
        '$',
        '.',
      ],
    ],
  ])('answers "%s"', (errorMessage, texts) => {
    it.each(texts)('for %j', text => {
      expect(parseTargetPrice(text, 'en-US')).toEqual({
        isValid: false,
        errorMessage,
      });
    });
  });

  it('reads back any price as the app displays it', () => {
    const currencies = fc.constantFrom('USD', 'CAD', 'AUD', 'GBP', 'EUR');

    fc.assert(
      fc.property(amounts, currencies, locales, (amount, currency, locale) => {
        expect(
          parseTargetPrice(formatMoney(amount, currency, locale), locale),
        ).toEqual({ isValid: true, targetPrice: amount });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads back any stored target as the field displays it', () => {
    fc.assert(
      fc.property(amounts, locales, (amount, locale) => {
        expect(
          parseTargetPrice(formatTargetInput(amount, locale), locale),
        ).toEqual({ isValid: true, targetPrice: amount });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts only amounts that the server accepts', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,-$' e") });

    fc.assert(
      fc.property(texts, locales, (text, locale) => {
        const result = parseTargetPrice(text, locale);
        fc.pre(result.isValid && result.targetPrice !== null);

        expect(result.targetPrice).toMatch(/^(?!0\.00)\d{1,6}\.\d\d$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
