import { updateDose } from '../../database/doseRepository';
import { SNOOZE_DURATION_MS } from '../../domain/reminders/doseReminders';
import { recordDoses } from '../intakes';
import { syncDoseEvents } from '../syncDoseEvents';
import { rebuildReminders } from './rebuildReminders';

/** Handles a notification event in the foreground, in the background or at a cold start. */
export async function handleReminderEvent(services, { type, payload }) {
  try {
    await syncDoseEvents(services);
    if (type === 'taken') {
      await recordDoses(services, {
        doseIds: payload.doseIds,
        status: 'taken',
      });
    } else if (type === 'snooze') {
      await updateDose(services.database, payload.doseIds[0], {
        snoozedUntil: services.clock.getNow() + SNOOZE_DURATION_MS,
      });
    }
  } finally {
    await rebuildReminders(services);
  }
}
