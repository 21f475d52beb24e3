import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { BLUE, GRAY, INK } from '../palette';
import { Arrow, Mist, MotionLines } from '../parts/cues';
import { PinchingHand } from '../parts/hands';
import { Leaflet } from '../parts/objects';
import {
  DoseCounter,
  GroundShadow,
  Highlight,
  Transform,
} from '../parts/shapes';
import {
  createBreathingScenes,
  InhaleScene,
  RinseScene,
  SealScene,
  WaitScene,
} from '../sharedScenes';

const PRESS_DEPTH = 12;

export function MeteredDoseCap(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-24-21H-2q9 0 9 9v24q0 9-9 9h-22z" fill={BLUE.shade} />
      <Stroke d="M-14-10v20M-5-10v20" color={BLUE.base} width={3} />
    </Transform>
  );
}

/** Seen from the side, with its origin at the tip of the mouthpiece. */
export function MeteredDose({
  hasCap = false,
  isPressed = false,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <Transform y={isPressed ? PRESS_DEPTH : 0}>
        <Rect
          x={-83}
          y={-126}
          width={34}
          height={44}
          rx={8}
          fill={GRAY.base}
          stroke={GRAY.shade}
          strokeWidth={2}
        />
        <Highlight d="M-74-117v24" />
      </Transform>
      <Path
        d="M-90-96q0-4 4-4h40q4 0 4 4v70q0 10 10 10H-4q4 0 4 4v24q0 4-4 4l-56 4q-30 0-30-30z"
        fill={BLUE.base}
      />
      <Stroke d="M-27-14v30" color={BLUE.shade} width={3} />
      <Stroke d="M-3-10v20" color={INK} width={5} />
      <Highlight d="M-80-88v50" />
      <DoseCounter x={-62} y={-10} scale={0.9} />
      {hasCap && <MeteredDoseCap />}
    </Transform>
  );
}

export function HeldMeteredDose({ isPressed = false, ...transform }) {
  const depth = isPressed ? PRESS_DEPTH : 0;
  return (
    <Transform {...transform}>
      <PinchingHand x={-66} y={-53 + depth / 2} span={146 - depth}>
        <MeteredDose isPressed={isPressed} />
      </PinchingHand>
      {isPressed && <Arrow from={[-66, -182]} to={[-66, -146]} width={9} />}
    </Transform>
  );
}

function Portrait() {
  return <MeteredDose x={42} y={54} hasCap />;
}

function CapScene({ children }) {
  return (
    <>
      <GroundShadow radius={115} />
      <MeteredDose x={160} y={180} scale={1.15} />
      <MeteredDoseCap x={262} y={180} scale={1.15} />
      {children}
    </>
  );
}

export const METERED_DOSE_SCENES = {
  ...createBreathingScenes(HeldMeteredDose),
  portrait: Portrait,
  open: () => (
    <CapScene>
      <Arrow from={[174, 180]} to={[220, 180]} />
    </CapScene>
  ),
  shake: () => (
    <>
      <HeldMeteredDose x={204} y={156} scale={0.78} />
      <MotionLines d="M124 30q22-10 44 0M132 18q14-6 28 0M172 198q16 4 30-6M180 210q12 2 22-4" />
      <Arrow from={[244, 110]} to={[244, 56]} />
      <Arrow from={[244, 110]} to={[244, 170]} />
    </>
  ),
  seal: () => (
    <SealScene>
      <HeldMeteredDose />
    </SealScene>
  ),
  inhale: () => (
    <InhaleScene isSlow>
      <HeldMeteredDose isPressed />
    </InhaleScene>
  ),
  repeat: () => (
    <WaitScene>
      <MeteredDose x={42} y={54} />
    </WaitScene>
  ),
  close: () => (
    <CapScene>
      <Arrow from={[222, 180]} to={[176, 180]} />
    </CapScene>
  ),
  rinse: RinseScene,
  priming: () => (
    <>
      <HeldMeteredDose x={178} y={160} scale={0.8} isPressed />
      <Mist x={184} y={160} scale={1.5} />
    </>
  ),
  cleaning: () => (
    <>
      <MeteredDose x={136} y={172} />
      <Leaflet x={224} y={120} />
    </>
  ),
};
