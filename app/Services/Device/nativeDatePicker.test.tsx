import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setTimeZone } from '@Test/support/timeZone';
import { render } from '@testing-library/react-native';

import type { PickerRequest } from './datePicker';
import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

/** Opens this platform's picker, and returns the props that the library received. */
function openPicker(request: PickerRequest) {
  if (nativeDatePicker.presentation === 'dialog') {
    const result = nativeDatePicker.open(request);
    return { result, props: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
  }
  const { Picker } = nativeDatePicker;
  const result = new Promise((resolve) => {
    render(
      <Picker
        {...request}
        label="Date"
        language="en"
        colorScheme="light"
        accentColor="red"
        onChange={resolve}
      />,
    );
  });
  return {
    result,
    props: jest.mocked(
      DateTimePicker as jest.Mock<null, [Parameters<typeof DateTimePickerAndroid.open>[0]]>,
    ).mock.lastCall?.[0],
  };
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

it('opens on the given calendar date in a zone behind UTC', () => {
  const { props } = openPicker({ mode: 'date', value: '2027-02-09' });

  expect(props?.value.getDate()).toBe(9);
});

it.each([
  ['date', '2027-02-09', '2027-02-10'],
  ['time', '08:00', '23:30'],
] as const)('returns the picked %s as wall-clock text', async (mode, value, expectedValue) => {
  const { props, result } = openPicker({ mode, value });

  props?.onValueChange?.({} as never, new Date('2027-02-10T23:30'));

  expect(await result).toBe(expectedValue);
});
