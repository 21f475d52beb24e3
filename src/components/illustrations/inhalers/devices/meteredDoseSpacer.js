import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { CLEAR_PLASTIC, TEAL, WATER } from '../palette';
import { Arrow, Mist } from '../parts/cues';
import { RunningFaucet } from '../parts/objects';
import { GroundShadow, Transform, WHITE_PAINT } from '../parts/shapes';
import {
  ExhaleScene,
  HoldScene,
  InhaleScene,
  RinseScene,
  SealScene,
  WaitScene,
} from '../sharedScenes';
import {
  HeldMeteredDose,
  METERED_DOSE_SCENES,
  MeteredDose,
  MeteredDoseCap,
} from './meteredDose';

const INSERTED_INHALER_X = -138;

function SpacerCap(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-20-18H-4q10 0 10 10V8q0 10-10 10h-16z" fill={TEAL.shade} />
    </Transform>
  );
}

/** Seen from the side, with its origin at the tip of the mouthpiece. */
function Spacer(transform) {
  return (
    <Transform {...transform}>
      <Rect
        x={-144}
        y={-34}
        width={100}
        height={68}
        rx={6}
        {...WHITE_PAINT}
        fill={CLEAR_PLASTIC}
      />
      <Stroke d="M-126-22h62" color={WATER.base} width={6} />
      <Rect x={-158} y={-39} width={22} height={78} rx={9} fill={TEAL.shade} />
      <Path
        d="M-52-36q24 2 30 23h18q4 0 4 4V9q0 4-4 4h-18q-6 21-30 23z"
        fill={TEAL.base}
      />
    </Transform>
  );
}

function HeldSpacer({ isPressed = false }) {
  return (
    <>
      <HeldMeteredDose x={INSERTED_INHALER_X} isPressed={isPressed} />
      <Spacer />
      {isPressed && <Mist x={-134} y={2} scale={1.15} />}
    </>
  );
}

function Portrait() {
  return (
    <Transform x={86} y={34} scale={0.76}>
      <MeteredDose x={INSERTED_INHALER_X} />
      <Spacer />
    </Transform>
  );
}

function CapsScene({ children }) {
  return (
    <>
      <MeteredDose x={176} y={112} scale={0.76} />
      <MeteredDoseCap x={270} y={112} scale={0.8} />
      <Spacer x={176} y={182} scale={0.86} />
      <SpacerCap x={270} y={182} scale={0.9} />
      <Transform y={112}>{children}</Transform>
      <Transform y={182}>{children}</Transform>
    </>
  );
}

export const METERED_DOSE_SPACER_SCENES = {
  portrait: Portrait,
  open: () => (
    <CapsScene>
      <Arrow from={[190, 0]} to={[236, 0]} />
    </CapsScene>
  ),
  shake: METERED_DOSE_SCENES.shake,
  assemble: () => (
    <>
      <GroundShadow radius={130} />
      <MeteredDose x={112} y={166} />
      <Spacer x={302} y={166} />
      <Arrow from={[88, 110]} to={[146, 110]} />
    </>
  ),
  exhale: () => (
    <ExhaleScene deviceScale={0.4}>
      <HeldSpacer />
    </ExhaleScene>
  ),
  seal: () => (
    <SealScene x={186} scale={1.2}>
      <HeldSpacer />
    </SealScene>
  ),
  inhale: () => (
    <InhaleScene isSlow>
      <HeldSpacer isPressed />
    </InhaleScene>
  ),
  hold: () => (
    <HoldScene>
      <HeldSpacer />
    </HoldScene>
  ),
  repeat: () => (
    <WaitScene>
      <Portrait />
    </WaitScene>
  ),
  rinse: RinseScene,
  close: () => (
    <CapsScene>
      <Arrow from={[238, 0]} to={[192, 0]} />
    </CapsScene>
  ),
  priming: METERED_DOSE_SCENES.priming,
  cleaning: () => (
    <>
      <RunningFaucet x={150} y={66} />
      <Spacer x={244} y={168} />
      <Stroke
        d="M122 122l-8-8M180 122l8-8M130 214v8M154 216v10M176 214v6"
        color={WATER.shade}
        width={5}
      />
    </>
  ),
};
