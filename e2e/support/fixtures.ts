import { test as base, expect, type APIRequestContext } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { App } from './App';
import { DevServer } from './DevServer';
import { EbayAccount } from './EbayAccount';
import { API_URL } from './environment';
import { Phone } from './Phone';
import { User } from './User';

interface Fixtures {
  api: APIRequestContext;
  server: DevServer;
  ebay: EbayAccount;
  unlinkedUser: User;
  /** Linked to `ebay`, and not signed in on any phone. */
  user: User;
  previewPath: string;
  phone: Phone;
  /** Open at Welcome on `phone`. */
  app: App;
  /** Open at Welcome on another phone. */
  secondApp: App;
}

export const test = base.extend<PreviewOptions & Fixtures>({
  platform: ['ios', { option: true }],
  notifications: ['granted', { option: true }],
  exactAlarms: ['granted', { option: true }],
  textSize: ['default', { option: true }],

  api: async ({ playwright }, provide) => {
    const api = await playwright.request.newContext({
      baseURL: API_URL,
      failOnStatusCode: true,
      // A reused connection could be reset by the server's keep-alive timeout.
      extraHTTPHeaders: { Connection: 'close' },
    });
    await provide(api);
    await api.dispose();
  },

  server: [
    async ({ api }, provide) => {
      const server = new DevServer(api);
      // Gives each test the same time of day, and expires the previous test's rate limits.
      await server.advanceClockToNextEvening();
      await provide(server);
    },
    { auto: true },
  ],

  ebay: async ({ api }, provide) =>
    provide(await EbayAccount.createAccount(api)),

  unlinkedUser: async ({ api }, provide) => provide(await User.signUp(api)),

  user: async ({ api, ebay }, provide) => {
    const user = await User.signUp(api);
    await user.linkAccount(ebay);
    await provide(user);
  },

  previewPath: ({ platform, notifications, exactAlarms, textSize }, provide) =>
    provide(
      `/?${new URLSearchParams({ platform, notifications, exactAlarms, textSize })}`,
    ),

  phone: [
    async ({ page }, provide) => {
      const phone = new Phone(page);
      await provide(phone);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(phone.errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, previewPath, server }, provide) => {
    await page.goto(previewPath);
    await provide(new App(page, server));
  },

  secondApp: async ({ browser, previewPath, server }, provide) => {
    const page = await browser.newPage();
    const phone = new Phone(page);
    await page.goto(previewPath);
    await provide(new App(page, server));
    await page.close();
    expect(phone.errors, 'page errors on the second phone').toEqual([]);
  },
});
