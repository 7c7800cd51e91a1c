import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config';

const MIN_TEXT_WIDTH = 96;

interface WrappingRowProps extends PropsWithChildren {
  trailing: ReactNode;
  /** Moves `trailing` under the text before the text has to shrink. */
  prefersFullTextWidth?: boolean;
}

/** Lines of text with `trailing` beside them, or under them when large text leaves no room. */
export function WrappingRow({
  trailing,
  prefersFullTextWidth = false,
  children,
}: WrappingRowProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = prefersFullTextWidth ? 'auto' : MIN_TEXT_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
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
