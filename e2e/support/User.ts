import { randomBytes } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import type { ApiSchemas, ScheduledAlert, WatchItem } from '../../src/types';
import type { EbayAccount, Listing } from './EbayAccount';
import { PREVIEW_URL } from './environment';

const PASSWORD = 'end-to-end-password';

/** An account of the app, for set-up and for assertions on what the server stores. */
export class User {
  readonly password = PASSWORD;

  constructor(
    private readonly api: APIRequestContext,
    readonly email: string,
    private readonly token: string,
  ) {}

  static async signUp(api: APIRequestContext) {
    const email = `buyer-${randomBytes(3).toString('hex')}@example.com`;
    const response = await api.post('/auth/signup', {
      data: { email, password: PASSWORD },
    });
    return new User(api, email, (await response.json()).token);
  }

  async linkAccount({ username }: EbayAccount) {
    const { authorizationUrl, state } = await this.sendRequest(
      'POST',
      '/marketplace/authorization',
    );
    const consentResponse = await this.api.post(
      `${authorizationUrl}&preview_origin=${PREVIEW_URL}`,
      { form: { username } },
    );
    const code = new URL(consentResponse.url()).searchParams.get('code');
    await this.sendRequest('POST', '/marketplace/link', { code, state });
  }

  async getItems(): Promise<WatchItem[]> {
    return (await this.sendRequest('GET', '/watchlist')).items;
  }

  async getItem({ listingId }: Listing): Promise<WatchItem> {
    const items = await this.getItems();
    const item = items.find(candidate => candidate.listingId === listingId);
    if (!item) {
      throw new Error(`No active item has listingId ${listingId}`);
    }
    return item;
  }

  async editItem(listing: Listing, changes: ApiSchemas['ItemUpdateRequest']) {
    const { id } = await this.getItem(listing);
    await this.sendRequest('PATCH', `/items/${id}`, changes);
  }

  async editPrefs(changes: ApiSchemas['AlertPrefsUpdateRequest']) {
    await this.sendRequest('PUT', '/prefs', changes);
  }

  /** Includes pending alerts, so a duplicate is visible before its dispatch. */
  async getAlerts(kind: ScheduledAlert['kind']): Promise<ScheduledAlert[]> {
    const { alerts } = await this.sendRequest(
      'GET',
      '/alerts?status=pending&status=sent&status=failed',
    );
    return alerts.filter((alert: ScheduledAlert) => alert.kind === kind);
  }

  private async sendRequest(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.api.fetch(path, { method, headers, data });
    return response.json();
  }
}
