import type { RegionalSettings, WatchItem } from '../../types';
import {
  formatCount,
  formatMoney,
  formatTime,
  getEndedTimeMs,
} from '../../utils';
import { AppPressable, AppText } from '../common';
import { ListingCard } from './ListingCard';
import { TargetBadge } from './TargetBadge';

interface EndedItemRowProps {
  item: WatchItem;
  regionalSettings: RegionalSettings;
  onPress: (itemId: string) => void;
}

export function EndedItemRow({
  item,
  regionalSettings,
  onPress,
}: EndedItemRowProps) {
  const { locale } = regionalSettings;
  const bidsText =
    item.listingType === 'fixed'
      ? 'Fixed price'
      : formatCount(item.bidCount, 'bid', locale);
  const endTimeText = formatTime(getEndedTimeMs(item), regionalSettings);
  return (
    <AppPressable onPress={() => onPress(item.id)}>
      <ListingCard
        item={item}
        priceLine={
          <AppText variant="price" tone="accent">
            {formatMoney(item.currentPrice, item.currency, locale)}{' '}
            <AppText variant="caption" tone="muted">
              {item.priceLastSeenAt === null ? 'final' : 'last seen'}
            </AppText>
          </AppText>
        }
      >
        <AppText
          variant="caption"
          tone="muted"
        >{`${bidsText} · Ended\u00a0${endTimeText}`}</AppText>
        <TargetBadge item={item} locale={locale} />
      </ListingCard>
    </AppPressable>
  );
}
