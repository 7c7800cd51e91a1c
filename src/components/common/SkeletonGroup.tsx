import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

interface SkeletonGroupProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
}

/** Fills the remaining space, and clips its skeletons instead of scrolling. */
export function SkeletonGroup({ label, children }: SkeletonGroupProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { height: 0, flexGrow: 1, overflow: 'hidden' },
});
