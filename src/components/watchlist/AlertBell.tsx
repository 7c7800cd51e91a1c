import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config';
import type { WatchItem } from '../../types';
import { RowPressable } from './RowPressable';

interface AlertBellProps {
  item: WatchItem;
  onPress: () => void;
}

/** Drawn over the top right corner of a row. It is the row's sibling, because buttons cannot nest. */
export function AlertBell({ item, onPress }: AlertBellProps) {
  return (
    <RowPressable
      accessibilityLabel={`Turn alerts ${item.alertsEnabled ? 'off' : 'on'} for ${item.title}`}

      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, item.alertsEnabled && styles.activeCircle]}>
        {item.alertsEnabled ? (
          <Bell size={16} color={colors.accent} fill={colors.accent} />
        ) : (
          <BellOff size={16} color={colors.secondaryText} />
        )}
      </View>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: spacing.xs,
    end: 6,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  activeCircle: { backgroundColor: colors.accentTint },
});
