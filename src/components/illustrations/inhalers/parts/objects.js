/** Household objects. Each takes the props of Transform. */
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import {
  BLUE,
  CLEAR_PLASTIC,
  GRAY,
  INK,
  PAPER,
  RED,
  TEAL,
  WATER,
} from '../palette';
import { Highlight, Transform, WHITE_PAINT } from './shapes';

export function WaterGlass(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-24-34h48l-6 68h-36z" {...WHITE_PAINT} fill={CLEAR_PLASTIC} />
      <Path d="M-19-14q10-6 19 0t19 0l-4 44h-30z" fill={WATER.shade} />
      <Highlight d="M-10-2l2 22" />
    </Transform>
  );
}

/** A basin with its rim centered on the origin. The faucet's spout ends above the origin. */
export function Sink(transform) {
  return (
    <Transform {...transform}>
      <Stroke
        d="M-52 0v-36a16 16 0 0 1 32 0v4M-52-16h-14"
        color={GRAY.shade}
        width={9}
      />
      <Path d="M-72 0c4 30 30 40 72 40S68 30 72 0z" {...WHITE_PAINT} />
      <Ellipse rx={74} ry={10} {...WHITE_PAINT} fill={WATER.base} />
    </Transform>
  );
}

/** A faucet that comes from the left. Its water falls from the origin. */
export function RunningFaucet(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-10 0h20l8 70h-36z" fill={WATER.base} />
      <Stroke
        d="M-4 10l-2 20M5 22l3 26M-7 44l-2 16"
        color={WATER.shade}
        width={3}
      />
      <Stroke d="M-50-30v-16m-14 0h28" color={GRAY.shade} width={8} />
      <Path
        d="M-220-36h200q32 0 32 36h-24q0-14-14-14h-194z"
        fill={GRAY.shade}
      />
    </Transform>
  );
}

export function TrashCan(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-36 0h72l-7 56q-1 6-7 6h-44q-6 0-7-6z" fill={BLUE.base} />
      <Stroke d="M-38 0h76" color={BLUE.shade} width={10} />
      <Stroke
        d="M-17 16l2 34M0 16v34M17 16l-2 34"
        color={BLUE.shade}
        width={5}
      />
    </Transform>
  );
}

export function Leaflet(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-60-56 0-48l60-8V48L0 56l-60-8zM0-48V56" {...WHITE_PAINT} />
      <Circle cx={-30} cy={-20} r={18} fill={BLUE.shade} />
      <Stroke d="M-30-29v0M-30-20v10" color={PAPER.base} width={5} />
      <Stroke
        d="M-48 14l36 4M-48 30l36 4M26-29l23-3M26-1l23-3M26 27l23-3"
        color={GRAY.shade}
        width={4}
      />
      <Stroke d="M14-28h.1M14 0h.1M14 28h.1" color={TEAL.base} width={11} />
    </Transform>
  );
}

export function Tissue(transform) {
  return (
    <Transform {...transform}>
      <Path
        d="M-24-36q28 6 56-2 8 30 2 56L18 36q-22-4-46 2 8-36 4-74z"
        {...WHITE_PAINT}
        fill={PAPER.base}
        stroke={PAPER.shade}
      />
      <Stroke
        d="M34 18H19l-1 18M-14-25q18 3 36 0"
        color={PAPER.shade}
        width={2.5}
      />
    </Transform>
  );
}

export function Calendar(transform) {
  return (
    <Transform {...transform}>
      <Rect x={-46} y={-44} width={92} height={92} rx={10} {...WHITE_PAINT} />
      <Path d="M-47-20v-14q0-11 11-11h72q11 0 11 11v14z" fill={TEAL.base} />
      <Stroke d="M-24-52v14M24-52v14" color={GRAY.shade} width={6} />
      {[-4, 14, 32].map(y => (
        <Stroke
          key={y}
          d={`M-31 ${y}h2m18 0h2m18 0h2m18 0h2`}
          color={GRAY.base}
          width={8}
        />
      ))}
      <Circle cx={10} cy={14} r={4} fill={INK} />
      <Circle
        cx={10}
        cy={14}
        r={11}
        fill="none"
        stroke={RED}
        strokeWidth={3.5}
      />
    </Transform>
  );
}
