import { StyleSheet } from 'react-native';
import { opacities } from '../../config';
import { AppPressable } from './AppPressable';
import { IconRow, type IconRowProps } from './IconRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  IconRowProps,
  'icon' | 'title' | 'subtitle'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: one touch target, and one stop for a screen reader. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps) {
  return (
    <AppPressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={isDisabled && styles.disabled}
    >
      <IconRow {...rowProps} trailing={<SwitchIndicator isOn={value} />} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});
