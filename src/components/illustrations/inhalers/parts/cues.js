/** Marks that show movement, sound, air and time. */
import { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../../../context/ThemeContext';
import { Stroke } from '../../Stroke';
import {
  BROWN,
  CLEAR_PLASTIC,
  PAPER,
  RED,
  TEAL,
  WATER,
  WHITE,
} from '../palette';
import { Transform, WHITE_PAINT } from './shapes';

const MIST_DROPS = [
  [6, 0],
  [18, -5],
  [20, 6],
  [32, -12],
  [33, 0],
  [35, 12],
  [47, -18],
  [48, -6],
  [50, 7],
  [49, 19],
  [63, -12],
  [64, 1],
  [63, 14],
];

/** An arrow between two [x, y] points. It curves toward the control point `via`. */
export function Arrow({
  from,
  via = from,
  to,
  color,
  width = 6,
  isDotted = false,
}) {
  const { colors } = useAppTheme();
  const paint = { color: color ?? colors.warningGraphic, width };
  const angle = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  const headSize = width * 1.8;
  return (
    <>
      <Path
        d={`M${from}Q${via} ${to}`}
        fill="none"
        stroke={paint.color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeDasharray={isDotted ? [0.1, width * 1.5] : undefined}
      />
      <Transform x={to[0]} y={to[1]} angle={angle}>
        <Stroke
          d={`M${-headSize} ${-headSize}L1 0 ${-headSize} ${headSize}`}
          {...paint}
        />
      </Transform>
    </>
  );
}

/** Lines in the arrows' color, for shaking and rattling. */
export function MotionLines({ d }) {
  const { colors } = useAppTheme();
  return <Stroke d={d} color={colors.warningGraphic} width={4} />;
}

/** The sound of a click, as rays that fan upward from the origin. */
export function Click(transform) {
  return (
    <Transform {...transform}>
      <MotionLines d="M0-12v-15M-10-8l-10-11M10-8l10-11" />
    </Transform>
  );
}

/** Air that blows to the right of the origin. */
export function BreathStream(transform) {
  return (
    <Transform {...transform}>
      <Stroke
        d="M0-7q18-2 32-10a8 8 0 1 0-11-10M0 7q18 2 32 10a8 8 0 1 1-11 10"
        color={WATER.shade}
        width={4}
      />
      <Arrow from={[2, 0]} to={[62, 0]} color={WATER.shade} width={5} />
    </Transform>
  );
}

/** A spray that spreads to the right of the origin. */
export function Mist(transform) {
  return (
    <Transform {...transform}>
      {MIST_DROPS.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={3.6} fill={WATER.shade} />
      ))}
    </Transform>
  );
}

export function PausedStopwatch(transform) {
  return (
    <Transform {...transform}>
      <Stroke d="M-8-40H8M0-40v8M23-25l5-5" color={TEAL.base} width={7} />
      <Circle r={29} fill={WHITE.base} stroke={TEAL.base} strokeWidth={7} />
      <Stroke d="M-8-11v22M8-11v22" color={TEAL.shade} width={8} />
    </Transform>
  );
}

export function Hourglass(transform) {
  return (
    <Transform {...transform}>
      <Path
        d="M-28-46C-30-16-5-12-5 0s-25 16-23 46h56C30 16 5 12 5 0s25-16 23-46z"
        {...WHITE_PAINT}
        fill={CLEAR_PLASTIC}
      />
      <Path
        d="M-20-28h40C15-17 3-13 1.5-4v28Q16 30 23 43h-46q7-13 21.5-19V-4C-3-13-15-17-20-28z"
        fill={PAPER.shade}
      />
      <Stroke d="M-33-48h66M-33 48h66" color={BROWN.base} width={10} />
    </Transform>
  );
}

/** A looping arrow around a question mark. */
export function RepeatSign(transform) {
  return (
    <Transform {...transform}>
      <Stroke d="M39 8A40 40 0 1 1 20-35" color={TEAL.base} width={7} />
      <Arrow
        from={[20, -35]}
        via={[27, -31]}
        to={[35, -20]}
        color={TEAL.base}
        width={7}
      />
      <Stroke
        d="M-10-10C-9-23 12-22 11-9 10-2 0-2 0 7M0 19v.1"
        color={TEAL.base}
        width={7}
      />
    </Transform>
  );
}

/** A round inset of radius 40 that shows `children`, crossed out when `isProhibited`. */
export function Inset({ isProhibited = false, children, ...transform }) {
  return (
    <Transform {...transform}>
      <Circle r={40} fill={WHITE.base} />
      {children}
      <Circle
        r={40}
        fill="none"
        stroke={isProhibited ? RED : WHITE.shade}
        strokeWidth={5}
      />
      {isProhibited && <Stroke d="M-28-28 28 28" color={RED} width={5} />}
    </Transform>
  );
}
