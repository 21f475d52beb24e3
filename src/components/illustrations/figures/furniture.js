/** What the figures sit, lean and lie on. The floor is at y = 222. */
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { SCENE_COLORS } from './palette';

const { wood, woodShade, sheet, blanket } = SCENE_COLORS;

export function FloorShadow({ x, width }) {
  return (
    <Ellipse cx={x} cy={222} rx={width / 2} ry={5} fill={SCENE_COLORS.shadow} />
  );
}

function WoodenBars({ path, color = woodShade, width = 7 }) {
  return <Stroke d={path} color={color} width={width} />;
}

export function SideChair() {
  return (
    <>
      <WoodenBars path="M73 104l6 70-4 45M128 176l3 43M78 199h51" />
      <WoodenBars path="M79 175h54M74 104l3 32" color={wood} width={10} />
    </>
  );
}

export function Table() {
  return (
    <>
      <WoodenBars path="M196 138v81M254 138v81M196 146h58" width={8} />
      <WoodenBars path="M146 137h120" color={wood} width={9} />
    </>
  );
}

export function Dresser() {
  return (
    <>
      <WoodenBars path="M166 208v11M224 208v11" />
      <Rect x={156} y={96} width={78} height={114} rx={5} fill={woodShade} />
      {[107, 141, 175].map(y => (
        <G key={y}>
          <Rect x={163} y={y} width={64} height={28} rx={4} fill={wood} />
          <Circle cx={195} cy={y + 14} r={3.5} fill={SCENE_COLORS.shoe} />
        </G>
      ))}
      <WoodenBars path="M152 96h86" color={wood} width={9} />
    </>
  );
}

export function Wall() {
  return (
    <>
      <Rect x={40} width={44} height={224} y={-1} fill={SCENE_COLORS.wall} />
      {[22, 62, 102, 142, 182].map(y => (
        <Path
          key={y}
          d={`M40 ${y}h44m-44 20h44M62 ${y}v20m-11 0v20m22-20v20`}
          stroke={SCENE_COLORS.wallShade}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

export function BedFromSide() {
  return (
    <>
      <Rect x={36} y={176} width={250} height={24} rx={9} fill={sheet} />
      <WoodenBars path="M32 202h258" color={wood} width={11} />
      <WoodenBars path="M31 112v106M291 168v50" width={10} />
    </>
  );
}

export function BedFromAbove() {
  return (
    <>
      <Rect x={26} y={62} width={272} height={136} rx={14} fill={sheet} />
      <Rect x={270} y={59} width={32} height={142} rx={10} fill={blanket} />
      <WoodenBars path="M25 58v144" width={12} />
    </>
  );
}

/** A pillow centered on `center`. `isHighlighted` marks the one that the text points out. */
export function Pillow({ center, width, height, angle = 0, isHighlighted }) {
  const { cushion, cushionShade, linen, linenShade } = SCENE_COLORS;
  return (
    <G
      transform={`translate(${center}) rotate(${angle}) scale(${width / 60} ${height / 30})`}
    >
      <Path
        d="M-30-13q30-6 60 0-3 13 0 26-30 6-60 0 3-13 0-26z"
        fill={isHighlighted ? cushion : linen}
        stroke={isHighlighted ? cushionShade : linenShade}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
