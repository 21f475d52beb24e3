/** Converts between a medication and the values of its form. */
import * as v from 'valibot';
import { addDays } from './dates';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
} from './fieldSchemas';
import { ALL_WEEKDAYS, MEDICATION_TYPES } from './medications';

export const MAX_TIME_COUNT = 12;
export const MAX_STEP_COUNT = 20;
export const BLANK_COURSE_STEP = { doseText: '', dayCount: '' };

const courseStepSchema = v.object({
  doseText: createRequiredTextSchema('Enter the dose of each step.'),
  dayCount: createNumberSchema({
    min: 1,
    max: 365,
    isRequired: true,
    message: 'Enter the days of each step, from 1 to 365.',
  }),
});
const courseStepsSchema = v.array(courseStepSchema);

const isScheduled = values => values.scheduleKind === 'scheduled';
const isCourse = values => isScheduled(values) && values.isCourse;
export const isSteppedCourse = values => isCourse(values) && values.hasSteps;

/** Returns a message for each invalid field whose rule depends on other fields. */
function findScheduleErrors(values) {
  const { type, scheduleKind, times, days, startDate, endDate, courseSteps } =
    values;
  const errors = {};
  if (scheduleKind === 'continuous' && type !== 'oxygen') {
    errors.scheduleKind = 'Choose when you take it.';
  }
  if (isScheduled(values) && times.includes(null)) {
    errors.times = 'Choose a time for each dose.';
  } else if (isScheduled(values) && new Set(times).size < times.length) {
    errors.times = 'Two times are the same. Change or remove one.';
  }
  if (isScheduled(values) && !values.isDaily && days.length === 0) {
    errors.days = 'Choose at least one day.';
  }
  if (isCourse(values) && startDate === null) {
    errors.startDate = 'Choose the first day.';
  }
  if (isSteppedCourse(values)) {
    errors.courseSteps = v.safeParse(
      courseStepsSchema,
      courseSteps,
    ).issues?.[0].message;
  } else if (isCourse(values) && (endDate === null || endDate < startDate)) {
    errors.endDate = 'Choose a last day on or after the first day.';
  }
  return errors;
}

function addScheduleIssues({ dataset, addIssue }) {
  for (const [key, message] of Object.entries(
    findScheduleErrors(dataset.value),
  )) {
    if (message) {
      addIssue({
        message,
        path: [
          {
            type: 'object',
            origin: 'value',
            input: dataset.value,
            key,
            value: dataset.value[key],
          },
        ],
      });
    }
  }
}

function getCourseFields(values) {
  if (!isCourse(values)) {
    return { startDate: null, endDate: null, courseSteps: [] };
  }
  if (!values.hasSteps) {
    return {
      startDate: values.startDate,
      endDate: values.endDate,
      courseSteps: [],
    };
  }
  const courseSteps = v.parse(courseStepsSchema, values.courseSteps);
  const totalDayCount = courseSteps.reduce(
    (sum, step) => sum + step.dayCount,
    0,
  );
  return {
    startDate: values.startDate,
    endDate: addDays(values.startDate, totalDayCount - 1),
    courseSteps,
  };
}

/** Drops the values of fields that the form hides. */
function getMedicationFields(values) {
  const selectedDays = values.isDaily ? ALL_WEEKDAYS : values.days;
  return {
    name: values.name,
    type: values.type,
    device: values.type === 'inhaler' ? values.device : null,
    doseText: isSteppedCourse(values) ? '' : (values.doseText ?? ''),
    scheduleKind: values.scheduleKind,
    times: isScheduled(values) ? [...values.times].sort() : [],
    days: isScheduled(values) ? selectedDays : [],
    ...getCourseFields(values),
    isRescue: values.scheduleKind === 'asNeeded' && values.isRescue,
    reminderOn: values.reminderOn,
    notes: values.notes,
  };
}

export const medicationFormSchema = v.pipe(
  v.looseObject({
    name: createRequiredTextSchema('Enter the name of the medication.'),
    type: v.picklist(MEDICATION_TYPES, 'Choose the type.'),
    doseText: createOptionalTextSchema(MAX_NAME_LENGTH),
    notes: createOptionalTextSchema(),
  }),
  v.rawCheck(addScheduleIssues),
  v.transform(getMedicationFields),
);

export const BLANK_MEDICATION_VALUES = {
  name: '',
  type: null,
  device: null,
  doseText: '',
  scheduleKind: 'scheduled',
  times: [null],
  isDaily: true,
  days: [],
  isCourse: false,
  startDate: null,
  endDate: null,
  hasSteps: false,
  courseSteps: [BLANK_COURSE_STEP, BLANK_COURSE_STEP],
  isRescue: false,
  reminderOn: true,
  notes: '',
};

export function getMedicationValues(medication) {
  const {
    name,
    type,
    device,
    doseText,
    scheduleKind,
    times,
    days,
    startDate,
    endDate,
    courseSteps,
    isRescue,
    reminderOn,
  } = medication;
  const isDaily =
    !isScheduled(medication) || days.length === ALL_WEEKDAYS.length;
  const hasSteps = courseSteps.length > 0;
  return {
    name,
    type,
    device,
    doseText,
    scheduleKind,
    times: isScheduled(medication) ? times : BLANK_MEDICATION_VALUES.times,
    isDaily,
    days: isDaily ? [] : days,
    isCourse: endDate !== null,
    startDate,
    endDate,
    hasSteps,
    courseSteps: hasSteps
      ? courseSteps.map(step => ({ ...step, dayCount: String(step.dayCount) }))
      : BLANK_MEDICATION_VALUES.courseSteps,
    isRescue,
    reminderOn,
    notes: medication.notes ?? '',
  };
}
