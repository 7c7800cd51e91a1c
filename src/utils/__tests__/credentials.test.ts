import {
  getEmailError,
  getNewPasswordError,
  normalizeEmail,
  normalizeResetCode,
} from '../credentials';

describe('normalizeEmail', () => {
  test.each([
    ['surrounding whitespace', ' buyer@example.com\r\n'],
    ['a non-breaking space', 'buyer@example.com\u00A0'],
    ['capital letters', 'Buyer@Example.COM'],
    ['full-width characters', 'ｂｕｙｅｒ＠example．com'],
    ['direction marks', '\u202Abuyer@example.com\u202C'],
    ['a zero-width space', 'buyer@\u200Bexample.com'],
    ['a mailto scheme', 'mailto:buyer@example.com'],
    ['a display name', 'Card Buyer <buyer@example.com>'],
  ])('extracts the address from text with %s', (_description, text) => {
    expect(normalizeEmail(text)).toBe('buyer@example.com');
  });
});

describe('getEmailError', () => {
  test.each([
    'buyer+cards@example.com',
    "o'neil@example.co.uk",
    'käufer@example.de',
  ])('accepts %s', email => {
    expect(getEmailError(email)).toBeUndefined();
  });

  test('asks for an address when the text is blank', () => {
    expect(getEmailError('  ')).toBe('Enter your email address.');
  });

  test.each([
    'buyer',
    'buyer@',
    'buyer@example',
    'buyer@example,com',
    'buyer@example..com',
    'card buyer@example.com',
    'a@example.com; b@example.com',
  ])('rejects %s', email => {
    expect(getEmailError(email)).toBe(
      'Enter an address like name@example.com.',
    );
  });
});

describe('getNewPasswordError', () => {
  test.each([
    ['7 letters', 'a'.repeat(7), 'Use at least 8 characters.'],
    ['4 emoji', '🔑'.repeat(4), 'Use at least 8 characters.'],
    ['129 letters', 'a'.repeat(129), 'Use at most 128 characters.'],
  ])('rejects %s', (_description, password, expectedError) => {
    expect(getNewPasswordError(password)).toBe(expectedError);
  });

  test.each([
    ['8 letters', 'a'.repeat(8)],
    ['6 letters between spaces', ' abcdef '],
    ['128 emoji', '🔑'.repeat(128)],
  ])('accepts %s', (_description, password) => {
    expect(getNewPasswordError(password)).toBeUndefined();
  });
});

describe('normalizeResetCode', () => {
  test.each([
    '048213',
    ' 048213\n',
    '048 213',
    '048-213',
    '０４８２１３',
    '0482139',
    'Your 6-digit code is 048213. It works for 15 minutes.',
  ])('extracts the code from %j', text => {
    expect(normalizeResetCode(text)).toBe('048213');
  });

  test('keeps the digits of a partial code', () => {
    expect(normalizeResetCode('04a8')).toBe('048');
  });
});
