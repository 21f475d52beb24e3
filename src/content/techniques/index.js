/** The guided techniques. docs/behavior/breathing.md describes the fields. */
import { CONTROLLED } from './controlled';
import { HUFF_COUGH } from './huffCough';
import { PACED } from './paced';
import { PURSED_LIP } from './pursedLip';
import { SEATED_MOVEMENT } from './seatedMovement';

export const TECHNIQUES = [
  PURSED_LIP,
  CONTROLLED,
  HUFF_COUGH,
  PACED,
  SEATED_MOVEMENT,
];

/** Returns pursed-lip breathing when `techniqueId` is absent or unknown. */
export function getTechnique(techniqueId) {
  return TECHNIQUES.find(({ id }) => id === techniqueId) ?? PURSED_LIP;
}
