import type { WatchItem } from '../../types';
import { formatCount } from '../../utils';
import { AppText } from '../common';

interface BidCountTextProps {
  item: WatchItem;
}

export function BidCountText({ item }: BidCountTextProps) {
  return (
    <AppText variant="caption" tone="muted">
      {item.listingType === 'fixed'
        ? 'Buy It Now'
        : formatCount(item.bidCount, 'bid')}
    </AppText>
  );
}
