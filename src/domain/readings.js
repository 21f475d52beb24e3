import * as v from 'valibot';
import { createPastTimeCheck, ENTRY_TIME_ENTRIES } from './entryTime';
import { createNumberSchema, parseDecimal } from './fieldSchemas';

export const LOW_SPO2_THRESHOLD = 88;

// A value that an oximeter can show but the form refuses is critical. Above 100% is only a typo.
export const SPO2_LIMITS = { min: 50, max: 100, isHighCritical: false };
export const PULSE_LIMITS = { min: 30, max: 220, isHighCritical: true };
const FLOW_LIMITS = { min: 0, max: 15, step: 0.5 };

export const EMERGENCY_SYMPTOMS = ['chestPain', 'confusion', 'blueLips'];
const CLINICIAN_SYMPTOMS = ['fever', 'ankleSwelling'];
const SYMPTOMS = [
  'wheezing',
  'cough',
  'fatigue',
  'breathlessness',
  'chestTightness',
  ...CLINICIAN_SYMPTOMS,
  ...EMERGENCY_SYMPTOMS,
];

/** The stored value of the `readings.symptoms` column. */
export const symptomsSchema = v.array(v.picklist(SYMPTOMS));

export const spo2Schema = createNumberSchema(SPO2_LIMITS);

/** `reading` is the stored record, when the form edits one. */
export function createReadingFormSchema(now, reading) {
  return v.pipe(
    v.any(),
    // The flow field is hidden on room air, so its text must not block saving.
    v.transform(values =>
      values.onOxygen ? values : { ...values, o2Flow: '' },
    ),
    v.object({
      spo2: spo2Schema,
      pulse: createNumberSchema(PULSE_LIMITS),
      onOxygen: v.boolean('To save, say if you were on oxygen.'),
      o2Flow: createNumberSchema({
        ...FLOW_LIMITS,
        message: 'Enter a number from 0 to 15, in steps of 0.5.',
      }),
      symptoms: symptomsSchema,
      ...ENTRY_TIME_ENTRIES,
    }),
    createPastTimeCheck(now, reading),
    v.check(
      ({ spo2, pulse, symptoms }) =>
        spo2 !== null || pulse !== null || symptoms.length > 0,
      'Add an oxygen level, a pulse or a symptom.',
    ),
  );
}

export function isLowSpo2(spo2) {
  return spo2 !== null && spo2 < LOW_SPO2_THRESHOLD;
}

export function listEmergencySymptoms(symptoms) {
  return symptoms.filter(symptom => EMERGENCY_SYMPTOMS.includes(symptom));
}

/** Lists the symptoms that need the clinician reminder but are not emergency signs. */
export function listClinicianSymptoms(symptoms) {
  return symptoms.filter(symptom => CLINICIAN_SYMPTOMS.includes(symptom));
}

/** Returns true when `text` is below the limits and one more digit could put it within them. */
export function isPartialValue(text, { min, max }) {
  const value = parseDecimal(text);
  return Number.isInteger(value) && value < min && value * 10 <= max;
}

/** A single digit is an unfinished entry, so it is never critical. */
export function isCriticalValue(text, { min, max, isHighCritical }) {
  const value = parseDecimal(text);
  return (value >= 10 && value < min) || (isHighCritical && value > max);
}

/** Returns the text of the next valid flow above (`direction` 1) or below (-1) `text`. */
export function stepFlow(text, direction) {
  const { min, max, step } = FLOW_LIMITS;
  const stepCount = (parseDecimal(text) || 0) / step;
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(Math.min(max, Math.max(min, nextStepCount * step)));
}
