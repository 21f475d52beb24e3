import { Circle, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { CLEAR_PLASTIC, GRAY, INK, RED, TEAL, WHITE } from '../palette';
import { Arrow, Click, Mist } from '../parts/cues';
import { Finger, GrippingHand } from '../parts/hands';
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
  RepeatScene,
  RinseScene,
  SealScene,
  WipeScene,
} from '../sharedScenes';

const OPEN_CAP_ANGLE = -165;

/** Upright and centered on the origin. The cap hinges on the left, opposite the button. */
function Respimat({ capAngle = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <Rect
        x={-24}
        y={4}
        width={48}
        height={80}
        rx={12}
        {...WHITE_PAINT}
        fill={CLEAR_PLASTIC}
      />
      <Rect x={-12} y={10} width={24} height={64} rx={5} fill={GRAY.shade} />
      <Highlight d="M-4 26v38" />
      <Rect
        x={14}
        y={-46}
        width={18}
        height={24}
        rx={7}
        {...GRAY_PAINT}
        fill={GRAY.shade}
      />
      <Path d="M-24 16v-62l7-10 2-24h30l2 24 7 10v62z" {...GRAY_PAINT} />
      <Stroke d="M0-58v8" color={INK} width={6} />
      <Rect x={-23} y={-16} width={46} height={26} fill={WHITE.base} />
      <Stroke d="M-15-8H4M-15 2H-2M15-10v8" color={TEAL.base} width={4} />
      <Stroke d="M15 2v2" color={RED} width={4} />
      <Transform x={-25} y={-42} angle={capAngle}>
        <Path
          d="M0 0v-22q0-20 20-20h12q24 0 27 22v44H42Q34 0 0 0z"
          fill={TEAL.base}
        />
        <Highlight d="M10-12v-10q0-9 9-10" />
        <Circle r={5} fill={TEAL.shade} />
      </Transform>
    </Transform>
  );
}

function LevelRespimat() {
  return <Respimat x={-80} angle={90} isMirrored capAngle={OPEN_CAP_ANGLE} />;
}

function HeldRespimat() {
  return (
    <GrippingHand x={-124} thickness={48}>
      <LevelRespimat />
    </GrippingHand>
  );
}

function UprightScene({ capAngle, children }) {
  return (
    <>
      <GroundShadow radius={50} />
      <Respimat x={160} y={122} capAngle={capAngle} />
      {children}
    </>
  );
}

export const SOFT_MIST_SCENES = {
  ...createBreathingScenes(HeldRespimat),
  portrait: Respimat,
  load: () => (
    <UprightScene>
      <Arrow from={[112, 158]} via={[156, 200]} to={[212, 158]} />
      <Click x={190} y={130} angle={65} />
    </UprightScene>
  ),
  open: () => (
    <UprightScene capAngle={OPEN_CAP_ANGLE}>
      <Arrow from={[150, 24]} via={[60, 4]} to={[52, 84]} />
    </UprightScene>
  ),
  seal: () => (
    <SealScene>
      <HeldRespimat />
    </SealScene>
  ),
  inhale: () => (
    <InhaleScene isSlow>
      <Finger d="M-104-14q2-38 26-38l28 8" />
      <HeldRespimat />
      <Arrow from={[-52, -116]} to={[-52, -72]} width={10} />
    </InhaleScene>
  ),
  close: () => (
    <UprightScene capAngle={-55}>
      <Arrow from={[176, 22]} via={[216, 30]} to={[212, 76]} />
    </UprightScene>
  ),
  repeat: () => (
    <RepeatScene>
      <Respimat />
    </RepeatScene>
  ),
  rinse: RinseScene,
  priming: () => (
    <>
      <GroundShadow />
      <Respimat
        x={160}
        y={76}
        angle={180}
        scale={0.75}
        isMirrored
        capAngle={OPEN_CAP_ANGLE}
      />
      <Arrow from={[236, 102]} to={[194, 102]} />
      <Mist x={160} y={138} angle={90} scale={0.95} />
    </>
  ),
  cleaning: () => (
    <WipeScene>
      <LevelRespimat />
    </WipeScene>
  ),
};
