import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config';
import { Card } from './Card';

/** A card with a divider between each two of its children. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <Card>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
