import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  findChromium,
} from './e2e/support/environment';
import { MINUTE_MS, SECOND_MS } from './src/utils/durations';

export default defineConfig({
  testDir: 'e2e',
  // The other files in e2e/screens/ run with playwright.screenshots.config.ts.
  testMatch: ['e2e/*.spec.ts', 'e2e/screens/mainScreens.spec.ts'],
  // Every test advances the server's one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 3 * MINUTE_MS,
  expect: { timeout: 30 * SECOND_MS },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30 * SECOND_MS,
    navigationTimeout: 2 * MINUTE_MS,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'poetry -C server run python -m dev --reset-database',
      env: { DATABASE_URL, DEV_API_PORT: API_PORT, DEV_HOST: 'localhost' },
      url: `${API_URL}/health`,
      timeout: 3 * MINUTE_MS,
    },
    {
      name: 'preview',
      command: `npx metro serve --config dev/preview/metro.config.js --port ${PREVIEW_PORT}`,
      env: { DEV_API_PORT: API_PORT },
      // Requesting the bundle here keeps a cold Metro cache out of the first test's timeout.
      url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
      timeout: 10 * MINUTE_MS,
    },
  ],
});
