import { expect, type Page } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './environment';

// Chromium logs these for each 4xx or 5xx response, and for each request while offline.
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket connection)/;

/** The device around the app: its network, clock, notifications and widgets. */
export class Phone {
  /** Uncaught exceptions, crash reports and React's errors. Any entry fails the test. */
  errors: string[] = [];

  constructor(private readonly page: Page) {
    page.on('pageerror', error =>
      this.errors.push(error.stack ?? error.message),
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !NETWORK_LOG_MESSAGE.test(message.text())
      ) {
        this.errors.push(message.text());
      }
    });
  }

  async enableAirplaneMode() {
    // An installed app starts without a network, so the preview's own files stay available.
    await this.page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium treats a page served that way as remote, which needs a permission to call localhost.
    await this.page
      .context()
      .grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
    await this.page.context().setOffline(true);
  }

  async disableAirplaneMode() {
    await this.page.context().setOffline(false);
  }

  async setClock(timeMs: number) {
    await this.page.clock.setSystemTime(timeMs);
  }

  /** Leaves the API requests that match `pathGlob` pending until the returned function is called. */
  async suspendRequests(pathGlob: string) {
    let resumeRequests = () => {};
    const resumption = new Promise<void>(resolve => {
      resumeRequests = resolve;
    });
    await this.page.route(API_URL + pathGlob, async route => {
      await resumption;
      await route.fallback();
    });
    return resumeRequests;
  }

  async failRequests(pathGlob: string, status = 500) {
    await this.page.route(API_URL + pathGlob, route =>
      route.fulfill({ status }),
    );
  }

  /** Restarts the app with a session token that cannot be read. */
  async restartWithUnreadableKeychain() {
    await this.page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key === 'sessionToken') {
          throw new Error('Keychain unavailable');
        }
        return getItem.call(this, key);
      };
    });
    await this.page.reload();
  }

  /** Returns one entry for each time that an alert reached the user, oldest first. */
  getPresentedAlerts() {
    return this.page.evaluate(
      () => window.standIns.pushGateway.presentedAlerts,
    );
  }

  async getPresentedAlertTitles() {
    return (await this.getPresentedAlerts()).map(alert => alert.title);
  }

  async waitForAlerts(minCount: number) {
    await expect
      .poll(async () => (await this.getPresentedAlerts()).length, {
        intervals: [100],
      })
      .toBeGreaterThanOrEqual(minCount);
  }

  getScheduledAlerts() {
    return this.page.evaluate(
      () => window.standIns.pushGateway.scheduledAlerts,
    );
  }

  getWidgetAuctions() {
    return this.page.evaluate(
      () => window.standIns.widgetStore.snapshot?.auctions ?? [],
    );
  }

  /** Resolves when the app has refreshed its data, displayed each due alert and saved its state. */
  async runBackgroundTask() {
    await this.page.evaluate(() =>
      window.standIns.backgroundScheduler.runTask(),
    );
  }

  async openDeepLink(deepLinkUrl: string) {
    await this.page.evaluate(
      url => window.standIns.linkHandler.openDeepLink(url),
      deepLinkUrl,
    );
  }
}
