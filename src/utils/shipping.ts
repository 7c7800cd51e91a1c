import type { WatchItem } from '../types';
import { addAmounts, convertToCents, formatMoney } from './money';

/** An unknown shipping cost is not zero, so it gives no total. */
export function describeShipping(
  { currentPrice, shippingCost, currency }: WatchItem,
  locale: string,
): string {
  if (shippingCost === null) {
    return 'Shipping cost shown on eBay';
  }
  if (convertToCents(shippingCost) === 0) {
    return 'Free shipping';
  }
  const shipping = formatMoney(shippingCost, currency, locale);
  const total = formatMoney(
    addAmounts(currentPrice, shippingCost),
    currency,
    locale,
  );
  return `${shipping} shipping · ${total} total`;
}
