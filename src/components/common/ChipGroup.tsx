import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';

interface ChipGroupProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
