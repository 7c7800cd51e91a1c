import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 7;

interface ListSkeletonProps {
  /** Read by screen readers. */
  label: string;
  imageSize?: number;
}

export function ListSkeleton({ label, imageSize = 84 }: ListSkeletonProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      <Skeleton width={140} height={14} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={imageSize} height={imageSize} radius={radii.field} />
          <View style={styles.lines}>
            <Skeleton width="90%" height={14} />
            <Skeleton width="65%" height={14} />
            <Skeleton width="35%" height={18} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Fills the remaining space, and does not scroll.
  list: {
    height: 0,
    flexGrow: 1,
    overflow: 'hidden',
    gap: 10,
    paddingTop: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, justifyContent: 'center', gap: 10 },
});
