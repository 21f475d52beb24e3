import { Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { CLEAR_PLASTIC, GRAY, GREEN, INK } from '../palette';
import { Arrow, Click, Inset, MotionLines } from '../parts/cues';
import { PinchingHand, PointingHand } from '../parts/hands';
import { RunningFaucet, TrashCan } from '../parts/objects';
import { Head } from '../parts/Person';
import {
  GRAY_PAINT,
  GroundShadow,
  Highlight,
  Transform,
  WHITE_PAINT,
} from '../parts/shapes';
import {
  createBreathingScenes,
  InhaleScene,
  RinseScene,
} from '../sharedScenes';

const OPEN_LID_ANGLE = -150;
const OPEN_MOUTHPIECE_ANGLE = -88;

function Capsule(transform) {
  return (
    <Transform {...transform}>
      <Rect x={-8} y={-19} width={16} height={38} rx={8} fill={GREEN.base} />
      <Path d="M-8 0H8v11a8 8 0 0 1-16 0z" fill={GREEN.shade} />
    </Transform>
  );
}

/** Upright, with its origin at the top of the chamber. The lid and mouthpiece hinge on the left. */
function HandiHaler({
  lidAngle = OPEN_LID_ANGLE,
  mouthpieceAngle = 0,
  hasCapsule = false,
  isPressed = false,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <Transform x={-48} angle={mouthpieceAngle}>
        <Path
          d="M4 0v-9c20-2 26-14 28-42q16-7 32 0c2 28 8 40 28 42v9z"
          {...WHITE_PAINT}
        />
      </Transform>
      <Transform x={-48} angle={lidAngle}>
        <Path d="M0 0c0-36 20-58 48-58S96-36 96 0z" {...GRAY_PAINT} />
        <Highlight d="M14-14q4-24 22-31" />
      </Transform>
      <Rect
        x={isPressed ? 24 : 34}
        y={7}
        width={32}
        height={28}
        rx={10}
        fill={GREEN.base}
      />
      <Path d="M-48 0h96c2 38-18 62-48 62S-50 38-48 0z" {...GRAY_PAINT} />
      <Highlight d="M-37 13q2 22 14 32" />
      <Rect
        x={-12}
        y={10}
        width={24}
        height={40}
        rx={12}
        {...GRAY_PAINT}
        fill={CLEAR_PLASTIC}
      />
      {mouthpieceAngle !== 0 && <Ellipse rx={13} ry={5} fill={INK} />}
      {hasCapsule && <Capsule y={30} scale={0.8} />}
    </Transform>
  );
}

function HeldHandiHaler() {
  return (
    <PinchingHand x={-104} span={68}>
      <HandiHaler x={-54} angle={90} isMirrored hasCapsule lidAngle={-175} />
    </PinchingHand>
  );
}

function RattleScene() {
  return (
    <>
      <InhaleScene isSlow>
        <HeldHandiHaler />
      </InhaleScene>
      <Inset x={56} y={52} scale={0.9}>
        <Capsule angle={14} scale={1.2} />
        <MotionLines d="M-19-12q-5 10-2 20M-29-10q-3 7-1 14M19 12q5-10 2-20M29 10q3-7 1-14" />
      </Inset>
    </>
  );
}

const { exhale, hold } = createBreathingScenes(HeldHandiHaler);

export const CAPSULE_SCENES = {
  portrait: () => (
    <>
      <HandiHaler x={18} y={18} lidAngle={-95} scale={0.92} />
      <Capsule x={66} y={-40} angle={28} scale={1.2} />
    </>
  ),
  open: () => (
    <>
      <GroundShadow x={196} radius={60} />
      <HandiHaler x={196} y={144} mouthpieceAngle={-55} />
      <Arrow from={[250, 124]} via={[254, 62]} to={[206, 38]} />
    </>
  ),
  load: () => (
    <>
      <GroundShadow x={170} radius={60} />
      <HandiHaler x={170} y={144} mouthpieceAngle={OPEN_MOUTHPIECE_ANGLE} />
      <Capsule x={170} y={56} scale={1.25} />
      <Arrow from={[170, 92]} to={[170, 128]} />
      <Inset x={260} y={60} scale={1.2} isProhibited>
        <Head x={-4} y={14} scale={0.38} mouth="pursed" />
        <Capsule x={-21} y={14} angle={90} scale={0.65} />
      </Inset>
    </>
  ),
  close: () => (
    <>
      <GroundShadow x={196} radius={60} />
      <HandiHaler x={196} y={144} mouthpieceAngle={-8} hasCapsule />
      <Arrow from={[150, 52]} via={[226, 34]} to={[232, 102]} />
      <Click x={250} y={134} angle={65} />
    </>
  ),
  pierce: () => (
    <>
      <HandiHaler x={146} y={112} hasCapsule isPressed scale={0.9} />
      <PointingHand x={197} y={132} angle={-70} scale={0.75} isMirrored />
      <Arrow from={[256, 92]} to={[206, 92]} />
    </>
  ),
  exhale,
  inhale: RattleScene,
  hold,
  exhaleAgain: exhale,
  inhaleAgain: RattleScene,
  holdAgain: hold,
  discard: () => (
    <>
      <HandiHaler
        x={140}
        y={92}
        angle={125}
        scale={0.68}
        mouthpieceAngle={OPEN_MOUTHPIECE_ANGLE}
      />
      <Capsule x={168} y={134} angle={-30} />
      <Arrow from={[202, 116]} via={[210, 128]} to={[208, 148]} width={5} />
      <TrashCan x={182} y={164} />
    </>
  ),
  rinse: RinseScene,
  priming: () => (
    <>
      <HandiHaler x={88} y={118} lidAngle={0} />
      <Rect x={190} y={46} width={80} height={144} rx={8} {...GRAY_PAINT} />
      <Stroke d="M192 94h76M192 142h76" color={GRAY.shade} width={2} />
      {[70, 118, 166].map(y => (
        <Transform key={y} x={230} y={y}>
          <Stroke d="M-14 0h28" color={CLEAR_PLASTIC} width={28} />
          <Capsule angle={90} />
        </Transform>
      ))}
    </>
  ),
  cleaning: () => (
    <>
      <RunningFaucet x={196} y={66} />
      <HandiHaler
        x={196}
        y={152}
        scale={0.9}
        mouthpieceAngle={OPEN_MOUTHPIECE_ANGLE}
      />
    </>
  ),
};
