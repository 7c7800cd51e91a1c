import type { APIRequestContext } from '@playwright/test';
import { MINUTE_MS } from '../../src/utils/durations';

export interface Listing {
  listingId: string;
  title: string;
  endTime: string;
}

/** The default is an auction at $40.00 that ends in 24 hours. */
export interface ListingOptions {
  title?: string;
  listingType?: 'auction' | 'auction_with_buy_now' | 'fixed';
  price?: string;
  currency?: string;
  endsInSeconds?: number;
  endTime?: string;
  bidCount?: number;
  shippingCost?: string;
  variation?: Record<string, string>;
}

export function getTimeBeforeEndMs(listing: Listing, minutes: number): number {
  return Date.parse(listing.endTime) - minutes * MINUTE_MS;
}

/** An account on the fake eBay. */
export class EbayAccount {
  constructor(
    private readonly api: APIRequestContext,
    readonly username: string,
  ) {}

  static async createAccount(api: APIRequestContext) {
    const response = await api.post('/dev/ebay/controls/create_account', {
      data: {},
    });
    return new EbayAccount(api, (await response.json()).username);
  }

  watchItem(options: ListingOptions = {}): Promise<Listing> {
    return this.runControl('watch_item', {
      username: this.username,
      ...options,
    });
  }

  watchItems(optionsList: ListingOptions[]) {
    return Promise.all(optionsList.map(options => this.watchItem(options)));
  }

  async placeOwnBid({ listingId }: Listing, price: string) {
    await this.runControl('place_bid', {
      listingId,
      price,
      username: this.username,
    });
  }

  async placeCompetingBid({ listingId }: Listing, price: string) {
    await this.runControl('place_bid', { listingId, price });
  }

  async endListing({ listingId }: Listing) {
    await this.runControl('end_listing', { listingId });
  }

  async revokeAccess() {
    await this.runControl('revoke_token', { username: this.username });
  }

  async failWatchlistCalls() {
    await this.runControl('set_error_response', {
      username: this.username,
      error: 'http_503',
    });
  }

  private async runControl(name: string, data: object) {
    const response = await this.api.post(`/dev/ebay/controls/${name}`, {
      data,
    });
    return response.json();
  }
}
