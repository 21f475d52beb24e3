import { useToday } from '../../hooks/useNow';
import { DateField } from './DateField';
import { FieldPair } from './FieldPair';
import { FormField } from './FormField';
import { TimeField } from './TimeField';

/** The `localDate` and `localTime` fields of an entry that can be back-dated. */
export function DateTimeFields() {
  const today = useToday();
  return (
    <FieldPair>
      <FormField
        name="localDate"
        component={DateField}
        label="Date"
        maxDate={today}
        dependentNames={['localTime']}
      />
      <FormField name="localTime" component={TimeField} label="Time" />
    </FieldPair>
  );
}
