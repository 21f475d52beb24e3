import { listAppointmentsByDateRange } from '../../database/appointmentRepository';
import { listCheckInsByDateRange } from '../../database/checkInRepository';
import { listMedications } from '../../database/medicationRepository';
import { getProfile } from '../../database/profileRepository';
import { addDays } from '../../domain/dates';
import {
  getReminderRange,
  planReminders,
} from '../../domain/reminders/planReminders';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { listDoses } from '../listDoses';
import { loadPreferences } from '../preferences';
import { TEST_REMINDER_ID } from './sendTestReminder';

const APPOINTMENT_LOOKAHEAD_DAYS = 730;
// The Scheduler throws on a time that passes while the call is under way.
const MIN_LEAD_TIME_MS = 1000;

const enqueueRebuild = createTaskQueue();

// What this process last scheduled. It starts empty, so a cold start creates every reminder again:
// a force stop on Android clears the alarms and leaves their ids listed as pending.
const signaturesByScheduler = new WeakMap();

async function loadReminderPlan(services, pendingIds) {
  const { database, clock } = services;
  if (!(await getProfile(database))?.remindersEnabled) {
    return { futureReminders: [], elapsedIds: [] };
  }
  const now = clock.getNow();
  const range = getReminderRange(now);
  const appointmentRange = {
    ...range,
    endDate: addDays(range.startDate, APPOINTMENT_LOOKAHEAD_DAYS),
  };
  const records = {
    doses: await listDoses(services, range),
    medications: await listMedications(database),
    appointments: await listAppointmentsByDateRange(database, appointmentRange),
    checkIns: await listCheckInsByDateRange(database, range),
    preferences: await loadPreferences(services),
    range,
    now,
  };
  return planReminders(records, pendingIds);
}

async function applyReminderPlan(services) {
  const { scheduler, clock } = services;
  const pendingIds = await scheduler.listPendingIds();
  const displayedIds = (await scheduler.listDisplayedReminders()).map(
    ({ id }) => id,
  );
  const { futureReminders, elapsedIds } = await loadReminderPlan(
    services,
    pendingIds,
  );

  const validIds = new Set([
    TEST_REMINDER_ID,
    ...elapsedIds,
    ...futureReminders.map(({ id }) => id),
  ]);
  for (const obsoleteId of [...pendingIds, ...displayedIds].filter(
    id => !validIds.has(id),
  )) {
    await scheduler.cancelReminder(obsoleteId);
  }

  // The permission status decides between exact and inexact alarms.
  const permissionStatus = await scheduler.getPermissionStatus();
  const getSignature = reminder => JSON.stringify([reminder, permissionStatus]);
  const previousSignatures = signaturesByScheduler.get(scheduler) ?? new Set();
  signaturesByScheduler.delete(scheduler);
  for (const reminder of futureReminders) {
    const isUpToDate =
      pendingIds.includes(reminder.id) &&
      previousSignatures.has(getSignature(reminder));
    if (!isUpToDate) {
      await scheduler.scheduleReminder({
        ...reminder,
        firesAt: Math.max(reminder.firesAt, clock.getNow() + MIN_LEAD_TIME_MS),
      });
    }
  }
  signaturesByScheduler.set(
    scheduler,
    new Set(futureReminders.map(getSignature)),
  );
}

/** Makes the phone's pending and displayed notifications match the records. One rebuild runs at a time. */
export function rebuildReminders(services) {
  return enqueueRebuild(() => applyReminderPlan(services));
}
