import { countCharacters } from './characters';
import { formatCount } from './count';

export const MAX_FEEDBACK_LENGTH = 2000;

const MIN_FEEDBACK_LENGTH = 10;
const MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024;
const SCREENSHOT_MIME_TYPES = ['image/png', 'image/jpeg'];

export function countFeedbackCharacters(message: string): number {
  return countCharacters(message.trim());
}

export function getFeedbackMessageError(
  message: string,
  locale: string,
): string | undefined {
  const characterCount = countFeedbackCharacters(message);
  if (characterCount < MIN_FEEDBACK_LENGTH) {
    return `Write at least ${MIN_FEEDBACK_LENGTH} characters.`;
  }
  if (characterCount > MAX_FEEDBACK_LENGTH) {
    return `Shorten your message to ${formatCount(MAX_FEEDBACK_LENGTH, 'character', locale)}.`;
  }
  return undefined;
}

export function getScreenshotError(image: {
  type: string;
  size: number;
}): string | undefined {
  if (!SCREENSHOT_MIME_TYPES.includes(image.type)) {
    return 'Choose a PNG or JPEG image.';
  }
  if (image.size > MAX_SCREENSHOT_BYTES) {
    return 'That image is over 5 MB. Choose a smaller one.';
  }
  return undefined;
}
