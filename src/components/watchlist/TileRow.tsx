import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config';

const MIN_TILE_WIDTH = 110;

/** Tiles side by side, or stacked when large text leaves no room. */
export function TileRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        tile =>
          tile && (
            <View
              style={[styles.cell, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
            >
              {tile}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexDirection: 'row' },
});
