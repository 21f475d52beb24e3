import { getInstant } from './dates';
import { isDoseOpen, isDoseRecorded } from './doseStatus';

/**
 * Moves an unrecorded dose to its wall-clock time in the current time zone, or returns the same
 * object when nothing changes. A dose that the clock jumped over is marked `isInTimeZoneGap`, so
 * it is never offered late, close to the next one.
 */
export function retimeDose(dose, now) {
  const scheduledAt = getInstant(dose.localDate, dose.localTime);
  if (isDoseRecorded(dose) || scheduledAt === dose.scheduledAt) {
    return dose;
  }
  const wasJumpedOver = scheduledAt < dose.scheduledAt && isDoseOpen(dose, now);
  const isInTimeZoneGap =
    scheduledAt <= now && (wasJumpedOver || dose.isInTimeZoneGap);
  return { ...dose, scheduledAt, snoozedUntil: null, isInTimeZoneGap };
}
