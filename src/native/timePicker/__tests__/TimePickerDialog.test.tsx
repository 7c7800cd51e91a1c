import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { TimePickerDialog } from '../TimePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

function buildDialog({ onConfirm = jest.fn(), onCancel = jest.fn() } = {}) {
  return (
    <TimePickerDialog
      title="From"
      initialTime="22:00"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('the dialog opens at initialTime in a fixed zone', () => {
  render(buildDialog());

  expect(getDialogOptions()).toMatchObject({
    value: new Date('2000-01-01T22:00:00Z'),
    timeZoneName: 'GMT',
  });
});

test('a selected time is confirmed as HH:MM', () => {
  const onConfirm = jest.fn();
  render(buildDialog({ onConfirm }));

  getDialogOptions().onValueChange({}, new Date('2000-01-01T07:05:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('07:05');
});

test('a dismissal calls onCancel', () => {
  const onCancel = jest.fn();
  render(buildDialog({ onCancel }));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('new callback props do not reopen the dialog', () => {
  render(buildDialog());

  screen.rerender(buildDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
