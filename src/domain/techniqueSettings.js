/** The pace and length that the user last chose for each technique. */
import * as v from 'valibot';

export const COUNT_DURATIONS_MS = { slow: 1250, medium: 1000, fast: 800 };
export const DEFAULT_PACE = 'medium';

/** The stored value of the `techniqueSettings` preference, keyed by technique id. */
export const techniqueSettingsSchema = v.record(
  v.string(),
  v.strictObject({
    pace: v.picklist(Object.keys(COUNT_DURATIONS_MS)),
    length: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

/** A stored length that `technique` does not offer is ignored, so every session stays bounded. */
export function getTechniqueSettings(technique, techniqueSettings) {
  const { pace = DEFAULT_PACE, length } = techniqueSettings[technique.id] ?? {};
  return {
    pace,
    length: technique.lengthOptions.includes(length)
      ? length
      : technique.defaultLength,
  };
}
