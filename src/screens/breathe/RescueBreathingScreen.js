import { BreathingPlayer } from '../../components/breathing/BreathingPlayer';
import { PURSED_LIP } from '../../content/techniques/pursedLip';
import { createRescuePlan } from '../../domain/breathingSession';

const RESCUE_PLAN = createRescuePlan(PURSED_LIP);

/**
 * "Short of breath?". It reads nothing from the database, so it also works before onboarding and
 * after a storage failure. A new `requestedAt`, from the launcher shortcut, starts a new session.
 */
export function RescueBreathingScreen({ route }) {
  return <BreathingPlayer key={route.params?.requestedAt} plan={RESCUE_PLAN} />;
}
