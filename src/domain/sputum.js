const DISCOLORED_COLORS = ['yellow', 'green', 'brown'];

export const SPUTUM_COLORS = ['clear', 'white', ...DISCOLORED_COLORS];

/**
 * Returns why `color` needs the clinician reminder, or null.
 * @param precedingRun `{ color, startDate }` of the entries directly before; null for a first entry
 */
export function getColorFinding(color, precedingRun) {
  if (precedingRun && precedingRun.color !== color) {
    return { kind: 'changed', color, previousColor: precedingRun.color };
  }
  if (!DISCOLORED_COLORS.includes(color)) {
    return null;
  }
  return precedingRun
    ? { kind: 'continued', color, startDate: precedingRun.startDate }
    : { kind: 'first', color };
}
