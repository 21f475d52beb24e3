/** Text that the preview and page 1 of the PDF share. */
import { NONE_RECORDED } from '../../content/summary';
import { SYMPTOM_LABELS } from '../../content/symptoms';
import { getDoseText, isMedicationCurrent } from '../../domain/medications';
import { LOW_SPO2_THRESHOLD } from '../../domain/readings';
import { formatAppointmentStart } from '../formatAppointment';
import { formatDate, formatFullDate, formatShortDate } from '../formatDate';
import { formatMedicationState, formatSchedule } from '../formatMedication';
import { formatCount } from '../formatText';
import { formatDateRun } from './formatDateRuns';

/** Each `formatValue` receives `summary.spo2.roomAir` or `summary.spo2.onOxygen`. */
export const SPO2_COLUMNS = [
  { label: 'Readings', formatValue: ({ count }) => String(count) },
  { label: 'Median', formatValue: ({ median }) => `${median}%` },
  {
    label: 'Lowest',
    formatValue: ({ lowestReading: { spo2, localDate, onOxygen, o2Flow } }) => {
      const flowText = onOxygen && o2Flow !== null ? `, ${o2Flow} L/min` : '';
      return `${spo2}% on ${formatShortDate(localDate)}${flowText}`;
    },
  },
  {
    label: `Below ${LOW_SPO2_THRESHOLD}%`,
    formatValue: ({ lowCount, count }) => `${lowCount} of ${count}`,
  },
];

/** "March 1 to March 30, 2027" */
export function formatSummaryRange({ range: { startDate, endDate } }) {
  return `${formatDate(startDate, endDate)} to ${formatFullDate(endDate)}`;
}

export function formatCoverage({ recordedDates, days }) {
  return recordedDates.length === 0
    ? `No entries in these ${days.length} days`
    : `Entries on ${recordedDates.length} of ${days.length} days`;
}

/** "For Dr. Okafor, Friday, April 2 at 10:30 AM" */
export function formatRecipient({ appointment, range, is24HourClock }) {
  return `For ${appointment.clinicianName}, ${formatAppointmentStart(appointment, range.endDate, is24HourClock)}`;
}

export function formatQuestion({ text, isAsked }) {
  return isAsked ? `${text} (asked)` : text;
}

export function formatPulse({ pulse }) {
  return pulse
    ? `Average ${pulse.mean}, from ${pulse.min} to ${pulse.max}, in ${formatCount(pulse.count, 'reading')}`
    : NONE_RECORDED;
}

/** "Cough (5 days), Wheezing (1 day)" */
export function formatSymptomDays({ symptoms }) {
  const texts = symptoms.map(
    ({ symptom, dayCount }) =>
      `${SYMPTOM_LABELS[symptom]} (${formatCount(dayCount, 'day')})`,
  );
  return texts.join(', ') || NONE_RECORDED;
}

/** "2 puffs", or with dates when the dose changed: "40 mg (Mar 7–9), then 20 mg (Mar 10–12)". */
function formatDoseHistory({ medication, doseRuns }, today) {
  const currentText = getDoseText(medication, today);
  if (doseRuns.every(run => run.doseText === currentText)) {
    return currentText;
  }
  const historyText = doseRuns
    .map(run => `${run.doseText || 'dose not entered'} (${formatDateRun(run)})`)
    .join(', then ');
  const hasNewerDose =
    isMedicationCurrent(medication, today) &&
    currentText !== '' &&
    currentText !== doseRuns.at(-1).doseText;
  return hasNewerDose ? `${historyText}, now ${currentText}` : historyText;
}

/** The dose, schedule and state of one of `summary.medicationRows`. */
export function formatRegimen(row, { range, is24HourClock }) {
  return [
    formatDoseHistory(row, range.endDate),
    formatSchedule(row.medication, is24HourClock),
    formatMedicationState(row.medication, range.endDate),
    row.previousNames.length > 0 && `Was named ${row.previousNames.join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** States a row's as-needed uses, or why it has no counts. Null when its dose counts say it all. */
export function formatUsage({ medication, doseCounts, useCount }) {
  if (useCount > 0) {
    return formatCount(useCount, 'use');
  }
  if (doseCounts) {
    return null;
  }
  return medication.scheduleKind === 'continuous'
    ? 'Not counted'
    : NONE_RECORDED;
}
