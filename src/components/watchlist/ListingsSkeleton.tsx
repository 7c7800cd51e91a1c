import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config';
import { ListSkeleton, Skeleton } from '../common';
import { useThumbnailSize } from './useThumbnailSize';

const FILTER_CHIP_WIDTHS = [44, 76, 96, 94];

interface ListingsSkeletonProps {
  hasFilterBar?: boolean;
}

export function ListingsSkeleton({
  hasFilterBar = false,
}: ListingsSkeletonProps) {
  const thumbnailSize = useThumbnailSize();
  return (
    <>
      {hasFilterBar && (
        <View style={styles.filterBar}>
          {FILTER_CHIP_WIDTHS.map(width => (
            <Skeleton
              key={width}
              width={width}
              height={34}
              radius={radii.pill}
            />
          ))}
        </View>
      )}
      <ListSkeleton imageSize={thumbnailSize} />
    </>
  );
}

const styles = StyleSheet.create({
  filterBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: 5,
    paddingBottom: spacing.lg,
  },
});
