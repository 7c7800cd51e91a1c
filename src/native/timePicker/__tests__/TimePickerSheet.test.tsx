import DateTimePicker from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePickerSheet } from '../TimePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<TimePickerSheet title="From" initialTime="22:00" {...callbacks} />, {
    wrapper: NavigationContainer,
  });
  return callbacks;
}

test('Done confirms initialTime when the picker is unchanged', () => {
  const { onConfirm } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['22:00']]);
});

test('Done confirms the selected time', () => {
  const { onConfirm } = renderSheet();
  const picker = screen.UNSAFE_getByType(DateTimePicker);

  fireEvent(picker, 'valueChange', {}, new Date('2000-01-01T00:30:00Z'));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['00:30']]);
});

test('Close calls onCancel', () => {
  const { onCancel } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
