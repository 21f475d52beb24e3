import * as v from 'valibot';
import { createOptionalTextSchema } from './fieldSchemas';

/** In ascending order of severity. */
export const ZONES = ['green', 'yellow', 'red'];

const RED_BREATHLESSNESS = 8;
const YELLOW_BREATHLESSNESS = 5;
const UNANSWERED_MESSAGE = 'Answer all four questions.';

export function calculateCheckInZone({ breathlessness, sputumChange }) {
  if (breathlessness >= RED_BREATHLESSNESS) {
    return 'red';
  }
  return breathlessness >= YELLOW_BREATHLESSNESS || sputumChange === 'lots'
    ? 'yellow'
    : 'green';
}

/** Returns the most severe of `zones`, or 'green' when there is none. */
export function getPeakZone(zones) {
  return ZONES.findLast(zone => zones.includes(zone)) ?? 'green';
}

/** Returns true when `answers` give a less severe zone than `earlierZone`. */
export function isZoneLowered(answers, earlierZone) {
  return (
    ZONES.indexOf(calculateCheckInZone(answers)) < ZONES.indexOf(earlierZone)
  );
}

/** `isCorrection` is required when the answers replace a more severe `earlierZone`. */
export function createCheckInFormSchema(earlierZone) {
  return v.pipe(
    v.object({
      breathlessness: v.number(UNANSWERED_MESSAGE),
      sputumChange: v.string(UNANSWERED_MESSAGE),
      energy: v.number(UNANSWERED_MESSAGE),
      sleep: v.number(UNANSWERED_MESSAGE),
      note: createOptionalTextSchema(),
      isCorrection: v.nullable(v.boolean()),
    }),
    v.forward(
      v.check(
        values =>
          values.isCorrection !== null || !isZoneLowered(values, earlierZone),
        'Choose if things changed or it was a mistake.',
      ),
      ['isCorrection'],
    ),
  );
}

/** A second check-in of a day starts unanswered, and keeps only the note of `storedCheckIn`. */
export function getCheckInFormValues(storedCheckIn, isEditing) {
  const source = isEditing ? storedCheckIn : {};
  return {
    breathlessness: source.breathlessness ?? null,
    sputumChange: source.sputumChange ?? null,
    energy: source.energy ?? null,
    sleep: source.sleep ?? null,
    note: storedCheckIn?.note ?? '',
    // A peakZone above the zone means that the user already chose "Things changed".
    isCorrection: source.peakZone === source.zone ? null : false,
  };
}
