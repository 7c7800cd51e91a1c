import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../config';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps) {
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: spacing.cardInset, paddingVertical: spacing.md },
});
