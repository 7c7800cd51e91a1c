import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config';
import { Skeleton } from '../common';

export function ItemDetailSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading this item"
      style={styles.blocks}
    >
      <Skeleton height={200} radius={radii.card} />
      <Skeleton height={20} width="90%" />
      <Skeleton height={20} width="55%" />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
