import { defineConfig } from '@playwright/test';
import type { ScreenOptions } from './e2e/support/screenFixtures';
import baseConfig from './playwright.config';

function createProject(
  width: number,
  height: number,
  safeAreaInsets: ScreenOptions['safeAreaInsets'],
) {
  const name = `${width}x${height}`;
  return {
    name,
    testMatch: 'e2e/screens/*.spec.ts',
    use: {
      viewport: { width, height },
      safeAreaInsets,
      screenshotDirectory: `screenshots/${name}`,
    },
  };
}

export default defineConfig<ScreenOptions>({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    createProject(320, 568, { top: 20, bottom: 0 }),
    createProject(390, 844, { top: 47, bottom: 34 }),
    createProject(430, 932, { top: 59, bottom: 34 }),
    {
      name: 'large-text',
      testMatch: 'e2e/screens/mainScreens.spec.ts',
      use: {
        textSize: 'large',
        screenshotDirectory: 'screenshots/390x844-large-text',
      },
    },
  ],
});
