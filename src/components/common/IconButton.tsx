import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../config';
import { AppPressable } from './AppPressable';
import type { IconComponent } from './types';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  style,
}: IconButtonProps) {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={style}>
      <View style={styles.circle}>
        <Icon size={20} color={colors.text} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
});
