import { useAppTheme } from '../../context/ThemeContext';
import { getSessionPosition } from '../../domain/breathingSession';
import { useSessionCue } from '../../hooks/useSessionCue';
import { PhaseGuide } from './PhaseGuide';
import { PlayerControls } from './PlayerControls';
import { PlayerFrame } from './PlayerFrame';
import { SpokenCuesButton } from './SpokenCuesButton';

const HAPTIC_PATTERNS = {
  inhale: 'inhale',
  exhale: 'exhale',
  rest: 'selection',
};

/** The running or paused player. Picture, text, voice and haptics all follow `position`. */
export function ActiveSession({ plan, session }) {
  const { isLargeText } = useAppTheme();
  const isRunning = session.status === 'running';
  const position = getSessionPosition(plan, session.elapsedMs);
  useSessionCue({
    cueId: isRunning ? position.phaseStartMs : null,
    text: position.phase.cue,
    hapticPattern: HAPTIC_PATTERNS[position.phase.kind],
  });
  return (
    <PlayerFrame
      title={isLargeText ? null : plan.technique.title}
      action={<SpokenCuesButton />}
      isFooterPinned
      footer={<PlayerControls session={session} isRescue={plan.isRescue} />}
    >
      <PhaseGuide
        plan={plan}
        position={position}
        elapsedMs={session.elapsedMs}
        isRunning={isRunning}
      />
    </PlayerFrame>
  );
}
