import { AppPressable } from './AppPressable';
import { IconRow, type IconRowProps } from './IconRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  IconRowProps,
  'icon' | 'title' | 'subtitle' | 'isMuted'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target, and one stop for a screen reader. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <AppPressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
    >
      <IconRow
        {...rowProps}
        trailing={<SwitchIndicator isOn={value} isMuted={rowProps.isMuted} />}
      />
    </AppPressable>
  );
}
