import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { BROWN, GRAY, INK } from '../palette';
import { Arrow, Click } from '../parts/cues';
import { GrippingHand } from '../parts/hands';
import {
  DoseCounter,
  GroundShadow,
  Transform,
  WHITE_PAINT,
} from '../parts/shapes';
import {
  createBreathingScenes,
  RepeatScene,
  RinseScene,
  WipeScene,
} from '../sharedScenes';

function Cover(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-27 62V-48q0-20 27-20t27 20V62z" {...WHITE_PAINT} />
      <Stroke d="M-15-44v70" color={GRAY.base} width={5} />
      <Stroke d="M-25 50h50" color={GRAY.base} width={3} />
    </Transform>
  );
}

/** Upright without its cover, and centered on the origin. */
function Flexhaler(transform) {
  return (
    <Transform {...transform}>
      <Path
        d="M-23-40q0-14 6-22l1-16q16-5 32 0l1 16q6 8 6 22z"
        {...WHITE_PAINT}
      />
      <Stroke d="M-7-75H7" color={INK} width={4} />
      <Rect x={-23} y={-42} width={46} height={96} rx={3} {...WHITE_PAINT} />
      <DoseCounter y={-18} />
      <Stroke d="M-12 18h24M-7 29H7" color={BROWN.base} width={4} />
      <Rect x={-26} y={50} width={52} height={28} rx={6} fill={BROWN.base} />
      <Stroke
        d="M-18 57v14M-9 57v14M0 57v14M9 57v14M18 57v14"
        color={BROWN.shade}
        width={3.5}
      />
    </Transform>
  );
}

function LevelFlexhaler() {
  return <Flexhaler x={-78} angle={90} />;
}

function HeldFlexhaler() {
  return (
    <GrippingHand x={-104} thickness={46}>
      <LevelFlexhaler />
    </GrippingHand>
  );
}

function CoverScene({ children }) {
  return (
    <>
      <GroundShadow x={112} radius={50} />
      <Flexhaler x={112} y={132} scale={0.95} />
      <Cover x={228} y={122} angle={16} />
      {children}
    </>
  );
}

function TwistScene() {
  return (
    <>
      <Flexhaler x={160} y={98} />
      <Arrow from={[110, 174]} via={[160, 204]} to={[220, 168]} />
      <Arrow from={[210, 200]} via={[160, 230]} to={[100, 194]} />
      <Click x={198} y={138} angle={60} />
    </>
  );
}

export const FLEXHALER_SCENES = {
  ...createBreathingScenes(HeldFlexhaler),
  portrait: () => (
    <>
      <Flexhaler x={-34} />
      <Cover x={36} y={16} />
    </>
  ),
  open: () => (
    <CoverScene>
      <Arrow from={[116, 44]} via={[146, 2]} to={[204, 36]} />
    </CoverScene>
  ),
  load: TwistScene,
  repeat: () => (
    <RepeatScene>
      <Flexhaler />
    </RepeatScene>
  ),
  close: () => (
    <CoverScene>
      <Arrow from={[210, 38]} via={[146, 0]} to={[118, 44]} />
    </CoverScene>
  ),
  rinse: RinseScene,
  priming: TwistScene,
  cleaning: () => (
    <WipeScene>
      <LevelFlexhaler />
    </WipeScene>
  ),
};
