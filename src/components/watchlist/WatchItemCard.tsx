import Pin from 'lucide-react-native/icons/pin';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { colors } from '../../config';
import type { WatchItem } from '../../types';
import { formatCount, formatMoney } from '../../utils';
import { AppText, InlineIcon, StatusPill } from '../common';
import { BidStatusPill } from './BidStatusPill';
import { CountdownPill } from './CountdownPill';
import { ListingCard } from './ListingCard';
import { TargetBadge } from './TargetBadge';

interface WatchItemCardProps {
  item: WatchItem;
  locale: string;
  isSelected: boolean;
}

export function WatchItemCard({
  item,
  locale,
  isSelected,
}: WatchItemCardProps) {
  return (
    <ListingCard
      item={item}
      hasCornerButton
      isSelected={isSelected}
      priceLine={
        <>
          <AppText
            variant="price"
            tone="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(item.currentPrice, item.currency, locale)}
          </AppText>
          {item.endTime === null ? (
            <StatusPill
              size="medium"
              tone="muted"
              icon={Tag}
              label="Fixed price"
            />
          ) : (
            <CountdownPill endTime={item.endTime} />
          )}
        </>
      }
    >
      {item.pinned && (
        <View collapsable={false} role="img" aria-label="Pinned">
          <InlineIcon
            icon={Pin}
            size={12}
            color={colors.secondaryText}
            fill={colors.secondaryText}
          />
        </View>
      )}
      {item.listingType !== 'fixed' && (
        <AppText variant="caption" tone="muted">
          {formatCount(item.bidCount, 'bid', locale)}
        </AppText>
      )}
      <BidStatusPill bidStatus={item.bidStatus} />
      <TargetBadge item={item} locale={locale} />
    </ListingCard>
  );
}
