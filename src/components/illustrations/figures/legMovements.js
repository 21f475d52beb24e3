/** The movements that are seen from the side. The near leg is the right one. */
import { G } from 'react-native-svg';
import { MovingLayer, StillLayer } from './figureLayers';
import { FloorShadow, SideChair } from './furniture';
import { Shin, Shoe, Thigh } from './limbs';
import { MotionArrow } from './MotionArrow';
import { WOMAN } from './palette';
import {
  getFarJoint,
  HOLDING_CHAIR_POSE,
  SEATED_POSE,
  SideArm,
  SideTorso,
} from './SideFigure';

const KNEE_LIFT_ANGLE = -28;
// The displacement of the knee when the thigh turns by KNEE_LIFT_ANGLE.
const KNEE_LIFT_SHIFT = [-4.5, -24.3];
// Makes room for the outstretched legs.
const TOE_LIFT_OFFSET = 'translate(-18)';

function UpperBody() {
  return (
    <>
      <SideTorso person={WOMAN} pose={HOLDING_CHAIR_POSE} />
      <SideArm person={WOMAN} pose={HOLDING_CHAIR_POSE} />
    </>
  );
}

function LiftingLeg({ isFar = false }) {
  const nearJoints = [SEATED_POSE.hip, SEATED_POSE.knee, SEATED_POSE.ankle];
  const [hip, knee, ankle] = isFar ? nearJoints.map(getFarJoint) : nearJoints;
  const side = isFar ? -1 : 1;
  return (
    <>
      <MovingLayer side={side} shift={KNEE_LIFT_SHIFT}>
        <Shoe ankle={ankle} isFar={isFar} />
        <Shin person={WOMAN} knee={knee} ankle={ankle} isFar={isFar} />
      </MovingLayer>
      <MovingLayer side={side} pivot={hip} angle={KNEE_LIFT_ANGLE}>
        <Thigh person={WOMAN} hip={hip} knee={knee} isFar={isFar} />
      </MovingLayer>
    </>
  );
}

export function KneeLifts() {
  return (
    <>
      <StillLayer>
        <FloorShadow x={124} width={126} />
        <SideChair />
        <MotionArrow path="M188 172q6-24-4-48" tip={[184, 124]} angle={-110} />
      </StillLayer>
      <LiftingLeg isFar />
      <LiftingLeg />
      <StillLayer>
        <UpperBody />
      </StillLayer>
    </>
  );
}

function OutstretchedLeg({ knee, ankle, isFar = false }) {
  return (
    <>
      <MovingLayer side={isFar ? -1 : 1} pivot={ankle} angle={-48}>
        <Shoe ankle={ankle} angle={-6} isFar={isFar} />
      </MovingLayer>
      <StillLayer>
        <Shin person={WOMAN} knee={knee} ankle={ankle} isFar={isFar} />
        <Thigh person={WOMAN} hip={[82, 155]} knee={knee} isFar={isFar} />
      </StillLayer>
    </>
  );
}

export function ToeLifts() {
  return (
    <>
      <StillLayer>
        <FloorShadow x={118} width={136} />
        <G transform={TOE_LIFT_OFFSET}>
          <SideChair />
        </G>
        <MotionArrow path="M203 198q4-20-10-34" tip={[193, 164]} angle={-130} />
      </StillLayer>
      <OutstretchedLeg knee={[137, 160]} ankle={[162, 203]} isFar />
      <OutstretchedLeg knee={[131, 161]} ankle={[152, 205]} />
      <StillLayer>
        <G transform={TOE_LIFT_OFFSET}>
          <UpperBody />
        </G>
      </StillLayer>
    </>
  );
}
