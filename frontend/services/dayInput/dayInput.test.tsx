import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DayInput } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date(2027, 6, 3, 23, 30);

function openPicker() {
  const onChange = jest.fn();
  render(
    <DayInput label="Date" day="2027-06-12" text="June 12" language="fr" mode="dark" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date, June 12' }));
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('iOS shows its calendar inline, in the language of the app', () => {
  const onChange = openPicker();
  const { props } = screen.UNSAFE_getByType('DateTimePicker');
  expect(props).toMatchObject({ display: 'inline', locale: 'fr', value: new Date(2027, 5, 12, 12) });
  props.onValueChange({}, LATE_EVENING);
  expect(onChange).toHaveBeenCalledWith('2027-07-03');
});

test('Android opens its dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = openPicker();
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, LATE_EVENING);
  expect(onChange).toHaveBeenCalledWith('2027-07-03');
});
