import { MEDICATION_TYPE_DETAILS } from '../../content/medicationTypes';
import { IconBadge } from '../common/IconBadge';

export function MedicationBadge({ type, isRescue = false, size }) {
  const { icon, tone } = MEDICATION_TYPE_DETAILS[type];
  return <IconBadge icon={icon} tone={isRescue ? 'red' : tone} size={size} />;
}
