import Gavel from 'lucide-react-native/icons/gavel';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config';
import { useSizeClass } from '../../hooks/common';
import type { WatchItem } from '../../types';
import { StatusPill } from '../common';
import { ListingImage } from '../watchlist';

interface ItemHeroProps {
  item: WatchItem;
  /** Excludes the status bar, under which the backdrop extends. */
  height: number;
}

export function ItemHero({ item, height }: ItemHeroProps) {
  const insets = useSafeAreaInsets();
  const { isLargeText } = useSizeClass();
  const imageStyle = {
    height: insets.top + height,
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: spacing.md,
  };

  return (
    <View>
      <ListingImage
        urls={[item.largeImageUrl, item.imageUrl]}
        variant="hero"
        style={imageStyle}
      />
      <View
        style={[
          styles.listingType,
          isLargeText ? styles.underImage : styles.overImage,
        ]}
      >
        {item.listingType === 'fixed' ? (
          <StatusPill icon={Tag} label="Fixed price" />
        ) : (
          <StatusPill icon={Gavel} label="Auction" />
        )}
        {item.listingType === 'auction_with_buy_now' && (
          <StatusPill icon={Tag} label="Buy It Now" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  listingType: {
    paddingHorizontal: spacing.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  overImage: { position: 'absolute', width: '100%', bottom: spacing.md },
  underImage: { marginTop: spacing.md, marginBottom: -spacing.sm },
});
