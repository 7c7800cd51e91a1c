import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../config';

interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum touch target, pressed feedback and a default role. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
