import {
  insertReadings,
  insertSputumEntries,
} from '../../dev/sampleData/bulkInserts';
import { SUGGESTED_QUESTIONS } from '../../src/content/suggestedQuestions';
import { SYMPTOM_LABELS } from '../../src/content/symptoms';
import {
  getNextAppointment,
  updatePrep,
} from '../../src/database/appointmentRepository';
import {
  listCheckInsByDateRange,
  replaceCheckIns,
} from '../../src/database/checkInRepository';
import { updateProfile } from '../../src/database/profileRepository';
import { listReadingsByDateRange } from '../../src/database/readingRepository';
import { calculateCheckInZone } from '../../src/domain/checkIns';
import {
  getInstant,
  getLocalDate,
  getTrailingRange,
  listDates,
} from '../../src/domain/dates';
import { SPUTUM_COLORS } from '../../src/domain/sputum';

const READING_COUNT = 120;
const READING_TIMES = ['06:10', '11:45', '17:20', '22:05'];
const SYMPTOMS = Object.keys(SYMPTOM_LABELS);
const SENTENCE =
  'I had to stop twice on the way to the mailbox and felt <usual & "tired". ';

function buildEntryFields(localDate, localTime) {
  return {
    id: localDate + localTime,
    takenAt: getInstant(localDate, localTime),
    localDate,
    localTime,
  };
}

function buildExtraReading(dates, index) {
  const onOxygen = index % 4 > 0;
  const localTime = READING_TIMES[Math.floor(index / dates.length)];
  return {
    ...buildEntryFields(dates[index % dates.length], localTime),
    spo2: index === 40 ? 74 : 84 + ((index * 7) % 13),
    pulse: 70 + ((index * 11) % 45),
    onOxygen,
    o2Flow: onOxygen ? 2.5 : null,
    symptoms: SYMPTOMS.filter(
      (_, symptomIndex) => (index + symptomIndex) % 9 === 0,
    ),
  };
}

function buildVariedCheckIn(checkIn, index) {
  const answers = { ...checkIn, breathlessness: (index * 4) % 11 };
  const zone = calculateCheckInZone(answers);
  const note = SENTENCE.repeat(index % 7 === 0 ? 27 : 2);
  return { ...answers, zone, peakZone: zone, note };
}

/** Extends the `one-month` scenario (12 medications) to 120 readings, long notes and 13 questions. */
export async function addHeavyMonth({ database, clock }) {
  const today = getLocalDate(clock.getNow());
  const range = getTrailingRange(today, 30);
  const pastDates = listDates(range).slice(0, -1);
  const readings = await listReadingsByDateRange(database, range);
  const checkIns = await listCheckInsByDateRange(database, range);
  const appointment = await getNextAppointment(database, today);

  await updateProfile(database, {
    displayName: 'Margaret O’Sullivan-Delacroix',
  });
  await insertReadings(
    database,
    Array.from({ length: READING_COUNT - readings.length }, (_, index) =>
      buildExtraReading(pastDates, index),
    ),
  );
  await insertSputumEntries(
    database,
    pastDates.map((localDate, index) => ({
      ...buildEntryFields(localDate, '19:30'),
      amount: 'large',
      thickness: 'thick',
      color: SPUTUM_COLORS[index % SPUTUM_COLORS.length],
      blood: index % 6 === 0,
    })),
  );
  await replaceCheckIns(database, {
    localDates: listDates(range),
    checkIns: checkIns.map(buildVariedCheckIn),
  });
  await updatePrep(database, appointment.id, () => ({
    questions: [`${SENTENCE.repeat(3)}Why?`, ...SUGGESTED_QUESTIONS].map(
      text => ({ id: text, text, isAsked: false }),
    ),
    notes: `${SENTENCE.repeat(20)}\n\n${'x'.repeat(300)}`,
  }));
}
