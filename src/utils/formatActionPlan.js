/** The action plan as text for the Listen button. `plan` can be null or undefined. */
import { ZONE_LABELS } from '../content/checkIn';
import { BLANK_FIELD_TEXT } from '../content/emergency';
import { ZONES } from '../domain/checkIns';

export function formatZoneSteps(plan, zone) {
  const steps = plan?.zones[zone].steps;
  return steps ? `Your ${zone} zone steps.\n${steps}` : '';
}

export function formatActionPlan(plan) {
  return ZONES.map(zone => {
    const { signs, steps } = plan?.zones[zone] ?? {};
    return [
      `${ZONE_LABELS[zone]}.`,
      `My signs: ${signs ?? BLANK_FIELD_TEXT}`,
      `My steps: ${steps ?? BLANK_FIELD_TEXT}`,
    ].join('\n');
  }).join('\n');
}
