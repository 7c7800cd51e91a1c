import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** Drawn over the top left corner of a row. */
export function SelectionMark({ isSelected }: SelectionMarkProps) {
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && (
        <Check size={14} strokeWidth={3.5} color={colors.background} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
