import { TextInput } from 'react-native';
import type { TimePickerProps } from '../src/services';

/** A `changeText` event confirms a time, and a `blur` event cancels. */
export function TestTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  return (
    <TextInput
      testID="time-picker"
      accessibilityLabel={title}
      defaultValue={initialTime}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}
