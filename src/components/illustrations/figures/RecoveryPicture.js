import { G } from 'react-native-svg';
import {
  BedFromAbove,
  BedFromSide,
  Dresser,
  FloorShadow,
  Pillow,
  SideChair,
  Table,
  Wall,
} from './furniture';
import { MAN, WOMAN } from './palette';
import { SceneFrame } from './SceneFrame';
import { SideFigure } from './SideFigure';

const POSES = {
  seatedForward: {
    leanAngle: 37,
    headAngle: -18,
    elbow: [144, 141],
    wrist: [171, 142],
    wristAngle: 25,
  },
  seatedAtTable: {
    leanAngle: 34,
    headAngle: 12,
    elbow: [158, 125],
    wrist: [187, 127],
  },
  standingAtWall: {
    hip: [100, 112],
    leanAngle: 34,
    headAngle: -16,
    elbow: [122, 100],
    wrist: [122, 127],
    wristAngle: -28,
    knee: [127, 156],
    ankle: [126, 206],
    farLeg: { knee: [138, 153], ankle: [147, 205] },
  },
  standingWithSupport: {
    hip: [102, 110],
    leanAngle: 33,
    headAngle: -16,
    elbow: [157, 84],
    wrist: [186, 86],
    knee: [101, 159],
    ankle: [92, 206],
    farLeg: { knee: [119, 157], ankle: [119, 205] },
  },
  lyingOnSide: {
    hip: [158, 110],
    leanAngle: 92,
    headAngle: 4,
    elbow: [190, 137],
    wrist: [201, 163],
    knee: [128, 146],
    ankle: [84, 124],
    footAngle: 112,
    farLeg: { knee: [126, 166], ankle: [80, 156] },
  },
  lyingOnBack: {
    hip: [164, 161],
    leanAngle: -64,
    headAngle: 12,
    elbow: [141, 158],
    wrist: [165, 146],
    knee: [210, 140],
    ankle: [253, 166],
    footAngle: -58,
  },
};

function SeatedForward({ pose }) {
  return (
    <G transform="translate(26)">
      <FloorShadow x={128} width={150} />
      <SideChair />
      <SideFigure person={WOMAN} pose={pose} expression="pursed" />
    </G>
  );
}

function SeatedAtTable({ pose }) {
  return (
    <G transform="translate(-8)">
      <FloorShadow x={166} width={220} />
      <SideChair />
      <Table />
      <Pillow center={[184, 122]} width={66} height={20} />
      <Pillow
        center={[182, 105]}
        width={60}
        height={24}
        angle={-16}
        isHighlighted
      />
      <SideFigure person={MAN} pose={pose} expression="resting" />
    </G>
  );
}

function StandingAtWall({ pose }) {
  return (
    <G transform="translate(56 24) scale(0.89)">
      <FloorShadow x={116} width={170} />
      <Wall />
      <SideFigure person={WOMAN} pose={pose} expression="pursed" />
    </G>
  );
}

function StandingWithSupport({ pose }) {
  return (
    <G transform="translate(18 24) scale(0.89)">
      <FloorShadow x={158} width={190} />
      <Dresser />
      <SideFigure person={MAN} pose={pose} expression="pursed" />
    </G>
  );
}

function LyingOnSide({ pose }) {
  return (
    <>
      <BedFromAbove />
      <Pillow center={[64, 124]} width={92} height={50} angle={90} />
      <Pillow center={[78, 122]} width={84} height={54} angle={94} />
      <G transform="matrix(-1 0 0 1 326 0)">
        <SideFigure person={WOMAN} pose={pose} expression="pursed">
          <Pillow
            center={[116, 149]}
            width={62}
            height={28}
            angle={20}
            isHighlighted
          />
        </SideFigure>
      </G>
    </>
  );
}

function LyingOnBack({ pose }) {
  return (
    <>
      <FloorShadow x={160} width={290} />
      <BedFromSide />
      <Pillow center={[82, 164]} width={84} height={24} />
      <Pillow center={[90, 145]} width={84} height={26} angle={26} />
      <Pillow center={[211, 163]} width={50} height={26} isHighlighted />
      <SideFigure person={MAN} pose={pose} expression="pursed" />
    </>
  );
}

const SCENES = {
  seatedForward: SeatedForward,
  seatedAtTable: SeatedAtTable,
  standingAtWall: StandingAtWall,
  standingWithSupport: StandingWithSupport,
  lyingOnSide: LyingOnSide,
  lyingOnBack: LyingOnBack,
};

export function RecoveryPicture({ positionId }) {
  const Scene = SCENES[positionId];
  return (
    <SceneFrame tone="green">
      <Scene pose={POSES[positionId]} />
    </SceneFrame>
  );
}
