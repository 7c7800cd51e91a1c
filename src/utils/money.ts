import { getNumberFormatter } from './formatters';

/** Only the locale's own dollar is a bare "$"; the others keep their prefix, as in "CA$". */
export function formatMoney(
  amount: string,
  currency: string,
  locale: string,
): string {
  return getNumberFormatter(locale, { style: 'currency', currency }).format(
    Number(amount),
  );
}

/** Like `formatMoney`, but omits the decimals of a whole amount. */
export function formatShortMoney(
  amount: string,
  currency: string,
  locale: string,
): string {
  if (!Number.isInteger(Number(amount))) {
    return formatMoney(amount, currency, locale);
  }
  return getNumberFormatter(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(Number(amount));
}

/** Amounts are added and compared in integer cents, which have no rounding error. */
export function convertToCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function convertToAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function addAmounts(firstAmount: string, secondAmount: string): string {
  return convertToAmount(
    convertToCents(firstAmount) + convertToCents(secondAmount),
  );
}
