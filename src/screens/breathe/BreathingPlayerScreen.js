import { useState } from 'react';
import { BreathingPlayer } from '../../components/breathing/BreathingPlayer';
import { getTechnique } from '../../content/techniques';
import { createSessionPlan } from '../../domain/breathingSession';
import { useTechniqueSettings } from '../../hooks/useTechniqueSettings';

/** Plays the technique `techniqueId` at its remembered pace and length. */
export function BreathingPlayerScreen({ route }) {
  const technique = getTechnique(route.params?.techniqueId);
  const { settings } = useTechniqueSettings(technique);
  const [plan] = useState(() => createSessionPlan(technique, settings));
  return <BreathingPlayer plan={plan} />;
}
