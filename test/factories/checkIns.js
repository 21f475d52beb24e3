import { insertCheckIns } from '../../dev/sampleData/bulkInserts';
import { saveActionPlan } from '../../src/database/actionPlanRepository';
import { calculateCheckInZone } from '../../src/domain/checkIns';
import { getTrailingRange, listDates } from '../../src/domain/dates';

export function buildCheckIn(overrides) {
  const answers = {
    localDate: '2027-03-02',
    breathlessness: 3,
    sputumChange: 'none',
    energy: 4,
    sleep: 4,
    note: null,
    ...overrides,
  };
  const zone = calculateCheckInZone(answers);
  return {
    id: `check-in-${answers.localDate}`,
    zone,
    peakZone: zone,
    ...answers,
  };
}

/** Stores one check-in for each of `breathlessnessValues`, on consecutive days through `endDate`. */
export function addDailyCheckIns({ database }, breathlessnessValues, endDate) {
  const dates = listDates(
    getTrailingRange(endDate, breathlessnessValues.length),
  );
  return insertCheckIns(
    database,
    dates.map((localDate, index) =>
      buildCheckIn({ localDate, breathlessness: breathlessnessValues[index] }),
    ),
  );
}

export function addTestActionPlan({ database, clock }, overrides) {
  return saveActionPlan(database, {
    zones: {
      green: { signs: 'Usual cough', steps: 'Walk every day' },
      yellow: { signs: 'More mucus', steps: 'Call the clinic' },
      red: { signs: 'Breathless at rest', steps: 'Sit up\nUnlock the door' },
    },
    clinicianPhone: '(617) 555-0142',
    emergencyNumber: '112',
    updatedAt: clock.getNow(),
    ...overrides,
  });
}

export function buildExacerbation(overrides) {
  return {
    id: `exacerbation-${overrides?.startDate ?? 'default'}`,
    startDate: '2027-02-10',
    endDate: '2027-02-14',
    tookSteroids: false,
    tookAntibiotics: false,
    hadEmergencyVisit: false,
    hadHospitalStay: false,
    note: null,
    ...overrides,
  };
}
