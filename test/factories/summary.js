import {
  insertAppointments,
  insertCheckIns,
  insertExacerbations,
} from '../../dev/sampleData/bulkInserts';
import { createTrackerServices } from './trackers';

export function buildQuestion(text, isAsked = false) {
  return { id: text, text, isAsked };
}

export function buildAppointment(overrides) {
  return {
    id: 'appointment-1',
    startsAt: '2027-04-02T10:30',
    clinicianName: 'Dr. Okafor',
    location: null,
    questions: [],
    notes: null,
    reminderOn: false,
    ...overrides,
  };
}

/** Test services at 2027-03-30T09:30 whose database holds the given records. */
export async function createSummaryServices({
  appointments = [],
  checkIns = [],
  exacerbations = [],
  ...trackerOptions
} = {}) {
  const services = await createTrackerServices({
    now: '2027-03-30T09:30',
    ...trackerOptions,
  });
  await insertAppointments(services.database, appointments);
  await insertCheckIns(services.database, checkIns);
  await insertExacerbations(services.database, exacerbations);
  return services;
}
