export {
  PICKER_TIME_ZONE,
  formatPickerDate,
  parsePickerDate,
} from './pickerDate';
export { TimePickerDialog } from './TimePickerDialog';
export { TimePickerSheet } from './TimePickerSheet';
