import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../config';
import { Screen, ScreenHeader, Skeleton, SkeletonGroup } from '../common';
import { useHeroHeight } from './useHeroHeight';

interface ItemDetailSkeletonProps {
  onBack: () => void;
}

export function ItemDetailSkeleton({ onBack }: ItemDetailSkeletonProps) {
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  return (
    <Screen
      isScrollable={false}
      hasTopInset={false}
      footer={
        <View style={styles.footer}>
          <Skeleton height={sizes.button} radius={radii.control} />
          <Skeleton height={12} width="80%" />
        </View>
      }
    >
      <View style={[styles.header, { top: insets.top }]}>
        <ScreenHeader onBack={onBack} />
      </View>
      <SkeletonGroup label="Loading this item">
        <Skeleton height={insets.top + heroHeight} radius={0} />
        <View style={styles.content}>
          <Skeleton height={20} width="90%" />
          <Skeleton height={20} width="55%" />
          <Skeleton height={100} radius={radii.card} />
          <Skeleton height={64} radius={radii.control} />
          <Skeleton height={216} radius={radii.card} />
        </View>
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, width: '100%' },
  content: { gap: spacing.md, padding: spacing.gutter },
  footer: { alignItems: 'center', gap: spacing.md },
});
