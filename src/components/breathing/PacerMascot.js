import { Mascot } from '../illustrations/mascot/Mascot';
import { BreathScale } from './BreathScale';

const MASCOT_SIZE_RATIO = 0.68;
const POSES_BY_PHASE_KIND = {
  inhale: 'inhale',
  exhale: 'exhale',
  rest: 'idle',
};

export function PacerMascot({ size, phaseKind, motion }) {
  return (
    <BreathScale motion={motion} minScale={0.82}>
      <Mascot
        pose={POSES_BY_PHASE_KIND[phaseKind]}
        size={size * MASCOT_SIZE_RATIO}
      />
    </BreathScale>
  );
}
