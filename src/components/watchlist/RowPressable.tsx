import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';
import { opacities } from '../../config';

interface RowPressableProps extends PressableProps {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * A button that a swipe cancels. It is a native view that does not translate `aria-*` props,
 * so its label is `accessibilityLabel` and its state is given in both forms.
 */
export function RowPressable({
  isSelected,
  style,
  ...pressableProps
}: RowPressableProps) {
  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
