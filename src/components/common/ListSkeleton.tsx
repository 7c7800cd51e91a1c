import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 7;

interface ListSkeletonProps {
  imageSize: { width: number; height: number };
}

export function ListSkeleton({ imageSize }: ListSkeletonProps) {
  return (
    <View style={styles.list}>
      <Skeleton width={140} height={14} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton {...imageSize} radius={radii.field} />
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
  list: { gap: 10, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, justifyContent: 'center', gap: 10 },
});
