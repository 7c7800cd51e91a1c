import { Dimensions } from 'react-native';
import { textStyles } from '../../src/config';

const FONT_SCALE = 2;
// On a phone, AppText sets this limit through `maxFontSizeMultiplier`.
const MAX_FONT_SIZE = 42;
// The tab bar turns font scaling off.
const UNSCALED_TAB_LABEL_CSS = `[role=tab] [dir] { zoom: ${1 / FONT_SCALE} }`;

function setFontScale(): void {
  Dimensions.get('window').fontScale = FONT_SCALE;
}

/**
 * Approximates a phone's 200% text size, which react-native-web lacks. It does not scale typed
 * text, and ignores a Text's own `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function enableLargeText(): void {
  for (const style of Object.values(textStyles)) {
    const scale = Math.min(FONT_SCALE, MAX_FONT_SIZE / style.fontSize);
    Object.assign(style, {
      fontSize: style.fontSize * scale,
      lineHeight: style.lineHeight * scale,
    });
  }
  document.styleSheets[0]?.insertRule(UNSCALED_TAB_LABEL_CSS);
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
