import { colors, tones } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  function getLinearChannel(offset: number): number {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
}

function getContrast(lightColor: string, darkColor: string): number {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

describe.each(Object.entries(tones))('%s text', (_toneName, tone) => {
  test.each([
    ['its tint', tone.background],
    ['the screen', colors.background],
    ['a card', colors.card],
    ['a raised surface', colors.raised],
  ])('has AA contrast on %s', (_description, background) => {
    expect(getContrast(tone.foreground, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test('a primary button label has AA contrast', () => {
  expect(getContrast(colors.text, colors.accentFill)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test('a field border has AA contrast', () => {
  expect(getContrast(colors.fieldBorder, colors.card)).toBeGreaterThanOrEqual(
    MIN_CONTROL_CONTRAST,
  );
});
