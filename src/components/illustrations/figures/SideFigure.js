import { G, Path } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { Arm, Leg } from './limbs';
import { SCENE_COLORS } from './palette';
import { SideHead } from './SideHead';

const HIP_TO_SHOULDER_LENGTH = 53;
const FAR_LIMB_OFFSET = 9;

/** Upright on the SideChair, hands on the thighs. Angles are in degrees, clockwise. */
export const SEATED_POSE = {
  hip: [100, 155],
  leanAngle: 0,
  headAngle: 0,
  elbow: [105, 132],
  wrist: [131, 138],
  knee: [151, 158],
  ankle: [150, 206],
};

export const HOLDING_CHAIR_POSE = {
  ...SEATED_POSE,
  elbow: [96, 132],
  wrist: [102, 159],
};

export function getFarJoint([x, y]) {
  return [x + FAR_LIMB_OFFSET, y - 1];
}

export function SideArm({ person, pose, isFar = false }) {
  const { hip, leanAngle, elbow, wrist, wristAngle } = pose;
  const leanRadians = (leanAngle * Math.PI) / 180;
  const shoulder = [
    hip[0] + HIP_TO_SHOULDER_LENGTH * Math.sin(leanRadians),
    hip[1] - HIP_TO_SHOULDER_LENGTH * Math.cos(leanRadians),
  ];
  const lowerJoints = isFar ? [elbow, wrist].map(getFarJoint) : [elbow, wrist];
  return (
    <Arm
      person={person}
      joints={[shoulder, ...lowerJoints]}
      wristAngle={wristAngle}
      isFar={isFar}
    />
  );
}

export function SideTorso({ person, pose, expression }) {
  return (
    <G transform={`translate(${pose.hip}) rotate(${pose.leanAngle})`}>
      <G transform={`translate(2 -66) rotate(${pose.headAngle})`}>
        <SideHead person={person} expression={expression} />
      </G>
      <Path
        d="M-18 0c-2-16-2-40 4-56 3-8 9-12 16-11 9 1 14 9 16 21 2 12 3 24 1 35C10-4-6 2-18 0z"
        fill={person.top}
      />
      <Stroke d="M-6-66q9-1 16 5" color={SCENE_COLORS.shirt} width={4.5} />
    </G>
  );
}

/** A person who faces right. `pose` overrides SEATED_POSE, and `children` lie between the legs. */
export function SideFigure({
  person,
  pose: poseChanges,
  expression,
  children,
}) {
  const pose = { ...SEATED_POSE, ...poseChanges };
  const { hip, knee, ankle, footAngle } = pose;
  const legProps = { person, hip, footAngle };
  return (
    <>
      <SideArm person={person} pose={{ ...pose, ...pose.farArm }} isFar />
      <Leg
        {...legProps}
        knee={getFarJoint(knee)}
        ankle={getFarJoint(ankle)}
        {...pose.farLeg}
        isFar
      />
      {children}
      <Leg {...legProps} knee={knee} ankle={ankle} />
      <SideTorso person={person} pose={pose} expression={expression} />
      <SideArm person={person} pose={pose} />
    </>
  );
}
