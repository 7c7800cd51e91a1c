import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { findAccessibilityViolations } from './accessibility';
import { test as base } from './fixtures';

// The banner stands in for the phone's own notification, and is no part of a screen.
const HIDE_ALERT_BANNER_CSS = '[data-testid=alert-banner] { display: none }';

export interface ScreenOptions extends PreviewOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** Null saves no screenshots. */
  screenshotDirectory: string | null;
}

interface Fixtures {
  /** Waits for `content`, saves `<stateName>.png` and checks accessibility. */
  captureState: (stateName: string, content: string | Locator) => Promise<void>;
}

async function waitUntilRendered(page: Page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(image => image.complete) &&
      document
        .getAnimations()
        .every(
          ({ playState, effect }) =>
            playState !== 'running' ||
            effect?.getTiming().iterations === Infinity,
        ),
  );
}

export const test = base.extend<
  Omit<ScreenOptions, keyof PreviewOptions> & Fixtures
>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  screenshotDirectory: [null, { option: true }],

  page: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provide(page);
  },

  captureState: ({ app, page, screenshotDirectory }, provide) =>
    provide(async (stateName, content) => {
      const locator =
        typeof content === 'string' ? app.getText(content) : content;
      await locator.first().scrollIntoViewIfNeeded();
      await waitUntilRendered(page);
      if (screenshotDirectory) {
        await page.screenshot({
          path: `${screenshotDirectory}/${stateName}.png`,
          style: HIDE_ALERT_BANNER_CSS,
        });
      }
      expect
        .soft(await findAccessibilityViolations(page), stateName)
        .toEqual([]);
    }),
});
