import * as v from 'valibot';

export const LOW_SPO2_THRESHOLD = 88;

export const EMERGENCY_SYMPTOMS = ['chestPain', 'confusion', 'blueLips'];
const SYMPTOMS = [
  'wheezing',
  'cough',
  'fatigue',
  'breathlessness',
  'chestTightness',
  'fever',
  'ankleSwelling',
  ...EMERGENCY_SYMPTOMS,
];

/** The stored value of the `readings.symptoms` column. */
export const symptomsSchema = v.array(v.picklist(SYMPTOMS));

export function isLowSpo2(spo2) {
  return spo2 !== null && spo2 < LOW_SPO2_THRESHOLD;
}

export function listEmergencySymptoms(symptoms) {
  return symptoms.filter(symptom => EMERGENCY_SYMPTOMS.includes(symptom));
}
