import { sortBy } from '../collections';
import { addDays, getInstant, getLocalDate, getLocalTime } from '../dates';
import { findDoseAfterDate } from '../doseSchedule';
import { getDoseStatus } from '../doseStatus';
import { listDoseReminders } from './doseReminders';
import {
  listAppointmentReminders,
  listCheckInReminders,
  listSupplyReminders,
} from './otherReminders';

const WINDOW_DAY_COUNT = 7;
// Android allows 50 pending notifications. One is left for the test reminder.
export const MAX_PLANNED_COUNT = 49;
export const REOPEN_SENTENCE = 'Open Meadowlark to keep reminders coming.';

/** The dates whose doses and check-ins the plan needs. A dose of yesterday can still be due. */
export function getReminderRange(now) {
  const today = getLocalDate(now);
  return {
    startDate: addDays(today, -1),
    endDate: addDays(today, WINDOW_DAY_COUNT),
  };
}

/** Keeps the doses inside the window, plus the next dose of each medication that has none there. */
function selectDoses({ doses, medications, range, now }, windowEnd) {
  const nextDoses = medications.map(
    medication =>
      doses.find(
        dose =>
          dose.medicationId === medication.id &&
          getDoseStatus(dose, now) === 'upcoming',
      ) ?? findDoseAfterDate(medication, range.endDate),
  );
  return [
    ...doses.filter(dose => dose.scheduledAt <= windowEnd),
    ...nextDoses.filter(dose => dose?.scheduledAt > windowEnd),
  ];
}

/**
 * Returns the `futureReminders` to schedule, soonest first, and the `elapsedIds` of reminders whose
 * time has come and that still apply. An elapsed reminder is displayed, or is still in `pendingIds`
 * because the system delays it, and must not be cancelled in either case.
 * @param records `{ doses, medications, appointments, checkIns, preferences, range, now }`
 */
export function planReminders(records, pendingIds) {
  const { range, now } = records;
  const windowEnd = getInstant(range.endDate, getLocalTime(now));
  const reminders = [
    ...listDoseReminders({
      ...records,
      doses: selectDoses(records, windowEnd),
    }),
    ...listCheckInReminders(records).filter(
      ({ firesAt }) => firesAt <= windowEnd,
    ),
    ...listSupplyReminders(records),
    ...listAppointmentReminders(records),
  ];
  const elapsedIds = reminders
    .filter(({ firesAt }) => firesAt <= now)
    .map(({ id }) => id);
  const delayedCount = elapsedIds.filter(id => pendingIds.includes(id)).length;
  const soonestReminders = sortBy(
    reminders.filter(({ firesAt }) => firesAt > now),
    ({ firesAt }) => firesAt,
  ).slice(0, MAX_PLANNED_COUNT - delayedCount);
  const finalReminders = [
    soonestReminders.findLast(({ firesAt }) => firesAt <= windowEnd),
    soonestReminders.at(-1),
  ];
  return {
    elapsedIds,
    futureReminders: soonestReminders.map(reminder =>
      finalReminders.includes(reminder)
        ? { ...reminder, body: `${reminder.body} ${REOPEN_SENTENCE}` }
        : reminder,
    ),
  };
}
