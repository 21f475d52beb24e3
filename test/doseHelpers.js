/** Drives doses and reminders through the services, without rendering. */
import { getLocalDate, getLocalTime } from '../src/domain/dates';
import { getDoseStatus } from '../src/domain/doseStatus';
import { recordDoses } from '../src/services/intakes';
import { listDoses } from '../src/services/listDoses';
import { rebuildReminders } from '../src/services/reminders/rebuildReminders';
import { createTestServices, parseInstant } from './createTestServices';
import { addFullRegimen, addTestMedication } from './factories/medications';

const ENTRY_TIME = '2027-03-01T07:00';

export async function createServicesWithMedication(
  overrides,
  now = ENTRY_TIME,
) {
  const services = await createTestServices({ now });
  return {
    services,
    medicationId: await addTestMedication(services, overrides),
  };
}

export async function createServicesWithRegimen(options) {
  const services = await createTestServices({ now: ENTRY_TIME, ...options });
  await addFullRegimen(services);
  return services;
}

/** Moves the clock to 'YYYY-MM-DDTHH:mm' and displays the reminders that are then due. */
export function setClock({ clock, scheduler }, localDateTime) {
  clock.setNow(parseInstant(localDateTime));
  scheduler.fireDueReminders();
}

export function listDosesOn(services, startDate, endDate = startDate) {
  return listDoses(services, { startDate, endDate });
}

export async function countDoseStatuses(services, startDate, endDate) {
  const counts = {};
  for (const dose of await listDosesOn(services, startDate, endDate)) {
    const status = getDoseStatus(dose, services.clock.getNow());
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Takes today's doses at `localTime`, or the first `doseCount` of them. Resolves to their ids. */
export async function takeDoses(services, localTime, doseCount) {
  const doses = await listDosesOn(
    services,
    getLocalDate(services.clock.getNow()),
  );
  const doseIds = doses
    .filter(dose => dose.localTime === localTime)
    .slice(0, doseCount)
    .map(dose => dose.id);
  await recordDoses(services, { doseIds, status: 'taken' });
  return doseIds;
}

export async function rebuildAndListReminders(services) {
  await rebuildReminders(services);
  return services.scheduler.getPendingReminders();
}

export function formatFireTime({ firesAt }) {
  return `${getLocalDate(firesAt)}T${getLocalTime(firesAt)}`;
}
