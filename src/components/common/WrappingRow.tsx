import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config';

const MIN_TEXT_WIDTH = 96;

interface WrappingRowProps extends PropsWithChildren {
  trailing: ReactNode;
}

/** Lines of text with `trailing` beside them, or under them when large text leaves no room. */
export function WrappingRow({ trailing, children }: WrappingRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
