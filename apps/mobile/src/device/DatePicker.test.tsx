import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_PROPS = { isVisible: true, mode: 'date', value: new Date(2027, 5, 10) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a re-render does not reopen the Android dialog', () => {
  render(<DatePicker {...PICKER_PROPS} onConfirm={jest.fn()} />);

  screen.rerender(<DatePicker {...PICKER_PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirms the date that is chosen in the Android dialog', () => {
  const handleConfirm = jest.fn();
  const chosenDate = new Date(2027, 5, 12);
  render(<DatePicker {...PICKER_PROPS} onConfirm={handleConfirm} />);

  const [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
  dialogOptions.onValueChange({}, chosenDate);

  expect(handleConfirm).toHaveBeenCalledWith(chosenDate);
});
