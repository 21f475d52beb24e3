import { saveActionPlan } from '../../src/database/actionPlanRepository';
import { saveBaselineCheckpoint } from '../../src/database/baselineRepository';
import { saveEmergencyInfo } from '../../src/database/emergencyInfoRepository';
import { calculateCheckInZone } from '../../src/domain/checkIns';
import { addDays, DAY_MS } from '../../src/domain/dates';
import { insertCheckIns, insertExacerbations } from './bulkInserts';
import { listSampleDays, pickSample } from './sampleDays';

const ANSWERS_BY_SEVERITY = [
  {
    breathlessness: [2, 2, 3, 2, 1],
    sputumChange: 'none',
    rating: [3, 4, 4, 5],
  },
  { breathlessness: [4, 5], sputumChange: 'some', rating: [2, 3, 3] },
  { breathlessness: [7, 8], sputumChange: 'lots', rating: [1, 2] },
];
const NOTES_BY_DAYS_AGO = {
  1: 'Had to stop twice on the stairs.',
  9: 'Walked to the library and back.',
  23: 'Coughing most of the night. Called the clinic.',
};
const ACTION_PLAN = {
  zones: {
    green: {
      signs: 'My usual cough and mucus.\nI can do my usual activities.',
      steps:
        'Take my daily medicines.\nUse my oxygen as prescribed.\nWalk for 20 minutes.',
    },
    yellow: {
      signs:
        'More short of breath than usual.\nMore mucus, or a new color.\nUsing my rescue inhaler more.',
      steps:
        'Use my rescue inhaler.\nDo pursed-lip breathing.\nCall the clinic the same day.',
    },
    red: {
      signs: 'Very short of breath, even at rest.\nChest pain or confusion.',
      steps:
        'Use my rescue inhaler.\nSit up and lean forward.\nCall 911 if it does not ease.',
    },
  },
  clinicianPhone: '(617) 555-0142',
  emergencyNumber: '911',
};
const EMERGENCY_INFO = {
  fullName: 'Ruth Alvarez',
  allergies: 'Penicillin (rash)',
  oxygenPrescription: '2 L/min by nasal cannula. Target 88% to 92%.',
  contacts: [
    { name: 'Elena Alvarez, daughter', phone: '(617) 555-0178' },
    { name: 'Tom Becker, neighbor', phone: '(617) 555-0113' },
  ],
};

function createCheckIn({ localDate, daysAgo, severity }) {
  const { breathlessness, sputumChange, rating } =
    ANSWERS_BY_SEVERITY[severity];
  const answers = {
    breathlessness: breathlessness[daysAgo % breathlessness.length],
    sputumChange,
    energy: pickSample(rating, daysAgo),
    sleep: pickSample(rating, daysAgo + 500),
    note: NOTES_BY_DAYS_AGO[daysAgo] ?? null,
  };
  const zone = calculateCheckInZone(answers);
  return { localDate, ...answers, zone, peakZone: zone };
}

/** `peakDay` is the first day with severity 2. */
function createExacerbation(peakDay) {
  const isSevere = peakDay.daysAgo % 360 === 143;
  return {
    startDate: addDays(peakDay.localDate, -1),
    endDate: addDays(peakDay.localDate, 3),
    tookSteroids: true,
    tookAntibiotics: peakDay.daysAgo % 360 < 240,
    hadEmergencyVisit: isSevere,
    hadHospitalStay: false,
    note: isSevere ? 'Started after a cold.' : null,
  };
}

export async function seedCheckIns({
  database,
  createId,
  scenario,
  now,
  today,
  days,
}) {
  const addId = record => ({ id: createId(), ...record });
  const recordedDays = days.filter(day => day.daysAgo % 15 !== 12);
  await insertCheckIns(database, recordedDays.map(createCheckIn).map(addId));

  // The typical user also entered the past year's exacerbations from memory.
  const historyDays =
    scenario === 'typical' ? listSampleDays(today, 365) : days;
  const peakDays = historyDays.filter(
    (day, index) =>
      day.severity === 2 && historyDays[index - 1]?.severity === 1,
  );
  await insertExacerbations(
    database,
    peakDays.map(createExacerbation).map(addId),
  );

  const updatedAt = now - 18 * DAY_MS;
  await saveActionPlan(database, { ...ACTION_PLAN, updatedAt });
  await saveEmergencyInfo(database, { ...EMERGENCY_INFO, updatedAt });

  // Daily use leaves a checkpoint for each day. The summary and Today read these two, and no
  // change is in progress on either.
  for (const daysAgo of [29, 14]) {
    await saveBaselineCheckpoint(database, {
      localDate: addDays(today, -daysAgo),
    });
  }
}
