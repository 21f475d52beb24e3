import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { getInstant, getLocalDate, getLocalTime } from '../../domain/dates';

// A date with no daylight saving change, so that every local time exists on it.
const TIME_PICKER_DATE = '2026-01-15';

function createDate(localDate, localTime) {
  return new Date(getInstant(localDate, localTime));
}

/** Converts between the app's local date and time strings and the library's Date objects. */
function getPickerProps({ mode, value, minDate, maxDate }, onSelect) {
  if (mode === 'time') {
    return {
      mode,
      value: createDate(TIME_PICKER_DATE, value),
      onValueChange: (event, date) => onSelect(getLocalTime(date.getTime())),
    };
  }
  return {
    mode,
    value: createDate(value, '12:00'),
    minimumDate: minDate ? createDate(minDate, '00:00') : undefined,
    maximumDate: maxDate ? createDate(maxDate, '23:59') : undefined,
    onValueChange: (event, date) => onSelect(getLocalDate(date.getTime())),
  };
}

function openSystemDialog({ is24HourClock, onConfirm, ...options }) {
  DateTimePickerAndroid.open({
    ...getPickerProps(options, onConfirm),
    is24Hour: is24HourClock,
  });
}

function InlinePicker({ isDark, onChange, ...options }) {
  return (
    <DateTimePicker
      {...getPickerProps(options, onChange)}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.wheels}
    />
  );
}

export function createDateTimePicker() {
  return Platform.OS === 'android' ? { openSystemDialog } : { InlinePicker };
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
