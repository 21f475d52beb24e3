import { useWatch } from 'react-hook-form';
import { ALL_WEEKDAYS } from '../../../domain/medications';
import { formatWeekday } from '../../../utils/formatMedication';
import { ListCard } from '../../common/Card';
import { ChoiceGroup } from '../../forms/ChoiceGroup';
import { DateField } from '../../forms/DateField';
import { FieldPair } from '../../forms/FieldPair';
import { FormField } from '../../forms/FormField';
import { SwitchRow } from '../../forms/SwitchRow';
import { CourseStepsField } from './CourseStepsField';
import { TimesField } from './TimesField';

const WEEKDAY_OPTIONS = ALL_WEEKDAYS.map(weekday => ({
  value: weekday,
  label: formatWeekday(weekday, 'ddd'),
  accessibilityLabel: formatWeekday(weekday, 'dddd'),
}));

/** The fields of a medication with set times. */
export function ScheduleFields() {
  const [isDaily, isCourse, hasSteps, startDate] = useWatch({
    name: ['isDaily', 'isCourse', 'hasSteps', 'startDate'],
  });
  return (
    <>
      <FormField name="times" component={TimesField} />
      <ListCard>
        <FormField name="reminderOn" component={SwitchRow} label="Remind me" />
        <FormField name="isDaily" component={SwitchRow} label="Every day" />
      </ListCard>
      {!isDaily && (
        <FormField
          name="days"
          component={ChoiceGroup}
          label="Which days?"
          options={WEEKDAY_OPTIONS}
          layout="chips"
          isMultiple
        />
      )}
      <ListCard>
        <FormField
          name="isCourse"
          component={SwitchRow}
          label="Short course"
          hint="It has a first and a last day"
        />
        {isCourse && (
          <FormField
            name="hasSteps"
            component={SwitchRow}
            label="The dose changes in steps"
          />
        )}
      </ListCard>
      {isCourse && (
        <FieldPair>
          <FormField
            name="startDate"
            component={DateField}
            label="First day"
            placeholder="Choose"
            dependentNames={['endDate']}
          />
          {!hasSteps && (
            <FormField
              name="endDate"
              component={DateField}
              label="Last day"
              placeholder="Choose"
              minDate={startDate ?? undefined}
            />
          )}
        </FieldPair>
      )}
      {isCourse && hasSteps && (
        <FormField name="courseSteps" component={CourseStepsField} />
      )}
    </>
  );
}
