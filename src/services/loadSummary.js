import { findPrep } from '../database/appointmentRepository';
import { listCheckInsByDateRange } from '../database/checkInRepository';
import { listExacerbationsByDateRange } from '../database/exacerbationRepository';
import { listMedications } from '../database/medicationRepository';
import { listUsesByDateRange } from '../database/medicationUseRepository';
import { getProfile } from '../database/profileRepository';
import { getQuitState } from '../database/quitRepository';
import { listReadingsByDateRange } from '../database/readingRepository';
import { listSputumEntriesByDateRange } from '../database/sputumRepository';
import { getLocalDate, getTrailingRange } from '../domain/dates';
import { getExacerbationYearRange } from '../domain/exacerbations';
import { createSummary, SUMMARY_DAY_COUNT } from '../domain/summary';
import { listBaselineChanges } from './baselineChanges';
import { listDoses } from './listDoses';

/**
 * Loads the summary of the 30 days that end now, from one snapshot of the database. Without an
 * `appointmentId` it has the questions and notes that Appointment Prep shows first.
 */
export function loadSummary(services, { appointmentId } = {}) {
  const now = services.clock.getNow();
  const today = getLocalDate(now);
  const range = getTrailingRange(today, SUMMARY_DAY_COUNT);
  return services.database.runTransaction(async database =>
    createSummary({
      now,
      range,
      is24HourClock: services.clock.getIs24HourClock(),
      displayName: (await getProfile(database)).displayName,
      prep: await findPrep(database, { appointmentId, today }),
      checkIns: await listCheckInsByDateRange(database, range),
      readings: await listReadingsByDateRange(database, range),
      sputumEntries: await listSputumEntriesByDateRange(database, range),
      medications: await listMedications(database),
      doses: await listDoses({ ...services, database }, range),
      uses: await listUsesByDateRange(database, range),
      baselineChanges: await listBaselineChanges(
        { ...services, database },
        range,
      ),
      exacerbations: await listExacerbationsByDateRange(
        database,
        getExacerbationYearRange(today),
      ),
      quitState: await getQuitState(database),
    }),
  );
}
