import { listAppointmentsByDateRange } from '../database/appointmentRepository';
import { listBreathingSessionsByDateRange } from '../database/breathingRepository';
import { listCheckInsByDateRange } from '../database/checkInRepository';
import { listExacerbationsByDateRange } from '../database/exacerbationRepository';
import { listUsesByDateRange } from '../database/medicationUseRepository';
import { listReadingsByDateRange } from '../database/readingRepository';
import { listSputumEntriesByDateRange } from '../database/sputumRepository';
import { createCalendarDays } from '../domain/calendar';

/** Lists the days of `range` with every record except doses, which are read for one day at a time. */
export async function listCalendarDays({ database }, { range, today }) {
  const records = {
    appointments: await listAppointmentsByDateRange(database, range),
    exacerbations: await listExacerbationsByDateRange(database, range),
    checkIns: await listCheckInsByDateRange(database, range),
    readings: await listReadingsByDateRange(database, range),
    sputumEntries: await listSputumEntriesByDateRange(database, range),
    uses: await listUsesByDateRange(database, range),
    sessions: await listBreathingSessionsByDateRange(database, range),
  };
  return createCalendarDays(records, range, today);
}
