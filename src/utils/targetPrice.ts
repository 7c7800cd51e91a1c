import { getNumberFormatter } from './formatters';
import {
  getDecimalSeparator,
  normalizeNumberText,
  parseTypedNumber,
} from './typedNumber';

const TARGET_PRICE_LIMIT = 1_000_000;
const MAX_DECIMAL_COUNT = 2;

const CURRENCY_MARKER =
  'usd|cad|aud|eur|gbp|chf|jpy|pln|zł|(?:us|ca?|au?|jp)? ?[$€£¥円](?: ?(?:us|ca|au|gb))?';
const SURROUNDING_CURRENCY_MARKERS = new RegExp(
  `^(?:${CURRENCY_MARKER}) *| *(?:${CURRENCY_MARKER})$`,
  'gi',
);
/** "12,-" is a whole amount in German and Dutch. */
const WHOLE_AMOUNT_SUFFIX = /[.,]-$/;
const NEGATIVE_AMOUNT = /^-.*\d|\d-$|^\(.*\d.*\)$/;

/** `targetPrice` is the API's decimal string, or null to clear the target. */
export type TargetPriceResult =
  | { isValid: true; targetPrice: string | null }
  | { isValid: false; errorMessage: string };

function rejectTargetPrice(errorMessage: string): TargetPriceResult {
  return { isValid: false, errorMessage };
}

/** The text that the target field shows for a stored amount. */
export function formatTargetInput(amount: string, locale: string): string {
  return amount.replace('.', getDecimalSeparator(locale));
}

export function parseTargetPrice(
  text: string,
  locale: string,
): TargetPriceResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { isValid: true, targetPrice: null };
  }

  const amountText = normalizedText
    .replace(SURROUNDING_CURRENCY_MARKERS, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '');
  const amount = parseTypedNumber(amountText, locale);
  if (NEGATIVE_AMOUNT.test(amountText) || amount?.value === 0) {
    return rejectTargetPrice('Enter a price greater than 0.');
  }
  if (amount === null) {
    const example = formatTargetInput('12.50', locale);
    return rejectTargetPrice(`Enter a number, such as ${example}.`);
  }
  if (amount.decimalCount > MAX_DECIMAL_COUNT) {
    return rejectTargetPrice(`Use at most ${MAX_DECIMAL_COUNT} decimals.`);
  }
  if (amount.value >= TARGET_PRICE_LIMIT) {
    const limit = getNumberFormatter(locale, {}).format(TARGET_PRICE_LIMIT);
    return rejectTargetPrice(`Enter a price below ${limit}.`);
  }
  return {
    isValid: true,
    targetPrice: amount.value.toFixed(MAX_DECIMAL_COUNT),
  };
}
