import { countCharacters, removeInvisibleCharacters } from './characters';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;
const BRACKETED_ADDRESS = /<([^<>]+)>/;
const RESET_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/** Extracts the address from typed or pasted text, such as `Name <address>` or a `mailto:` link. */
export function normalizeEmail(text: string): string {
  const visibleText = removeInvisibleCharacters(text.normalize('NFKC'));
  const address = BRACKETED_ADDRESS.exec(visibleText)?.[1] ?? visibleText;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

/** Extracts the code's digits from partial input, or from a pasted sentence that contains the code. */
export function normalizeResetCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText =
    RESET_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH);
}

export function getEmailError(text: string): string | undefined {
  const email = normalizeEmail(text);
  if (email === '') {
    return 'Enter your email address.';
  }
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return 'Enter an address like name@example.com.';
  }
  return undefined;
}

export function getNewPasswordError(password: string): string | undefined {
  const characterCount = countCharacters(password);
  if (characterCount < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  if (characterCount > MAX_PASSWORD_LENGTH) {
    return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  }
  return undefined;
}

export function getResetCodeError(code: string): string | undefined {
  return code.length < RESET_CODE_LENGTH
    ? `Enter all ${RESET_CODE_LENGTH} digits.`
    : undefined;
}
