import { Circle, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { BLUE, INK, RED, WHITE } from '../palette';
import { Arrow, Click, Inset } from '../parts/cues';
import { Finger, PinchingHand } from '../parts/hands';
import {
  DoseCounter,
  GRAY_PAINT,
  GroundShadow,
  Transform,
  WHITE_PAINT,
} from '../parts/shapes';
import {
  createBreathingScenes,
  OpeningDateScene,
  RinseScene,
  SealScene,
  WipeScene,
} from '../sharedScenes';

const OPEN_COVER_ANGLE = 114;
const MOUTHPIECE_ANGLE = -14;

/** Upright and centered on the origin. The cover swings down the right side. */
function Ellipta({ coverAngle = 0, ...transform }) {
  return (
    <Transform {...transform}>
      <Transform y={-10} angle={MOUTHPIECE_ANGLE}>
        <Path d="M-20-38l6-27q14-5 28 0l6 27z" {...WHITE_PAINT} />
        <Stroke d="M-6-62H6" color={INK} width={3.5} />
      </Transform>
      <Path
        d="M-52-8a52 48 0 0 1 104 0v66q0 18-18 18h-68q-18 0-18-18z"
        {...GRAY_PAINT}
      />
      <Stroke d="M6-50 4-38M15-48l-4 11M24-45l-6 10" color={INK} width={3.5} />
      <Rect x={-40} y={46} width={62} height={20} rx={6} fill={WHITE.base} />
      <Stroke d="M-30 56h40" color={BLUE.base} width={6} />
      <DoseCounter x={-22} y={22} scale={1.6} />
      <Transform y={-10} angle={coverAngle}>
        <Path
          d="M-8 7-52-26q4-18 18-34Q0-82 34-60q14 16 18 34L8 7q-8 6-16 0z"
          fill={BLUE.base}
        />
        <Stroke d="M-12-60v18M0-62v20M12-60v18" color={BLUE.shade} width={4} />
        <Circle r={5} fill={BLUE.shade} />
      </Transform>
    </Transform>
  );
}

function LevelEllipta() {
  return (
    <Ellipta
      x={-76}
      y={-2}
      angle={90 - MOUTHPIECE_ANGLE}
      coverAngle={OPEN_COVER_ANGLE}
    />
  );
}

function HeldEllipta() {
  return (
    <PinchingHand x={-126} y={-14} span={106}>
      <LevelEllipta />
    </PinchingHand>
  );
}

function UprightScene({ coverAngle, children }) {
  return (
    <>
      <GroundShadow x={146} radius={70} />
      <Ellipta x={146} y={124} scale={1.08} coverAngle={coverAngle} />
      {children}
    </>
  );
}

export const ELLIPTA_SCENES = {
  ...createBreathingScenes(HeldEllipta),
  portrait: Ellipta,
  open: () => (
    <UprightScene coverAngle={OPEN_COVER_ANGLE}>
      <Arrow from={[192, 32]} via={[262, 60]} to={[244, 144]} />
      <Click x={214} y={182} angle={125} />
    </UprightScene>
  ),
  seal: () => (
    <>
      <SealScene>
        <HeldEllipta />
      </SealScene>
      <Stroke d="M128 66l14 78" color={RED} width={3} />
      <Circle
        cx={143}
        cy={157}
        r={13}
        fill="none"
        stroke={RED}
        strokeWidth={3}
      />
      <Inset x={122} y={40} scale={0.8} isProhibited>
        <Rect x={-28} y={-22} width={56} height={32} rx={8} {...GRAY_PAINT} />
        <Stroke d="M-18-14V2M-6-14V2M6-14V2M18-14V2" color={INK} width={5} />
        <Finger d="M-16 23-8 4" />
      </Inset>
    </>
  ),
  close: () => (
    <UprightScene coverAngle={14}>
      <Arrow from={[238, 144]} via={[262, 64]} to={[206, 36]} />
    </UprightScene>
  ),
  rinse: RinseScene,
  priming: () => (
    <OpeningDateScene>
      <Ellipta />
    </OpeningDateScene>
  ),
  cleaning: () => (
    <WipeScene>
      <LevelEllipta />
    </WipeScene>
  ),
};
