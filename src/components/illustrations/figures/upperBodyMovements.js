/** The movements that are seen from the front. The figure mirrors the user. */
import { Path } from 'react-native-svg';
import { MovingLayer, StillLayer } from './figureLayers';
import {
  BothSides,
  FrontBody,
  FrontChairAndLegs,
  FrontFace,
  FrontHead,
  FrontHeadBack,
  FrontHeadShape,
  FrontPlacket,
  FrontTorso,
  Reflection,
} from './frontParts';
import { Arm } from './limbs';
import { MotionArrow } from './MotionArrow';
import { WOMAN } from './palette';

const SHOULDER = [144, 104];
const HANGING_ARM = [SHOULDER, [155, 133], [160, 160]];
const RESTING_ARM = [SHOULDER, [156, 132], [144, 151]];
const CROSSED_ARM = [SHOULDER, [143, 134], [117, 118]];

/** `children` are drawn on both sides. */
function StillBodyAndHead({ children }) {
  return (
    <StillLayer>
      <FrontBody person={WOMAN} />
      <FrontHead person={WOMAN} />
      <BothSides>{children}</BothSides>
    </StillLayer>
  );
}

/** A turn is drawn as parallax: the face moves farthest, and the back of the head least. */
function TurningHead({ shiftX }) {
  return (
    <>
      <MovingLayer shift={[shiftX - 4, 0]}>
        <FrontHeadBack person={WOMAN} />
      </MovingLayer>
      <MovingLayer shift={[shiftX, 0]}>
        <FrontHeadShape person={WOMAN} />
      </MovingLayer>
      <MovingLayer shift={[shiftX + 6, 0]}>
        <FrontFace person={WOMAN} />
      </MovingLayer>
    </>
  );
}

export function ShoulderRolls() {
  return (
    <>
      <StillBodyAndHead>
        <MotionArrow
          path="M166 104a17 17 0 1 1 20 8"
          tip={[185, 112]}
          angle={155}
        />
      </StillBodyAndHead>
      <MovingLayer shift={[0, -12]}>
        <BothSides>
          <Path d="M131 104l12-8 4 24h-16z" fill={WOMAN.top} />
          <Arm person={WOMAN} joints={HANGING_ARM} />
        </BothSides>
      </MovingLayer>
    </>
  );
}

export function NeckTurns() {
  return (
    <>
      <StillLayer>
        <FrontBody person={WOMAN} />
        <BothSides>
          <Arm person={WOMAN} joints={RESTING_ARM} />
          <MotionArrow path="M152 76q20 0 30-13" tip={[182, 63]} angle={-48} />
        </BothSides>
      </StillLayer>
      <TurningHead shiftX={3} />
    </>
  );
}

export function ChestOpener() {
  const arm = <Arm person={WOMAN} joints={HANGING_ARM} />;
  return (
    <>
      <StillBodyAndHead>
        <MotionArrow path="M180 178q22-10 31-34" tip={[211, 144]} angle={-68} />
      </StillBodyAndHead>
      <MovingLayer pivot={SHOULDER} angle={-60}>
        {arm}
      </MovingLayer>
      <MovingLayer pivot={[96, 104]} angle={60}>
        <Reflection>{arm}</Reflection>
      </MovingLayer>
    </>
  );
}

export function TrunkTurns() {
  return (
    <>
      <StillLayer>
        <FrontChairAndLegs person={WOMAN} />
        <FrontTorso person={WOMAN} />
        <BothSides>
          <MotionArrow
            path="M168 142c32-5 34-24 8-30"
            tip={[175, 112]}
            angle={-164}
          />
        </BothSides>
      </StillLayer>
      <MovingLayer shift={[3, 0]}>
        <FrontPlacket person={WOMAN} />
      </MovingLayer>
      <TurningHead shiftX={5} />
      <MovingLayer pivot={[96, 104]} shift={[6, 0]} angle={-14}>
        <Reflection>
          <Arm person={WOMAN} joints={CROSSED_ARM} isFar />
        </Reflection>
      </MovingLayer>
      <MovingLayer pivot={SHOULDER} shift={[4, 0]} angle={-14}>
        <Arm person={WOMAN} joints={CROSSED_ARM} />
      </MovingLayer>
    </>
  );
}
