import { useServices } from '../../context/ServicesContext';
import { getLocalTime } from '../../domain/dates';
import { useClockValue } from '../../hooks/useNow';
import { formatTime } from '../../utils/formatTime';
import { PickerField } from './PickerField';

/** `value` is a local time or null. */
export function TimeField({
  value,
  placeholder = 'Choose a time',
  ...fieldProps
}) {
  const is24HourClock = useServices().clock.getIs24HourClock();
  const currentTime = useClockValue(getLocalTime);
  return (
    <PickerField
      icon="clock-outline"
      valueText={value ? formatTime(value, is24HourClock) : placeholder}
      pickerOptions={{
        mode: 'time',
        value: value ?? currentTime,
        is24HourClock,
      }}
      {...fieldProps}
    />
  );
}
