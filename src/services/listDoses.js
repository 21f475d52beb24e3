import { listDosesByDateRange } from '../database/doseRepository';
import { listMedicationsStoredBefore } from '../database/medicationRepository';
import { getDoseDate, planDoses, sortDoses } from '../domain/doseSchedule';

/** Lists the stored and the planned doses of a date range in time order. It writes nothing. */
export function listDoses({ database }, range) {
  return database.runTransaction(async transaction => {
    const storedDoses = await listDosesByDateRange(transaction, range);
    const medications = await listMedicationsStoredBefore(
      transaction,
      range.endDate,
    );
    return sortDoses([
      ...storedDoses,
      ...medications.flatMap(medication => planDoses(medication, range)),
    ]);
  });
}

export async function listDosesByIds(services, doseIds) {
  const dates = doseIds.map(getDoseDate).sort();
  const doses =
    dates.length > 0
      ? await listDoses(services, {
          startDate: dates[0],
          endDate: dates.at(-1),
        })
      : [];
  return doses.filter(dose => doseIds.includes(dose.id));
}
