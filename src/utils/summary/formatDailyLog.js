/** Text that the preview and the later pages of the PDF share. */
import { groupBy, sortBy } from '../../domain/collections';
import { formatBaselineChange } from '../formatBaselineChange';
import { formatCheckInZone } from '../formatCheckIn';
import {
  formatExacerbationCare,
  formatExacerbationDates,
} from '../formatExacerbation';
import { formatReading } from '../formatReading';
import { formatSputumEntry } from '../formatSputum';
import { formatTime } from '../formatTime';

function formatIntake({ medicationName, doseText }) {
  return doseText ? `${medicationName}, ${doseText}` : medicationName;
}

function listCheckInEntries(checkIn) {
  const { breathlessness, sputumChange, energy, sleep, note } = checkIn;
  const answers = {
    label: 'Check-in',
    text: `Breathlessness ${breathlessness}/10, cough or mucus change: ${sputumChange}, energy ${energy}/5, sleep ${sleep}/5 (${formatCheckInZone(checkIn)})`,
  };
  return note ? [answers, { label: 'Note', text: note }] : [answers];
}

function listUseEntries(uses, is24HourClock) {
  return [...groupBy(uses, formatIntake)].map(([intakeText, sameUses]) => ({
    label: sameUses[0].isRescue ? 'Rescue use' : 'As needed',
    text: `${intakeText} at ${sameUses.map(use => formatTime(use.localTime, is24HourClock)).join(', ')}`,
  }));
}

function listDoseEntries(label, doses) {
  return [...groupBy(doses, dose => dose.localTime)].map(
    ([localTime, sameTimeDoses]) => ({
      label,
      localTime,
      text: sameTimeDoses.map(formatIntake).join('; '),
    }),
  );
}

export function listMissedDoseEntries(day) {
  return listDoseEntries('Missed dose', day.missedDoses);
}

/** Lists `{ label, localTime?, text }` for one of `summary.days`. Timed entries are in time order. */
export function listDayEntries(day, is24HourClock) {
  const timedEntries = [
    ...day.readings.map(reading => ({
      label: 'Reading',
      localTime: reading.localTime,
      text: formatReading(reading),
    })),
    ...day.sputumEntries.map(entry => ({
      label: 'Mucus',
      localTime: entry.localTime,
      text: formatSputumEntry(entry),
    })),
    ...listMissedDoseEntries(day),
    ...listDoseEntries('Skipped dose', day.skippedDoses),
  ];
  return [
    ...day.checkIns.flatMap(listCheckInEntries),
    ...day.baselineChanges.map(change => ({
      label: 'Different from usual',
      text: formatBaselineChange(change),
    })),
    ...sortBy(timedEntries, entry => entry.localTime),
    ...listUseEntries(day.uses, is24HourClock),
  ];
}

/** Lists `{ localDate, entries }` for each day on which `listEntries` finds something. */
export function listLoggedDays({ days, is24HourClock }, listEntries) {
  return days
    .map(day => ({
      localDate: day.localDate,
      entries: listEntries(day, is24HourClock),
    }))
    .filter(day => day.entries.length > 0);
}

/** One line for each exacerbation: "March 6 to 10. Steroids, antibiotics. A note". */
export function listExacerbationLines({ exacerbations, range }) {
  return exacerbations.map(exacerbation =>
    [
      formatExacerbationDates(exacerbation, range.endDate),
      formatExacerbationCare(exacerbation),
      exacerbation.note,
    ]
      .filter(Boolean)
      .join('. '),
  );
}
