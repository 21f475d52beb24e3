/** Rules for a request `{ doseIds, status, actedAt?, isCorrection? }` to record doses. */
import { isDoseRecorded } from './doseStatus';

/** A dose that is already recorded changes only by a correction, so a repeated request is harmless. */
export function isDoseAffected(dose, { doseIds, isCorrection = false }) {
  return doseIds.includes(dose.id) && (isCorrection || !isDoseRecorded(dose));
}

/** The status 'due' removes a record. */
export function createDoseRecord({ status, actedAt }, now) {
  return { status, actedAt: status === 'due' ? null : (actedAt ?? now) };
}
