import { Ellipse, G, Rect } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { GRAY, INK, WHITE } from '../palette';

/** Fill and edge of a white part, which would otherwise vanish on the light panel. */
export const WHITE_PAINT = {
  fill: WHITE.base,
  stroke: WHITE.shade,
  strokeWidth: 2.5,
  strokeLinejoin: 'round',
};

export const GRAY_PAINT = {
  ...WHITE_PAINT,
  fill: GRAY.base,
  stroke: GRAY.shade,
};

/** Mirrors, scales and rotates `children` about their origin, then moves that origin to `x`, `y`. */
export function Transform({
  x = 0,
  y = 0,
  angle = 0,
  scale = 1,
  isMirrored = false,
  children,
}) {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}
    >
      {children}
    </G>
  );
}

export function Highlight({ d }) {
  return <Stroke d={d} color={WHITE.base} width={6} opacity={0.45} />;
}

export function GroundShadow({ x = 160, radius = 90 }) {
  return (
    <Ellipse cx={x} cy={208} rx={radius} ry={7} fill={INK} fillOpacity={0.14} />
  );
}

/** A dose counter, centered on `x`, `y`. */
export function DoseCounter({ x, y, scale }) {
  return (
    <Transform x={x} y={y} scale={scale}>
      <Rect x={-12} y={-9} width={24} height={18} rx={4} fill={INK} />
      <Stroke
        d="M-7-4h5v8h-5M-6 0h4M2-4h5v8H2z"
        color={WHITE.base}
        width={1.6}
      />
    </Transform>
  );
}
