import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { TimePickerProps } from '../../services/adapters';
import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

/** Android: opens the system dialog once. The library's component resets the selection whenever a callback prop changes. */
export function TimePickerDialog({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock(),
      timeZoneName: PICKER_TIME_ZONE,
      value: parsePickerDate(initialTime),
      onValueChange: (_event, date) => handleConfirm(formatPickerDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [initialTime]);

  return null;
}
