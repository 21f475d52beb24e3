import { insertProfile } from '../../src/database/profileRepository';
import { DAY_MS, getLocalDate } from '../../src/domain/dates';
import { seedAppointments } from './appointments';
import { seedBreathingSessions } from './breathing';
import { seedCheckIns } from './checkIns';
import { seedLookups } from './lookups';
import { seedMedications } from './medications';
import { listSampleDays } from './sampleDays';
import { seedTrackers } from './trackers';

const DAY_COUNTS = {
  empty: 0,
  typical: 30,
  'one-month': 30,
  'one-year': 365,
  'ten-years': 3653,
};
export const SCENARIO_NAMES = Object.keys(DAY_COUNTS);

const SEED_FUNCTIONS = [
  seedMedications,
  seedCheckIns,
  seedTrackers,
  seedAppointments,
  seedBreathingSessions,
  seedLookups,
];

/** Writes an onboarded profile and the scenario's invented records, which end at the clock's time. */
export function seedScenario(services, scenario) {
  const dayCount = DAY_COUNTS[scenario];
  if (dayCount === undefined) {
    throw new Error(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}: scenario=${scenario}`,
    );
  }
  const now = services.clock.getNow();
  const today = getLocalDate(now);
  const { createId } = services.ids;
  return services.database.runTransaction(async database => {
    await insertProfile(database, {
      id: createId(),
      displayName: dayCount > 0 ? 'Ruth' : null,
      zip: '02134',
      useLocation: false,
      onboardedAt: now - dayCount * DAY_MS,
      remindersEnabled: true,
    });
    const days = listSampleDays(today, dayCount);
    for (const seedRecords of dayCount > 0 ? SEED_FUNCTIONS : []) {
      await seedRecords({ database, createId, scenario, now, today, days });
    }
  });
}
