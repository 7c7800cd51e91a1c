import type {
  Account,
  AlertPrefs,
  LiveActivity,
  LocalScheduleEntry,
  MarketplaceLink,
  ScheduledAlert,
  WatchItem,
} from '../src/types';
import { getTimeFromStart } from './time';

export const TEST_LOGIN = {
  email: 'collector@example.com',
  password: 'correct-password',
};

let lastSequenceNumber = 0;

function generateId(prefix: string): string {
  lastSequenceNumber += 1;
  return `generated-${prefix}-${lastSequenceNumber}`;
}

export function createMarketplaceLink(
  overrides: Partial<MarketplaceLink> = {},
): MarketplaceLink {
  return {
    status: 'active',
    username: 'card_collector',
    lastSyncAt: getTimeFromStart({ minutes: -5 }),
    lastSyncError: null,
    ...overrides,
  };
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: generateId('user'),
    email: TEST_LOGIN.email,
    createdAt: getTimeFromStart({ days: -30 }),
    timezone: 'America/Chicago',
    locale: 'en-US',
    marketplaceLink: createMarketplaceLink(),
    ...overrides,
  };
}

export function createWatchItem(overrides: Partial<WatchItem> = {}): WatchItem {
  return {
    id: generateId('item'),
    listingId: '110000000001',
    variation: '',
    title: '1989 Rookie Card PSA 9',
    imageUrl: null,
    largeImageUrl: null,
    listingUrl:
      'https://www.ebay.com/itm/110000000001?mkevt=1&campid=5338000000',
    currentPrice: '40.00',
    currency: 'USD',
    shippingCost: null,
    bidCount: 3,
    bidStatus: null,
    listingType: 'auction',
    endTime: getTimeFromStart({ minutes: 20 }),
    state: 'active',
    deactivatedAt: null,
    priceLastSeenAt: null,
    alertsEnabled: true,
    pinned: false,
    offsetsMinutes: null,
    targetPrice: null,
    targetCurrency: null,
    targetNotifiedAt: null,
    updatedAt: getTimeFromStart({ minutes: -5 }),
    ...overrides,
  };
}

export function createAlertPrefs(
  overrides: Partial<AlertPrefs> = {},
): AlertPrefs {
  return {
    enabled: true,
    newItemAlertsEnabled: true,
    offsetsMinutes: [180, 15, 2],
    quietStart: null,
    quietEnd: null,
    maxLiveActivities: 1,
    alertGroupingEnabled: true,
    finalAlertLimitEnabled: false,
    ...overrides,
  };
}

export function createAlert(
  overrides: Partial<ScheduledAlert> = {},
): ScheduledAlert {
  return {
    id: generateId('alert'),
    watchItemId: generateId('item'),
    kind: 'countdown',
    offsetMinutes: 15,
    fireAt: getTimeFromStart({ minutes: 5 }),
    status: 'pending',
    title: '15 minutes left · $40.00',
    body: '1989 Rookie Card PSA 9 — $40.00 — 15 minutes left',
    isSilent: false,
    threadId: null,
    sentAt: null,
    ...overrides,
  };
}

export function createLocalAlert(
  overrides: Partial<LocalScheduleEntry> = {},
): LocalScheduleEntry {
  const alert = createAlert(overrides);
  return {
    triggerAt: alert.fireAt,
    endTime: getTimeFromStart({ minutes: 20 }),
    ...alert,
  };
}

export function createLiveActivity(
  overrides: Partial<LiveActivity> = {},
): LiveActivity {
  return {
    watchItemId: generateId('item'),
    title: '1989 Rookie Card PSA 9',
    priceText: '$40.00',
    bidCountText: '3 bids',
    endTime: getTimeFromStart({ minutes: 20 }),
    ...overrides,
  };
}
