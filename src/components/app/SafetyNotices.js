import { DISCLAIMER, EMERGENCY_NOTICE } from '../../content/notices';
import { Notice } from '../common/Notice';

export const SAFETY_NOTICES_TEXT = [DISCLAIMER, EMERGENCY_NOTICE]
  .map(({ title, message }) => `${title}. ${message}`)
  .join(' ');

export function SafetyNotices() {
  return (
    <>
      <Notice icon="stethoscope" {...DISCLAIMER} />
      <Notice tone="red" icon="phone" {...EMERGENCY_NOTICE} />
    </>
  );
}
