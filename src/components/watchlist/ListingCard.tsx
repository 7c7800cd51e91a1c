import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import type { WatchItem } from '../../types';
import { AppText, Card } from '../common';
import { ListingImage } from './ListingImage';

const COMPACT_WINDOW_WIDTH = 360;

interface ListingCardProps extends PropsWithChildren {
  item: WatchItem;
  /** The price, and what stands opposite it. `children` are the details under this line. */
  priceLine: ReactNode;
  /** Keeps the title clear of a button that is drawn over the top right corner. */
  hasCornerButton?: boolean;
  isSelected?: boolean;
}

export function ListingCard({
  item,
  priceLine,
  hasCornerButton = false,
  isSelected = false,
  children,
}: ListingCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WINDOW_WIDTH;
  const titleLineCount = Math.max(2, Math.round(2 * fontScale));

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <ListingImage
        urls={[item.imageUrl]}
        variant="thumbnail"
        style={[styles.image, isCompact && styles.compactImage]}
      />
      <View style={styles.content}>
        <View style={hasCornerButton && styles.besideCornerButton}>
          <AppText variant="rowTitle" numberOfLines={titleLineCount}>
            {item.title}
          </AppText>
          {item.variation !== '' && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {item.variation}
            </AppText>
          )}
        </View>
        <View style={[styles.line, styles.priceLine]}>{priceLine}</View>
        <View style={styles.line}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  selected: { borderColor: colors.accent },
  image: {
    width: 84,
    height: 90,
    borderRadius: radii.control,
  },
  compactImage: { width: 60 },
  content: { flex: 1, justifyContent: 'space-between', gap: 3 },
  besideCornerButton: {
    minHeight: 36,
    paddingEnd: 36,
    justifyContent: 'center',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
  priceLine: { justifyContent: 'space-between' },
});
