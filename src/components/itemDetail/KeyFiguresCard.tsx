import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { useDateFormats } from '../../hooks/common';
import type { WatchItem } from '../../types';
import { describeShipping, formatMoney } from '../../utils';
import { AppText, Card } from '../common';
import { BidStatusPill, TargetBadge } from '../watchlist';
import { CountdownFigure } from './CountdownFigure';
import { KeyFigure } from './KeyFigure';

interface KeyFiguresCardProps {
  item: WatchItem;
  locale: string;
}

function getPriceLabel(item: WatchItem): string {
  if (item.priceLastSeenAt !== null) {
    return 'Last seen price';
  }
  if (item.state !== 'active') {
    return 'Final price';
  }
  if (item.listingType === 'fixed') {
    return 'Price';
  }
  return item.bidCount === 0 ? 'Starting bid' : 'Current bid';
}

export function KeyFiguresCard({ item, locale }: KeyFiguresCardProps) {
  const { formatTimeInSentence } = useDateFormats();
  const isActive = item.state === 'active';

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.figures}>
        <KeyFigure
          label={getPriceLabel(item)}
          value={formatMoney(item.currentPrice, item.currency, locale)}
          tone="accent"
        />
        {isActive && item.endTime !== null && (
          <CountdownFigure endTime={item.endTime} />
        )}
        {!isActive && <KeyFigure label="Status" value="Ended" tone="muted" />}
      </View>
      <View style={styles.priceDetails}>
        {isActive && <BidStatusPill bidStatus={item.bidStatus} />}
        <TargetBadge item={item} locale={locale} />
        <AppText variant="caption" tone="muted">
          {describeShipping(item, locale)}
        </AppText>
      </View>
      {item.priceLastSeenAt !== null && (
        <AppText variant="caption" tone="muted">
          {`eBay hasn’t confirmed this price since ${formatTimeInSentence(Date.parse(item.priceLastSeenAt))}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  // When the figures wrap, the price is the lower one, next to its details.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  priceDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
