import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config';
import { Card, RowGroup, Skeleton } from '../common';

export function AlertPrefsSkeleton() {
  const sectionLabel = <Skeleton width={140} height={14} />;
  const chip = <Skeleton width={76} height={34} radius={radii.pill} />;
  const switchRow = (
    <View style={styles.row}>
      <Skeleton width={32} height={32} />
      <View style={styles.title}>
        <Skeleton width="70%" height={14} />
      </View>
      <Skeleton width={50} height={30} radius={radii.pill} />
    </View>
  );

  return (
    <View style={styles.sections}>
      <Skeleton height={64} radius={radii.card} />
      <RowGroup>
        {switchRow}
        {switchRow}
      </RowGroup>
      {sectionLabel}
      <Card style={styles.row}>
        {chip}
        {chip}
        {chip}
      </Card>
      {sectionLabel}
      <Card>{switchRow}</Card>
      {sectionLabel}
      <Card>{switchRow}</Card>
      {sectionLabel}
      <RowGroup>
        {switchRow}
        {switchRow}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardInset,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
