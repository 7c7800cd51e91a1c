import type { WatchItem } from '../types';
import { addAmounts, convertToCents, formatMoney } from './money';

export interface ShippingSummary {
  shippingText: string;
  totalText: string;
}

/** An unknown shipping cost is not zero, so it gives no exact total. */
export function describeShipping(
  { currentPrice, shippingCost, currency }: WatchItem,
  locale: string,
): ShippingSummary {
  if (shippingCost === null) {
    return {
      shippingText: 'See listing',
      totalText: `${formatMoney(currentPrice, currency, locale)} + shipping`,
    };
  }
  return {
    shippingText:
      convertToCents(shippingCost) === 0
        ? 'Free'
        : formatMoney(shippingCost, currency, locale),
    totalText: formatMoney(
      addAmounts(currentPrice, shippingCost),
      currency,
      locale,
    ),
  };
}
