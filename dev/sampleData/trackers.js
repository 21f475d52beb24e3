import { saveQuitState } from '../../src/database/quitRepository';
import { addDays, getInstant } from '../../src/domain/dates';
import { createQuitState } from '../../src/domain/quit';
import { insertReadings, insertSputumEntries } from './bulkInserts';
import { pickSample } from './sampleDays';

const LOW_READING_DAYS_AGO = 4;
const QUIT_DAYS_AGO = 19;
const UNRECORDED_DAY_INTERVAL = 13;

const SPO2_BY_SEVERITY = [
  [93, 94, 94, 95],
  [92, 93],
  [89, 90],
];
const SYMPTOMS_BY_SEVERITY = [[], ['cough'], ['wheezing', 'cough', 'fatigue']];
const SPUTUM_AMOUNT_BY_SEVERITY = ['small', 'medium', 'large'];

function listDayReadings({ daysAgo, severity }) {
  const spo2 = pickSample(SPO2_BY_SEVERITY[severity], daysAgo * 7);
  const pulse = pickSample([72, 74, 76, 78, 80], daysAgo * 3) + severity * 8;
  const morningReading = {
    localTime: '08:10',
    spo2,
    pulse,
    o2Flow: 2,
    onOxygen: true,
    symptoms: SYMPTOMS_BY_SEVERITY[severity],
  };
  const afternoonReading = {
    localTime: '16:30',
    spo2: spo2 - 3,
    pulse: pulse + 5,
    o2Flow: null,
    onOxygen: false,
    symptoms: [],
  };
  if (daysAgo === LOW_READING_DAYS_AGO) {
    return [
      morningReading,
      { ...afternoonReading, spo2: 87, symptoms: ['breathlessness'] },
    ];
  }
  return daysAgo % 5 === 1
    ? [morningReading]
    : [morningReading, afternoonReading];
}

function getSputumColor({ daysAgo, severity }) {
  // The last week has one color, so the latest entry raises no clinician reminder.
  if (daysAgo < 7) {
    return 'white';
  }
  return ['clear', 'yellow', 'green'][severity];
}

function listDaySputumEntries(day) {
  const { daysAgo, severity } = day;
  if (severity === 0 && daysAgo % 3 === 2) {
    return [];
  }
  return [
    {
      localTime: '07:40',
      color: getSputumColor(day),
      amount: SPUTUM_AMOUNT_BY_SEVERITY[severity],
      thickness: severity === 0 ? 'thin' : 'thick',
      blood: severity === 2 && daysAgo % 2 === 0,
    },
  ];
}

export async function seedTrackers({ database, createId, now, today, days }) {
  const recordedDays = days.filter(
    ({ daysAgo, severity }) =>
      severity > 0 || daysAgo % UNRECORDED_DAY_INTERVAL !== 0,
  );
  const createRecords = listDayEntries =>
    recordedDays
      .flatMap(day =>
        listDayEntries(day).map(entry => ({
          id: createId(),
          takenAt: getInstant(day.localDate, entry.localTime),
          localDate: day.localDate,
          ...entry,
        })),
      )
      .filter(record => record.takenAt <= now);

  await insertReadings(database, createRecords(listDayReadings));
  await insertSputumEntries(database, createRecords(listDaySputumEntries));
  await saveQuitState(
    database,
    createQuitState({
      localDate: addDays(today, -QUIT_DAYS_AGO),
      cigarettesPerDay: 15,
      packPrice: 11.5,
    }),
  );
}
