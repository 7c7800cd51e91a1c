import type { ListingOptions } from '../support/EbayAccount';

export const CHROME_ROOKIE = {
  title: '2018 Chrome Refractor Rookie #150 Gem Mint 10',
  price: '412.00',
  bidCount: 31,
  shippingCost: '5.99',
  endsInSeconds: 290,
} satisfies ListingOptions;

export const BASKETBALL_STICKER = {
  title: '1986 Basketball Sticker #8 Rookie, Near Mint 8',
  price: '1925.00',
  bidCount: 54,
  shippingCost: '0',
  endsInSeconds: 1140,
} satisfies ListingOptions;

export const PRIZM_AUTOGRAPH = {
  title: '2020 Green Prizm Quarterback Auto /99 Mint 9',
  price: '86.50',
  bidCount: 8,
  endsInSeconds: 8100,
} satisfies ListingOptions;

export const FINEST_ROOKIE = {
  title: '1996 Finest Rookie #74 with Coating, Mint 9',
  listingType: 'auction_with_buy_now',
  price: '240.00',
  currency: 'GBP',
  endsInSeconds: 275_000,
} satisfies ListingOptions;

export const FIXED_PRICE_PARALLEL = {
  title: '2023 Chrome Singles, Choose Your Parallel, Mint 9',
  listingType: 'fixed',
  price: '24.99',
  shippingCost: '1.25',
  variation: { Parallel: 'Pink Refractor' },
} satisfies ListingOptions;

export const UNBROKEN_TITLE = {
  title: '1952BaseballRookieOutfielder311GemMint10'.repeat(2),
  price: '999999.99',
  bidCount: 1204,
  shippingCost: '1250.00',
  endsInSeconds: 3500,
} satisfies ListingOptions;

export const RIGHT_TO_LEFT_TITLE = {
  title: 'بطاقة كرة قدم نادرة 1998 موقعة بحالة ممتازة PSA 10',
  price: '48500',
  currency: 'JPY',
  endsInSeconds: 7200,
} satisfies ListingOptions;

export const MARKUP_TITLE = {
  title: '<b>Rare</b> Bat & Ball &amp; "Glove" 🔥 <img src=x>',
  price: '3150.00',
  currency: 'CAD',
} satisfies ListingOptions;
