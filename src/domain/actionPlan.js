import * as v from 'valibot';
import { ZONES } from './checkIns';
import { createOptionalTextSchema } from './fieldSchemas';
import { optionalPhoneNumberSchema } from './phoneNumbers';

const MAX_ZONE_TEXT_LENGTH = 800;

function createZonesSchema(textSchema) {
  const zoneSchema = v.object({ signs: textSchema, steps: textSchema });
  return v.object(v.entriesFromList(ZONES, zoneSchema));
}

/** The stored value of actionPlan.zones. A text that the user left blank is null. */
export const actionPlanZonesSchema = createZonesSchema(v.nullable(v.string()));

export const actionPlanFormSchema = v.object({
  zones: createZonesSchema(createOptionalTextSchema(MAX_ZONE_TEXT_LENGTH)),
  clinicianPhone: optionalPhoneNumberSchema,
  emergencyNumber: optionalPhoneNumberSchema,
});

/** `plan` is null until the user saves one. */
export function getActionPlanFormValues(plan) {
  const getZoneValues = zone => ({
    signs: plan?.zones[zone].signs ?? '',
    steps: plan?.zones[zone].steps ?? '',
  });
  return {
    zones: Object.fromEntries(ZONES.map(zone => [zone, getZoneValues(zone)])),
    clinicianPhone: plan?.clinicianPhone ?? '',
    emergencyNumber: plan?.emergencyNumber ?? '',
  };
}

export function isActionPlanEmpty(plan) {
  return !(
    plan?.clinicianPhone ||
    plan?.emergencyNumber ||
    ZONES.some(zone => plan?.zones[zone].signs || plan?.zones[zone].steps)
  );
}

/** Returns the non-blank lines of a zone's `text`, without the bullet that a user may type. */
export function splitPlanLines(text) {
  return text
    .split('\n')
    .map(line => line.trim().replace(/^[-*•]\s+/, ''))
    .filter(Boolean);
}
