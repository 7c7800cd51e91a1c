import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/common';
import type { TimePickerProps } from '../../services/adapters';
import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

/** iOS: the picker is an inline view, so the app supplies the modal and its button. */
export function TimePickerSheet({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant="dark"
        timeZoneName={PICKER_TIME_ZONE}
        value={parsePickerDate(time)}
        onValueChange={(_event, date) => setTime(formatPickerDate(date))}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
