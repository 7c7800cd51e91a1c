export { getAlertTimeMs } from './alertTime';
export { countCharacters } from './characters';
export { coalesceCalls, createMutex } from './concurrency';
export { formatCount, formatNumber } from './count';
export {
  formatCountdown,
  formatSpokenCountdown,
  getUrgencyTone,
} from './countdown';
export {
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  getEmailError,
  getNewPasswordError,
  getResetCodeError,
  normalizeEmail,
  normalizeResetCode,
} from './credentials';
export {
  formatDay,
  formatDayAndTime,
  formatTime,
  formatTimeInSentence,
  formatTimeOfDay,
} from './dates';
export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
export { getEndedTimeMs } from './endedItems';
export {
  MAX_FEEDBACK_LENGTH,
  countFeedbackCharacters,
  getFeedbackMessageError,
  getScreenshotError,
} from './feedback';
export { getDateFormatter, getNumberFormatter } from './formatters';
export { groupIntoSections, type ListSection } from './listSections';
export {
  addAmounts,
  convertToAmount,
  convertToCents,
  formatMoney,
  formatShortMoney,
} from './money';
export {
  MAX_OFFSET_COUNT,
  formatOffset,
  formatShortOffset,
  parseOffset,
  sortOffsets,
  toggleOffset,
  type OffsetResult,
  type OffsetUnit,
} from './offsets';
export { searchItems } from './search';
export { describeShipping } from './shipping';
export {
  describeTargetComparison,
  type TargetComparison,
} from './targetComparison';
export {
  formatTargetInput,
  parseTargetPrice,
  type TargetPriceResult,
} from './targetPrice';
export {
  getDecimalSeparator,
  normalizeNumberText,
  parseTypedNumber,
  type TypedNumber,
} from './typedNumber';
export {
  buildWatchlistSections,
  countItemsEndingSoon,
  type WatchlistCriteria,
  type WatchlistFilter,
} from './watchlistSections';
