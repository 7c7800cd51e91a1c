import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import type { WatchItem } from '../../types';
import { AppPressable } from '../common';

interface AlertBellProps {
  item: WatchItem;
  onPress: () => void;
}

/** Drawn over the top right corner of a row. It is the row's sibling, because buttons cannot nest. */
export function AlertBell({ item, onPress }: AlertBellProps) {
  return (
    <AppPressable
      role="switch"
      aria-label={`Alerts for ${item.title}`}
      aria-checked={item.alertsEnabled}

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
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: spacing.xs,
    end: 6,
    alignItems: 'center',
  },
  circle: {
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  activeCircle: { backgroundColor: colors.accentTint },
});
