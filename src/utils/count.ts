import { getNumberFormatter } from './formatters';

export function formatNumber(value: number, locale: string): string {
  return getNumberFormatter(locale, {}).format(value);
}

/** Pass `locale` to group the digits of a count that can reach 1,000. */
export function formatCount(
  count: number,
  singularNoun: string,
  locale?: string,
): string {
  const countText = locale === undefined ? count : formatNumber(count, locale);
  return `${countText} ${singularNoun}${count === 1 ? '' : 's'}`;
}
