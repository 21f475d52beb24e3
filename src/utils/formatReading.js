import { SYMPTOM_LABELS } from '../content/symptoms';
import { LOW_SPO2_THRESHOLD } from '../domain/readings';
import { formatDate } from './formatDate';
import { formatList } from './formatText';

/** "wheezing and cough" */
export function formatSymptoms(symptoms) {
  return formatList(
    symptoms.map(symptom => SYMPTOM_LABELS[symptom].toLowerCase()),
  );
}

/** "on oxygen at 2 L/min", "on oxygen" or "on room air" */
export function formatOxygenUse({ onOxygen, o2Flow }) {
  if (!onOxygen) {
    return 'on room air';
  }
  return o2Flow === null ? 'on oxygen' : `on oxygen at ${o2Flow} L/min`;
}

/** "93%, pulse 78", "93%", "Pulse 78" or "Symptoms only" */
export function formatVitals({ spo2, pulse }) {
  if (spo2 === null) {
    return pulse === null ? 'Symptoms only' : `Pulse ${pulse}`;
  }
  return pulse === null ? `${spo2}%` : `${spo2}%, pulse ${pulse}`;
}

/** "93%, pulse 78, on oxygen at 2 L/min, wheezing and cough" */
export function formatReading(reading) {
  return [
    formatVitals(reading),
    formatOxygenUse(reading),
    formatSymptoms(reading.symptoms),
  ]
    .filter(Boolean)
    .join(', ');
}

/** States how many of the chronological `lowReadings` there are, and the date of the last. */
export function formatLowReadings(lowReadings, today) {
  const { localDate } = lowReadings.at(-1);
  const dateText =
    localDate === today ? 'today' : `on ${formatDate(localDate, today)}`;
  return lowReadings.length === 1
    ? `A reading ${dateText} was below ${LOW_SPO2_THRESHOLD}%`
    : `${lowReadings.length} readings were below ${LOW_SPO2_THRESHOLD}%, the last one ${dateText}`;
}
