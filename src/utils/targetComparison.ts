import type { WatchItem } from '../types';
import { convertToAmount, convertToCents, formatShortMoney } from './money';

export interface TargetComparison {
  text: string;
  isTargetMet: boolean;
}

/** "Under $450" for an active item, "$38 under target" for an ended one, null without a target. */
export function describeTargetComparison(
  { state, currentPrice, currency, targetPrice, targetCurrency }: WatchItem,
  locale: string,
): TargetComparison | null {
  if (targetPrice === null || targetCurrency === null) {
    return null;
  }
  const target = formatShortMoney(targetPrice, targetCurrency, locale);
  if (targetCurrency !== currency) {
    return { text: `Target ${target}`, isTargetMet: false };
  }

  const excessCents =
    convertToCents(currentPrice) - convertToCents(targetPrice);
  const isTargetMet = excessCents <= 0;
  if (excessCents === 0) {
    return { text: 'At target', isTargetMet };
  }
  if (state === 'active') {
    return { text: `${isTargetMet ? 'Under' : 'Over'} ${target}`, isTargetMet };
  }
  const difference = formatShortMoney(
    convertToAmount(Math.abs(excessCents)),
    currency,
    locale,
  );
  return {
    text: `${difference} ${isTargetMet ? 'under' : 'over'} target`,
    isTargetMet,
  };
}
