import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DeviceTimeProvider } from '@/data/device-time';
import { ServicesContext } from '@/data/services';

import { DatePicker, TimePicker } from '../../adapters/phone/pickers';
import { createDevice } from '../support/device';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns what the system's picker was given. */
function openPicker(Picker, value: string) {
  render(
    <ServicesContext value={createDevice('').ports}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DeviceTimeProvider>
          <Picker label="Start" value={value} onChange={onChange} />
        </DeviceTimeProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Start:/ }));
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('NativePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickDate(date: Date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  }
}

test("a time is shown in UTC, where the device's clock changes cannot shift it", () => {
  expect(openPicker(TimePicker, '02:30')).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T02:30Z'),
  });
});

test('an empty date starts at today', () => {
  expect(openPicker(DatePicker, '').value).toEqual(new Date('2027-05-10T12:00Z'));
});

test.each([
  ['2027-05-31', DatePicker],
  ['23:30', TimePicker],
])('23:30 UTC on 31 May is reported as %s', (expected, Picker) => {
  openPicker(Picker, '');

  pickDate(new Date('2027-05-31T23:30Z'));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
