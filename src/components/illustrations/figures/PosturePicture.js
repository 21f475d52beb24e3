import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Footprint } from './Footprint';
import { BothSides, FrontBody, FrontHead, Reflection } from './frontParts';
import { FloorShadow, SideChair } from './furniture';
import { Arm } from './limbs';
import { MotionArrow } from './MotionArrow';
import { MAN, SCENE_COLORS, WOMAN } from './palette';
import { SceneFrame } from './SceneFrame';
import { HOLDING_CHAIR_POSE, SideFigure } from './SideFigure';
import { SideHead } from './SideHead';

const CLOSE_UP_SHOULDERS_PATH =
  'M-47 50c2-13 7-22 14-25q14 0 28 7C6 40 11 52 13 67.3A68.5 68.5 0 0 1-47 50z';
const HUFF_POSE = {
  leanAngle: 14,
  headAngle: -12,
  elbow: [118, 134],
  wrist: [143, 141],
};
const STEPPING_POSE = {
  ...HOLDING_CHAIR_POSE,
  knee: [149, 138],
  ankle: [163, 184],
  farLeg: { knee: [148, 160], ankle: [143, 206] },
};

/** A seated figure on the left, and `children` centered in a close-up circle on the right. */
function SeatedWithCloseUp({ children, ...figureProps }) {
  return (
    <>
      <G transform="translate(-36)">
        <FloorShadow x={126} width={140} />
        <SideChair />
        <SideFigure {...figureProps} />
      </G>
      <G transform="translate(234 112)">
        <Circle
          r={70}
          fill={SCENE_COLORS.linen}
          stroke={SCENE_COLORS.linenShade}
          strokeWidth={3}
        />
        {children}
      </G>
    </>
  );
}

function PursedLipPosture() {
  return (
    <SeatedWithCloseUp person={WOMAN} expression="pursed">
      <G transform="translate(-18 31) scale(1.55)">
        <SideHead person={WOMAN} expression="pursed" />
      </G>
      <Path d={CLOSE_UP_SHOULDERS_PATH} fill={WOMAN.top} />
    </SeatedWithCloseUp>
  );
}

function ControlledPosture() {
  return (
    <G transform="translate(40)">
      <FrontBody person={MAN} />
      <FrontHead person={MAN} />
      <Arm
        person={MAN}
        joints={[
          [96, 104],
          [84, 130],
          [109, 117],
        ]}
      />
      <Reflection>
        <Arm
          person={MAN}
          joints={[
            [96, 104],
            [84, 135],
            [109, 142],
          ]}
          wristAngle={-12}
        />
      </Reflection>
      <BothSides>
        <MotionArrow path="M70 146H48" tip={[48, 146]} angle={180} />
      </BothSides>
    </G>
  );
}

function HuffCoughPosture() {
  const { woodShade, blanket, linen } = SCENE_COLORS;
  return (
    <SeatedWithCloseUp person={MAN} pose={HUFF_POSE} expression="open">
      <G stroke={woodShade} strokeWidth={4} strokeLinecap="round">
        <Path d="M46 30v14" strokeWidth={7} />
        <Ellipse cx={46} cy={6} rx={14} ry={24} fill={blanket} />
      </G>
      <Ellipse cx={46} cy={13} rx={9} ry={12} fill={linen} opacity={0.8} />
      <G transform="translate(-28 31) scale(1.25)">
        <SideHead person={MAN} expression="open" />
      </G>
      <Path d={CLOSE_UP_SHOULDERS_PATH} fill={MAN.top} />
    </SeatedWithCloseUp>
  );
}

function PacedPosture() {
  return (
    <SeatedWithCloseUp person={WOMAN} pose={STEPPING_POSE} expression="pursed">
      <MotionArrow path="M-66 98V66" tip={[-66, 66]} angle={-90} />
      {[39, 13, -13, -39].map((y, index) => (
        <Footprint
          key={y}
          x={index % 2 === 0 ? -14 : 14}
          y={y}
          isLeft={index % 2 === 0}
          color={SCENE_COLORS.shoe}
        />
      ))}
    </SeatedWithCloseUp>
  );
}

function SeatedMovementPosture() {
  return (
    <G transform="translate(40)">
      <FrontBody person={WOMAN} />
      <FrontHead person={WOMAN} />
      <BothSides>
        <Arm
          person={WOMAN}
          joints={[
            [144, 104],
            [174, 114],
            [199, 100],
          ]}
        />
        <MotionArrow path="M180 164q26-8 34-38" tip={[214, 126]} angle={-74} />
      </BothSides>
    </G>
  );
}

const SCENES = {
  pursedLip: PursedLipPosture,
  controlled: ControlledPosture,
  huffCough: HuffCoughPosture,
  paced: PacedPosture,
  seatedMovement: SeatedMovementPosture,
};

export const PosturePicture = memo(function PosturePictureView({ technique }) {
  const Scene = SCENES[technique.id];
  return (
    <SceneFrame tone={technique.tone}>
      <Scene />
    </SceneFrame>
  );
});
