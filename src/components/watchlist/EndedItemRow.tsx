import type { RegionalSettings, WatchItem } from '../../types';
import { formatMoney, formatTime, getEndedTimeMs } from '../../utils';
import { AppPressable, AppText } from '../common';
import { BidCountText } from './BidCountText';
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
  return (
    <AppPressable onPress={() => onPress(item.id)}>
      <ListingCard
        item={item}
        priceLine={
          <>
            <AppText variant="price" tone="accent">
              {formatMoney(item.currentPrice, item.currency, locale)}{' '}
              <AppText variant="caption" tone="muted">
                {item.priceLastSeenAt === null ? 'final' : 'last seen'}
              </AppText>
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatTime(getEndedTimeMs(item), regionalSettings)}
            </AppText>
          </>
        }
      >
        <BidCountText item={item} />
        <TargetBadge item={item} locale={locale} />
      </ListingCard>
    </AppPressable>
  );
}
