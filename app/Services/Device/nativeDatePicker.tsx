import { getLocalDate, getLocalTime, toInstant } from '@Domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePicker, InlinePickerProps, PickerRequest } from './datePicker';
import { nativeClock } from './nativeClock';

/** No time zone changes its offset on this date, so every wall-clock time exists on it. */
const TIME_ANCHOR_DATE = '2001-01-10';

function getPickerProps({ mode, value, minDate, maxDate }: PickerRequest) {
  return {
    mode,
    value: mode === 'date' ? toInstant(value, '12:00') : toInstant(TIME_ANCHOR_DATE, value),
    minimumDate: minDate ? toInstant(minDate, '00:00') : undefined,
    maximumDate: maxDate ? toInstant(maxDate, '23:59') : undefined,
  };
}

function formatPickedValue(mode: PickerRequest['mode'], instant: Date): string {
  return mode === 'date' ? getLocalDate(instant) : getLocalTime(instant);
}

function openAndroidDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...getPickerProps(request),
      is24Hour: nativeClock.uses24HourClock(),
      firstDayOfWeek: 1,
      onValueChange: (_event, instant) => resolve(formatPickedValue(request.mode, instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPicker(props: InlinePickerProps) {
  const { mode, label, language, colorScheme, accentColor, onChange } = props;
  const hourCycle = nativeClock.uses24HourClock() ? 'h23' : 'h12';
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={`${language}@fw=mon;hours=${hourCycle}`}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onChange(formatPickedValue(mode, instant))}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
