import { US_EMERGENCY_NUMBER } from '../domain/phoneNumbers';
import { useGetActionPlanQuery } from '../store/actionPlanApi';
import { DATA_ONLY } from '../store/hookOptions';

const FALLBACK = {
  phoneNumber: US_EMERGENCY_NUMBER,
  numberText: 'your local emergency number',
  buttonLabel: `Call ${US_EMERGENCY_NUMBER} (US)`,
};

/**
 * Returns the emergency `phoneNumber`, its `numberText` for a sentence and its `buttonLabel`. It
 * never waits for the database: without a readable stored number it returns the US number.
 */
export function useEmergencyNumber() {
  const { data: plan } = useGetActionPlanQuery(undefined, DATA_ONLY);
  const phoneNumber = plan?.emergencyNumber;
  return phoneNumber
    ? {
        phoneNumber,
        numberText: phoneNumber,
        buttonLabel: `Call ${phoneNumber}`,
      }
    : FALLBACK;
}
