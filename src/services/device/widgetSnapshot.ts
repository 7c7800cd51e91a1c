import type { WatchItem } from '../../types';
import { formatMoney, SECOND_MS } from '../../utils';
import type { WidgetSnapshot } from '../adapters';
import { hasEnded } from '../alerts';
import { buildItemLink } from '../links';
import type { ServerClock } from '../runtime';

// More than the largest widget shows, so that its rows refill as auctions end.
const MAX_AUCTION_COUNT = 30;

interface SnapshotSource {
  /** Soonest end first. */
  items: WatchItem[];
  lastSyncAt: string | null;
  locale: string;
}

function isAuction(item: WatchItem): item is WatchItem & { endTime: string } {
  return item.endTime !== null;
}

export function convertToDeviceSeconds(
  serverTime: string,
  clock: ServerClock,
): number {
  return Math.round(clock.convertToDeviceTimeMs(serverTime) / SECOND_MS);
}

export function buildWidgetSnapshot(
  { items, lastSyncAt, locale }: SnapshotSource,
  clock: ServerClock,
): WidgetSnapshot {
  const currentTimeMs = clock.getCurrentTimeMs();
  const auctions = items
    .filter(isAuction)
    .filter(item => !hasEnded(item, currentTimeMs))
    .slice(0, MAX_AUCTION_COUNT)
    .map(item => ({
      watchItemId: item.id,
      title: item.title,
      priceText: formatMoney(item.currentPrice, item.currency, locale),
      endTimeEpochSeconds: convertToDeviceSeconds(item.endTime, clock),
      deepLinkUrl: buildItemLink(item.id),
    }));

  return {
    formatVersion: 1,
    syncTimeEpochSeconds:
      lastSyncAt === null ? null : convertToDeviceSeconds(lastSyncAt, clock),
    auctions,
  };
}
