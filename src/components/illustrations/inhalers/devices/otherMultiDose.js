import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { INK, PAPER } from '../palette';
import { Arrow } from '../parts/cues';
import { PinchingHand } from '../parts/hands';
import { Leaflet } from '../parts/objects';
import { DoseCounter, Transform, WHITE_PAINT } from '../parts/shapes';
import {
  createBreathingScenes,
  RepeatScene,
  RinseScene,
  WipeScene,
} from '../sharedScenes';

const OPEN_CAP_ANGLE = 110;

/** A powder inhaler of no brand, with its origin at the tip of the mouthpiece. */
function PowderInhaler({ capAngle = OPEN_CAP_ANGLE, ...transform }) {
  return (
    <Transform {...transform}>
      <Rect x={-44} y={-14} width={44} height={28} rx={7} {...WHITE_PAINT} />
      <Stroke d="M-5-6V6" color={INK} width={4} />
      <Rect x={-104} y={-84} width={68} height={108} rx={24} {...WHITE_PAINT} />
      <Rect x={-103} y={-56} width={66} height={28} fill={PAPER.shade} />
      <DoseCounter x={-70} y={-4} />
      <Transform x={-38} y={20} angle={capAngle}>
        <Path d="M0 0v-40h28q16 0 16 16v8Q44 0 28 0z" fill={PAPER.shade} />
      </Transform>
    </Transform>
  );
}

function HeldPowderInhaler() {
  return (
    <PinchingHand x={-74} y={-30} span={108}>
      <PowderInhaler />
    </PinchingHand>
  );
}

function Portrait() {
  return <PowderInhaler x={62} y={38} scale={1.25} capAngle={0} />;
}

function LeafletScene() {
  return (
    <>
      <PowderInhaler x={140} y={148} capAngle={0} />
      <Leaflet x={228} y={118} scale={1.1} />
    </>
  );
}

export const OTHER_MULTI_DOSE_SCENES = {
  ...createBreathingScenes(HeldPowderInhaler),
  portrait: Portrait,
  load: LeafletScene,
  close: () => (
    <>
      <PowderInhaler x={204} y={134} scale={1.2} capAngle={75} />
      <Arrow from={[238, 192]} via={[270, 150]} to={[228, 118]} />
    </>
  ),
  repeat: () => (
    <RepeatScene>
      <Portrait />
    </RepeatScene>
  ),
  rinse: RinseScene,
  priming: LeafletScene,
  cleaning: () => (
    <WipeScene>
      <PowderInhaler />
    </WipeScene>
  ),
};
