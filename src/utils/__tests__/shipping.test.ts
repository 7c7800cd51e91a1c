import { describeShipping } from '../shipping';

describe('describeShipping', () => {
  it.each([
    ['4.95', '$4.95 shipping · $416.95 total'],
    ['0.00', 'Free shipping'],
    [null, 'Shipping cost shown on eBay'],
  ])('describes a cost of %s as "%s"', (shippingCost, expected) => {
    const item = { currentPrice: '412.00', currency: 'USD', shippingCost };

    expect(describeShipping(item, 'en-US')).toBe(expected);
  });
});
