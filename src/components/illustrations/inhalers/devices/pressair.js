import { Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { GREEN, INK, RED, WHITE } from '../palette';
import { Arrow, Click, Inset } from '../parts/cues';
import { GrippingHand, PointingHand } from '../parts/hands';
import {
  DoseCounter,
  GroundShadow,
  Highlight,
  Transform,
  WHITE_PAINT,
} from '../parts/shapes';
import {
  ExhaleScene,
  HoldScene,
  InhaleScene,
  OpeningDateScene,
  RinseScene,
  WipeScene,
} from '../sharedScenes';

function Cap(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-36-22-4-18q10 1 10 10V8q0 9-10 10l-32 4z" fill={GREEN.base} />
      <Stroke d="M-20-7l8 7-8 7" color={GREEN.shade} width={4} />
    </Transform>
  );
}

function ControlWindow({ color, ...transform }) {
  return (
    <Transform {...transform}>
      <Rect
        x={-9}
        y={-7}
        width={18}
        height={14}
        rx={4}
        fill={color}
        stroke={INK}
        strokeWidth={2}
      />
    </Transform>
  );
}

/** Seen from the side, with its origin at the tip of the mouthpiece. */
function Pressair({
  hasCap = false,
  isPressed = false,
  isLoaded = false,
  ...transform
}) {
  return (
    <Transform {...transform}>
      <Transform y={isPressed ? 14 : 0}>
        <Rect
          x={-146}
          y={-72}
          width={46}
          height={40}
          rx={11}
          fill={GREEN.base}
        />
        <Highlight d="M-135-63h18" />
      </Transform>
      <Path d="M-40-18-6-14q6 1 6 7V7q0 6-6 7l-34 4z" {...WHITE_PAINT} />
      <Stroke d="M-5-6V6" color={INK} width={4} />
      <Path
        d="M-136-48h50q50 2 50 32v24q0 22-28 22h-58q-36 0-36-36v-20q0-22 22-22z"
        {...WHITE_PAINT}
      />
      <Stroke d="M-136 10h50" color={GREEN.base} width={6} />
      <DoseCounter x={-96} y={-26} />
      <ControlWindow x={-56} y={-22} color={isLoaded ? GREEN.base : RED} />
      {hasCap && <Cap />}
    </Transform>
  );
}

function HeldPressair({ isLoaded }) {
  return (
    <GrippingHand x={-100} thickness={56}>
      <Pressair isLoaded={isLoaded} />
    </GrippingHand>
  );
}

function Portrait() {
  return <Pressair x={75} y={20} hasCap />;
}

function CapScene({ children }) {
  return (
    <>
      <Pressair x={186} y={138} scale={1.05} />
      <Cap x={292} y={138} scale={1.05} />
      {children}
    </>
  );
}

function WindowScene({ isLoaded }) {
  return (
    <>
      <GroundShadow x={120} />
      <Pressair x={200} y={172} scale={1.1} isLoaded={isLoaded} />
      <ControlWindow
        x={100}
        y={50}
        scale={2}
        color={isLoaded ? RED : GREEN.base}
      />
      <Arrow from={[134, 50]} to={[176, 50]} />
      <Stroke d="M206 90l-58 48" color={WHITE.shade} width={4} />
      <Inset x={238} y={60} scale={1.15}>
        <ControlWindow scale={2.8} color={isLoaded ? GREEN.base : RED} />
      </Inset>
    </>
  );
}

export const PRESSAIR_SCENES = {
  portrait: Portrait,
  open: () => (
    <CapScene>
      <Arrow from={[198, 138]} to={[240, 138]} />
    </CapScene>
  ),
  load: () => (
    <>
      <GroundShadow x={190} />
      <Pressair x={274} y={172} scale={1.1} isPressed isLoaded />
      <PointingHand x={136} y={108} angle={140} scale={0.8} />
      <Arrow from={[186, 48]} to={[186, 98]} />
      <Arrow from={[222, 98]} to={[222, 48]} />
    </>
  ),
  checkLoaded: () => <WindowScene isLoaded />,
  exhale: () => (
    <ExhaleScene>
      <HeldPressair isLoaded />
    </ExhaleScene>
  ),
  inhale: () => (
    <InhaleScene>
      <HeldPressair isLoaded />
      <Click x={-66} y={-52} scale={1.5} />
    </InhaleScene>
  ),
  hold: () => (
    <HoldScene>
      <HeldPressair />
    </HoldScene>
  ),
  checkInhaled: WindowScene,
  close: () => (
    <CapScene>
      <Arrow from={[242, 138]} to={[200, 138]} />
    </CapScene>
  ),
  rinse: RinseScene,
  priming: () => (
    <OpeningDateScene>
      <Portrait />
    </OpeningDateScene>
  ),
  cleaning: () => (
    <WipeScene>
      <Pressair />
    </WipeScene>
  ),
};
