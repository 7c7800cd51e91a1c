import { getFeedbackMessageError, getScreenshotError } from '../feedback';

describe('getFeedbackMessageError', () => {
  test.each([
    ['10 letters', 'a'.repeat(10)],
    ['2000 emoji', '🏀'.repeat(2000)],
    ['2000 letters and a trailing line break', `${'a'.repeat(2000)}\n`],
  ])('accepts %s', (_description, message) => {
    expect(getFeedbackMessageError(message, 'en-US')).toBeUndefined();
  });

  test.each([
    ['9 letters', 'a'.repeat(9), 'Write at least 10 characters.'],
    ['only whitespace', ' '.repeat(20), 'Write at least 10 characters.'],
    [
      '2001 letters',
      'a'.repeat(2001),
      'Shorten your message to 2,000 characters.',
    ],
  ])('rejects %s', (_description, message, expectedError) => {
    expect(getFeedbackMessageError(message, 'en-US')).toBe(expectedError);
  });
});

describe('getScreenshotError', () => {
  test.each(['image/png', 'image/jpeg'])('accepts 5 MB of %s', type => {
    expect(getScreenshotError({ type, size: 5_242_880 })).toBeUndefined();
  });

  test('rejects another image format', () => {
    expect(getScreenshotError({ type: 'image/gif', size: 1000 })).toBe(
      'Choose a PNG or JPEG image.',
    );
  });

  test('rejects an image over 5 MB', () => {
    expect(getScreenshotError({ type: 'image/png', size: 5_242_881 })).toBe(
      'That image is over 5 MB. Choose a smaller one.',
    );
  });
});
