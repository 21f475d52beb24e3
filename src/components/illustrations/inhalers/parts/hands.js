/** Hands, at the scale of the devices. */
import { Path } from 'react-native-svg';
import { Stroke } from '../../Stroke';
import { SKIN, SWEATER } from '../palette';
import { Transform } from './shapes';

// On a device this tall, the other three fingers wrap around its front.
const MIN_WRAPPED_SPAN = 120;
const SKIN_PAINT = {
  fill: SKIN.base,
  stroke: SKIN.shade,
  strokeWidth: 2.5,
  strokeLinejoin: 'round',
};

export function Finger({ d }) {
  return (
    <>
      <Stroke d={d} color={SKIN.shade} width={24} />
      <Stroke d={d} color={SKIN.base} width={19} />
    </>
  );
}

/** Starts at the wrist and runs down, past the edge of any scene. */
function Sleeve(transform) {
  return (
    <Transform {...transform}>
      <Path d="M-31 8h62l14 260h-90z" fill={SWEATER.base} />
      <Stroke d="M-24 6h48" color={SWEATER.shade} width={18} />
    </Transform>
  );
}

/**
 * A hand that comes from the left and holds `children` between its index finger, on top, and its
 * thumb. `x`, `y` is midway between the two, which are `span` apart.
 */
export function PinchingHand({ x, y, span, children }) {
  const top = -span / 2;
  const bottom = span / 2;
  const isWrapped = span >= MIN_WRAPPED_SPAN;
  return (
    <>
      <Transform x={x} y={y}>
        {!isWrapped && <Finger d={`M-66 ${top + 34}l10-36q6-18 22-20h16`} />}
        <Path
          d={`M-72 ${bottom + 56}C-76 ${bottom + 26}-94 ${bottom + 4}-92 ${span / 8}Q-90 ${top + 28}-56 ${top - 8}q12-13 30-13H4a10 10 0 0 1 0 21h-22q-12 0-18 14Q-40 ${top + 36}-30 ${bottom - 14}q4 14 18 14H8a12 12 0 0 1 2 24l-16 3q-14 6-14 24z`}
          {...SKIN_PAINT}
        />
        <Sleeve x={-46} y={bottom + 48} angle={-14} />
      </Transform>
      {children}
      {isWrapped && (
        <Transform x={x} y={y}>
          <Path
            d="M-62-32l48-5a10 10 0 0 1 2 21 10 10 0 0 1 0 21h-6a9 9 0 0 1 0 19l-36 3"
            {...SKIN_PAINT}
          />
          <Stroke
            d="M-12-16l-42 4M-18 5l-34 3"
            color={SKIN.shade}
            width={2.5}
          />
        </Transform>
      )}
    </>
  );
}

/** A hand that points up, with its origin at the tip of the index finger. */
export function PointingHand(transform) {
  return (
    <Transform {...transform}>
      <Path
        d="M-11 11a11 11 0 0 1 22 0v38c4-9 19-7 20 4 6-7 18-3 18 7 8-4 17 1 17 11v24q0 22-14 36v14H2v-12C-12 122-26 104-33 86c-4-12 10-18 17-7l5 8z"
        {...SKIN_PAINT}
      />
      <Stroke
        d="M11 49v20M31 53v18M49 60v14M-4 16q4 2 8 0"
        color={SKIN.shade}
        width={2.5}
      />
      <Sleeve x={27} y={138} />
    </Transform>
  );
}

/** A fist with its thumb out, pointing up, with its origin at the tip of the thumb. */
export function PushingThumb(transform) {
  return (
    <Transform {...transform}>
      <Path
        d="M13 12q2 18-3 34h22a9 9 0 0 1 2 18 9 9 0 0 1-1 18 9 9 0 0 1-4 17 8 8 0 0 1-6 15h-36q-12 0-20-4h-18V64h14q18-16 24-50C-11-4 11-4 13 12z"
        {...SKIN_PAINT}
      />
      <Stroke d="M34 64H10M33 82H10M29 99H10" color={SKIN.shade} width={2.5} />
      <Sleeve x={-48} y={87} angle={90} />
    </Transform>
  );
}

/** A hand that comes from below and closes around `children`, which lie across the origin. */
export function GrippingHand({ thickness, x = 0, children }) {
  const top = -thickness / 2;
  return (
    <>
      <Transform x={x}>
        {[-38, -18, 2, 22].map(fingerX => (
          <Finger
            key={fingerX}
            d={`M${fingerX - 4} ${-top}L${fingerX} ${top - 4 + Math.abs(fingerX) / 6}`}
          />
        ))}
      </Transform>
      {children}
      <Transform x={x} y={-top}>
        <Path
          d="M-42 70C-42 48-56 34-54 1h38Q0-2 14-16c12-11 27 2 19 14Q22 16 16 34 6 50 4 70z"
          {...SKIN_PAINT}
        />
        <Sleeve x={-19} y={60} angle={-10} />
      </Transform>
    </>
  );
}
