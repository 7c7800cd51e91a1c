import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config';

interface TileRowProps extends PropsWithChildren {
  /** The width that each tile needs at the default text size. */
  minTileWidths: number[];
}

/** Tiles side by side, or stacked when large text leaves no room. */
export function TileRow({ minTileWidths, children }: TileRowProps) {
  const { fontScale } = useWindowDimensions();
  const widthStyles = minTileWidths.map(width => ({
    flexBasis: width * fontScale,
  }));

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (tile, index) =>
          tile && <View style={[styles.cell, widthStyles[index]]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
});
