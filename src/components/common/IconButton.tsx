import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities, radii } from '../../config';
import { AppPressable } from './AppPressable';
import type { IconComponent } from './types';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.circle, isDisabled && styles.disabled]}>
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
  disabled: { opacity: opacities.disabled },
});
