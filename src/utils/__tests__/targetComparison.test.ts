import { describeTargetComparison } from '../targetComparison';

const PRICE = { currentPrice: '412.00', currency: 'USD' };

describe('describeTargetComparison', () => {
  it.each([
    ['active', '450.00', 'USD', 'Under $450', true],
    ['active', '412.00', 'USD', 'At target', true],
    ['active', '411.99', 'USD', 'Over $411.99', false],
    ['active', '450.00', 'CAD', 'Target CA$450', false],
    ['ended', '450.00', 'USD', '$38 under target', true],
    ['ended', '411.90', 'USD', '$0.10 over target', false],
  ])(
    'describes an %s item at $412 with the target %s %s as "%s"',
    (state, targetPrice, targetCurrency, text, isTargetMet) => {
      const item = { ...PRICE, state, targetPrice, targetCurrency };

      expect(describeTargetComparison(item, 'en-US')).toEqual({
        text,
        isTargetMet,
      });
    },
  );

  it('returns null without a target', () => {
    const item = { ...PRICE, targetPrice: null, targetCurrency: null };

    expect(describeTargetComparison(item, 'en-US')).toBeNull();
  });
});
