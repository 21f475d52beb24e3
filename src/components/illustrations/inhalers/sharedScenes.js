/**
 * Scenes that every device appears in. Where there is a person, `children` is the device in a
 * hand, with the tip of its mouthpiece at the origin and pointing right.
 */
import { Stroke } from '../Stroke';
import { WATER, WHITE } from './palette';
import {
  Arrow,
  BreathStream,
  Hourglass,
  PausedStopwatch,
  RepeatSign,
} from './parts/cues';
import { PointingHand } from './parts/hands';
import { Calendar, Sink, Tissue, WaterGlass } from './parts/objects';
import { Person } from './parts/Person';
import { GroundShadow, Transform } from './parts/shapes';

const HELD_DEVICE_SCALE = 0.5;
const LIPS_POSITION = { x: 202, y: 104 };

export function ExhaleScene({ deviceScale = HELD_DEVICE_SCALE, children }) {
  return (
    <>
      <Person
        x={234}
        y={104}
        isMirrored
        mouth="pursed"
        isEyeClosed
        lungScale={0.72}
      />
      <BreathStream x={246} y={104} scale={0.95} />
      <Transform x={128} y={140} scale={deviceScale}>
        {children}
      </Transform>
    </>
  );
}

function DeviceInMouth({ lungScale, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Transform x={5} scale={HELD_DEVICE_SCALE}>
        {children}
      </Transform>
      <Person mouth="sealed" lungScale={lungScale} />
    </Transform>
  );
}

export function SealScene({ x = 164, scale = 1.42, children }) {
  return (
    <DeviceInMouth x={x} y={142} scale={scale}>
      {children}
    </DeviceInMouth>
  );
}

/** The breath is a solid arrow into the lungs, or a dotted one when `isSlow`. */
export function InhaleScene({ isSlow = false, children }) {
  return (
    <>
      <DeviceInMouth {...LIPS_POSITION} lungScale={1.1}>
        {children}
      </DeviceInMouth>
      <Stroke
        d="M221 105Q254 106 251 178"
        color={WHITE.base}
        width={16}
        opacity={0.85}
      />
      <Arrow
        from={[221, 105]}
        via={[254, 106]}
        to={[251, 190]}
        color={WATER.shade}
        width={isSlow ? 7 : 9}
        isDotted={isSlow}
      />
    </>
  );
}

export function HoldScene({ children }) {
  return (
    <>
      <Person {...LIPS_POSITION} mouth="closed" isEyeClosed lungScale={1.1} />
      <Transform x={172} y={172} scale={HELD_DEVICE_SCALE}>
        {children}
      </Transform>
      <PausedStopwatch x={142} y={58} scale={0.95} />
    </>
  );
}

export function RinseScene() {
  return (
    <>
      <Sink x={128} y={188} scale={0.9} />
      <WaterGlass x={36} y={186} scale={0.9} />
      <Person x={168} y={118} angle={-22} mouth="pursed" isEyeClosed />
      <Stroke d="M160 123q-20 14-24 56" color={WATER.shade} width={7} />
      <Stroke
        d="M138 132l-5 7M125 154l-2 8M155 148l-2 8M151 168v5"
        color={WATER.shade}
        width={4}
      />
    </>
  );
}

/** In the scenes below, `children` is the device alone, centered on the origin. */
export function WaitScene({ children }) {
  return (
    <>
      <GroundShadow radius={120} />
      <Transform x={108} y={130}>
        {children}
      </Transform>
      <Hourglass x={246} y={142} scale={1.2} />
    </>
  );
}

export function RepeatScene({ children }) {
  return (
    <>
      <Transform x={104} y={118} scale={0.95}>
        {children}
      </Transform>
      <RepeatSign x={226} y={112} scale={1.1} />
    </>
  );
}

export function OpeningDateScene({ children }) {
  return (
    <>
      <Transform x={96} y={120} scale={0.85}>
        {children}
      </Transform>
      <Calendar x={240} y={120} />
    </>
  );
}

/** `children` is the device alone, with the tip of its mouthpiece at the origin. */
export function WipeScene({ children }) {
  return (
    <>
      <Transform x={190} y={96}>
        {children}
      </Transform>
      <Tissue x={208} y={96} />
      <PointingHand x={208} y={88} angle={-28} scale={0.8} />
    </>
  );
}

/** The breathing scenes of a device that `HeldDevice` draws in a hand. */
export function createBreathingScenes(HeldDevice) {
  const device = <HeldDevice />;
  return {
    exhale: () => <ExhaleScene>{device}</ExhaleScene>,
    inhale: () => <InhaleScene>{device}</InhaleScene>,
    hold: () => <HoldScene>{device}</HoldScene>,
  };
}
