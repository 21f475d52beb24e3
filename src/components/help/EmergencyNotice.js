import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { ButtonRow } from '../common/ButtonRow';
import { GetHelpButton } from '../common/GetHelpButton';
import { Notice } from '../common/Notice';
import { EmergencyCallButton } from './CallButtons';

/** States the emergency sign that was recorded (`title`), with the emergency call and Get Help. */
export function EmergencyNotice({ title, isAlert = true }) {
  const { numberText } = useEmergencyNumber();
  return (
    <Notice
      tone="red"
      title={title}
      message={`This can be an emergency. If it is happening now, call ${numberText}. If it has passed, contact your clinician.`}
      isAlert={isAlert}
    >
      <ButtonRow>
        <EmergencyCallButton />
        <GetHelpButton variant="dangerSurface" />
      </ButtonRow>
    </Notice>
  );
}
