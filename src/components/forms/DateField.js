import { useToday } from '../../hooks/useNow';
import { formatRelativeDate } from '../../utils/formatDate';
import { PickerField } from './PickerField';

function clampDate(localDate, minDate, maxDate) {
  if (minDate && localDate < minDate) {
    return minDate;
  }
  return maxDate && localDate > maxDate ? maxDate : localDate;
}

/** `value` is a local date or null; `minDate` and `maxDate` are optional local dates. */
export function DateField({
  value,
  minDate,
  maxDate,
  placeholder = 'Choose a date',
  ...fieldProps
}) {
  const today = useToday();
  return (
    <PickerField
      icon="calendar-month-outline"
      valueText={value ? formatRelativeDate(value, today) : placeholder}
      pickerOptions={{
        mode: 'date',
        value: clampDate(value ?? today, minDate, maxDate),
        minDate,
        maxDate,
      }}
      {...fieldProps}
    />
  );
}
