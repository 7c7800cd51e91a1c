import { describeShipping } from '../shipping';

describe('describeShipping', () => {
  it.each([
    ['4.95', '$4.95', '$416.95'],
    ['0.00', 'Free', '$412.00'],
    [null, 'See listing', '$412.00 + shipping'],
  ])(
    'describes a cost of %s as %s, in total %s',
    (shippingCost, shippingText, totalText) => {
      const item = { currentPrice: '412.00', currency: 'USD', shippingCost };

      expect(describeShipping(item, 'en-US')).toEqual({
        shippingText,
        totalText,
      });
    },
  );
});
