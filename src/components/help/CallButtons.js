import { getDialUrl } from '../../domain/phoneNumbers';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGetActionPlanQuery } from '../../store/actionPlanApi';
import { Button } from '../common/Button';
import { RouteButton } from '../common/RouteButton';

/** Opens the dialer. On a device without one, it shows the number to dial. */
export function CallButton({ phoneNumber, ...buttonProps }) {
  const openUrl = useOpenUrl();
  const failureMessage = `The call did not start. Dial ${phoneNumber} on a phone.`;
  return (
    <Button
      icon="phone"
      variant="outlined"
      onPress={() => openUrl(getDialUrl(phoneNumber), failureMessage)}
      {...buttonProps}
    />
  );
}

export function EmergencyCallButton({ variant = 'danger', style }) {
  const { phoneNumber, buttonLabel } = useEmergencyNumber();
  return (
    <CallButton
      phoneNumber={phoneNumber}
      label={buttonLabel}
      variant={variant}
      style={style}
    />
  );
}

/** Calls the plan's clinician number, or offers to add one. */
export function ClinicianCallButton() {
  const { data: plan, isSuccess } = useGetActionPlanQuery();
  if (plan?.clinicianPhone) {
    return (
      <CallButton phoneNumber={plan.clinicianPhone} label="Call my clinician" />
    );
  }
  return (
    isSuccess && (
      <RouteButton
        routeName="ActionPlanForm"
        params={{ section: 'phones' }}
        label="Add my clinician’s number"
        icon="phone-plus"
        variant="outlined"
      />
    )
  );
}
