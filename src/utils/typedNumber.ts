import { removeInvisibleCharacters } from './characters';
import { getNumberFormatter } from './formatters';

const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** One group separator throughout. Inner groups may have two digits, as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_NUMBER = /^(.*)([.,])(\d*)$/;

export interface TypedNumber {
  value: number;
  decimalCount: number;
}

export function getDecimalSeparator(locale: string): string {
  return getNumberFormatter(locale, {}).format(1.5).includes(',') ? ',' : '.';
}

/** Maps the digits, spaces and punctuation of other keypads and of pasted text to ASCII. */
export function normalizeNumberText(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC'))
    .replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(DASHES, '-')
    .trim();
}

function removeGroupSeparators(integerText: string): string {
  return integerText.replace(/\D/g, '');
}

/**
 * Parses normalized, unsigned `text` with either decimal separator; null when it is no number.
 * `locale` decides only the ambiguous form, a single separator before three digits ("1.226").
 */
export function parseTypedNumber(
  text: string,
  locale: string,
): TypedNumber | null {
  const isGroupedInteger =
    GROUPED_INTEGER.test(text) && !text.includes(getDecimalSeparator(locale));
  if (isGroupedInteger || /^\d+$/.test(text)) {
    return { value: Number(removeGroupSeparators(text)), decimalCount: 0 };
  }

  const [, integerText = '', separator, decimals = ''] =
    DECIMAL_NUMBER.exec(text) ?? [];
  if (!separator || text === separator || integerText.includes(separator)) {
    return null;
  }
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) {
    return null;
  }
  return {
    value: Number(`${removeGroupSeparators(integerText)}.${decimals}`),
    decimalCount: decimals.length,
  };
}
