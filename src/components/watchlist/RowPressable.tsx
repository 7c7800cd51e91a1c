import type { PropsWithChildren } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { opacities } from '../../config';

interface RowPressableProps extends PropsWithChildren, AccessibilityProps {
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A Pressable that a swipe cancels. It is a native view that does not translate `aria-*` props,
 * so its label is `accessibilityLabel` and its state is given in both forms.
 */
export function RowPressable({
  isChecked,
  style,
  ...pressableProps
}: RowPressableProps) {
  return (
    <Pressable
      aria-checked={isChecked}
      accessibilityState={{ checked: isChecked }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
