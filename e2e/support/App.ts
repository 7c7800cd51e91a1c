import { expect, type Page } from '@playwright/test';
import { SECOND_MS } from '../../src/utils/durations';
import type { DevServer } from './DevServer';
import { API_URL } from './environment';

const SYNC_COOLDOWN_MS = 30 * SECOND_MS;

interface Login {
  email: string;
  password: string;
}

/** The app's screens, operated as a user would. */
export class App {
  constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {}

  getText(text: string | RegExp) {
    // Covered screens stay in the document.
    return this.page.getByText(text).filter({ visible: true });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  getBusyButton() {
    return this.page.locator('button[aria-busy=true]');
  }

  getRow(title: string) {
    return this.page
      .getByTestId('sectioned-list')
      .getByRole('button', { name: title });
  }

  getAlertSwitch(title: string) {
    return this.page.getByRole('switch', { name: `Alerts for ${title}` });
  }

  /** Returns the rows from top to bottom. FlashList recycles cells, so document order differs. */
  getRowTitles() {
    const itemRows = this.page
      .getByRole('button')
      .filter({ has: this.page.getByTestId('listing-image') });
    return itemRows.evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(row => row.innerText.split('\n')[0]),
    );
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async pressDialogButton(name: string) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  /** Returns the page that the button opens in the browser. */
  async pressLinkButton(name: string) {
    const [openedPage] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.pressButton(name),
    ]);
    return openedPage;
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name }).click();
  }

  async openTab(name: 'Watchlist' | 'Alerts' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  async openAlertHistory() {
    await this.openTab('Alerts');
    await this.pressButton('Alert history');
  }

  async openItem({ title }: { title: string }) {
    await this.getRow(title).click();
  }

  async submitLogin(buttonName: 'Sign in' | 'Create account', login: Login) {
    await this.getField('Email').fill(login.email);
    await this.getField('Password').fill(login.password);
    await this.pressButton(buttonName);
  }

  /** Starts at Welcome, and resolves when the app has synced and registered the phone. */
  async signIn(login: Login) {
    await this.pressButton('Sign in');
    await Promise.all([
      this.page.waitForResponse(`${API_URL}/sync`),
      this.page.waitForResponse(`${API_URL}/device`),
      this.submitLogin('Sign in', login),
    ]);
  }

  /** Replaces pull to refresh, which react-native-web lacks. Both call `requestSync('userRefresh')`. */
  async syncWatchlist() {
    await this.server.advanceClock(SYNC_COOLDOWN_MS);
    await this.openTab('Settings');
    const [response] = await Promise.all([
      this.page.waitForResponse(`${API_URL}/sync`),
      this.pressButton(/^Sync now/),
    ]);
    expect(response.status()).toBe(200);
    await this.openTab('Watchlist');
  }

  /** Starts at Item Detail. */
  async submitTargetPrice(text: string) {
    await this.pressButton(/^Target price/);
    await this.getField('Alert me at or under').fill(text);
    await this.pressDialogButton('Save');
  }

  /** Starts at the reminder sheet. */
  async submitReminder(minutesText: string) {
    await this.getField('Time before the end').fill(minutesText);
    await this.pressDialogButton('Add reminder');
  }

  /** Starts at the feedback form. */
  async attachScreenshot(buffer: Buffer) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(/^Add a screenshot/),
    ]);
    await fileChooser.setFiles({
      name: 'screenshot.png',
      mimeType: 'image/png',
      buffer,
    });
  }

  async searchWatchlist(query: string) {
    await this.pressButton('Search');
    await this.page.getByRole('searchbox').fill(query);
  }

  async startSelection(title: string) {
    await this.getRow(title).hover();
    await this.page.mouse.down();
    await expect(this.getHeading('1 selected')).toBeVisible();
    await this.page.mouse.up();
  }
}
