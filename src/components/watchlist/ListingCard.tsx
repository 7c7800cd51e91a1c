import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import type { WatchItem } from '../../types';
import { Card } from '../common';
import { ListingImage } from './ListingImage';
import { ListingName } from './ListingName';
import { useThumbnailSize } from './useThumbnailSize';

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
  const thumbnailSize = useThumbnailSize();

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <ListingImage
        urls={[item.imageUrl]}
        variant="thumbnail"
        style={[styles.image, thumbnailSize]}
      />
      <View style={styles.content}>
        <View style={hasCornerButton && styles.besideCornerButton}>
          <ListingName item={item} />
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
  image: { borderRadius: radii.control },
  content: { flex: 1, justifyContent: 'space-between', gap: 5 },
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
