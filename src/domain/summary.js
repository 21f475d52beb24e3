/** The summary object that the preview and the PDF both render. A statistic without data is null. */
import { groupBy, sortBy } from './collections';
import { groupRecordsByDay } from './dailyRecords';
import { groupDosesByStatus, isDoseRecorded } from './doseStatus';
import { isLowSpo2 } from './readings';
import { calculateMean, calculateMedian } from './statistics';
import { summarizeMedications } from './summaryMedications';

export const SUMMARY_DAY_COUNT = 30;

function listDistinctDates(records) {
  return [...new Set(records.map(record => record.localDate))].sort();
}

/** `lowestReading` is the latest of the readings with the lowest value. */
function summarizeSpo2(readings, onOxygen) {
  const measuredReadings = readings.filter(
    reading => reading.onOxygen === onOxygen && reading.spo2 !== null,
  );
  if (measuredReadings.length === 0) {
    return null;
  }
  const values = measuredReadings.map(reading => reading.spo2);
  return {
    count: values.length,
    median: calculateMedian(values),
    lowestReading: measuredReadings[values.lastIndexOf(Math.min(...values))],
    lowCount: values.filter(isLowSpo2).length,
  };
}

function summarizePulse(readings) {
  const values = readings
    .map(reading => reading.pulse)
    .filter(pulse => pulse !== null);
  if (values.length === 0) {
    return null;
  }
  return {
    count: values.length,
    mean: Math.round(calculateMean(values)),
    min: Math.min(...values),
    max: Math.max(...values),
  };
}

/** Lists `{ symptom, dayCount }`, most frequent first. */
function countSymptomDays(readings) {
  const reports = readings.flatMap(({ symptoms, localDate }) =>
    symptoms.map(symptom => ({ symptom, localDate })),
  );
  const counts = [...groupBy(reports, report => report.symptom)].map(
    ([symptom, symptomReports]) => ({
      symptom,
      dayCount: listDistinctDates(symptomReports).length,
    }),
  );
  return sortBy(counts, ({ dayCount }) => -dayCount);
}

/** Each record list covers `range`, except `exacerbations`, which covers the last 12 months. */
export function createSummary({
  now,
  range,
  is24HourClock,
  displayName,
  prep,
  checkIns,
  readings,
  sputumEntries,
  medications,
  doses,
  uses,
  baselineChanges,
  exacerbations,
  quitState,
}) {
  const listZoneDates = zone =>
    listDistinctDates(checkIns.filter(checkIn => checkIn.peakZone === zone));
  const dosesByStatus = groupDosesByStatus(doses, now);
  const rescueUses = uses.filter(use => use.isRescue);
  return {
    createdAt: now,
    range,
    is24HourClock,
    displayName,
    appointment: prep.appointment,
    questions: sortBy(prep.questions, question => Number(question.isAsked)),
    notes: prep.notes,
    recordedDates: listDistinctDates([
      ...checkIns,
      ...readings,
      ...sputumEntries,
      ...uses,
      ...doses.filter(isDoseRecorded),
    ]),
    checkInCount: checkIns.length,
    yellowDates: listZoneDates('yellow'),
    redDates: listZoneDates('red'),
    sputumDates: listDistinctDates(sputumEntries),
    bloodDates: listDistinctDates(sputumEntries.filter(entry => entry.blood)),
    baselineChangeDates: listDistinctDates(baselineChanges),
    rescueUseCount: rescueUses.length,
    rescueDates: listDistinctDates(rescueUses),
    spo2: {
      roomAir: summarizeSpo2(readings, false),
      onOxygen: summarizeSpo2(readings, true),
    },
    pulse: summarizePulse(readings),
    symptoms: countSymptomDays(readings),
    medicationRows: summarizeMedications({
      medications,
      doses,
      uses,
      range,
      now,
    }),
    exacerbations,
    quitState,
    days: groupRecordsByDay(range, {
      checkIns,
      readings,
      sputumEntries,
      uses,
      rescueUses,
      missedDoses: dosesByStatus.get('missed') ?? [],
      skippedDoses: dosesByStatus.get('skipped') ?? [],
      baselineChanges,
    }),
  };
}
