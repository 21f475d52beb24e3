import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { PALETTE } from './palette';

function Suitcase() {
  return (
    <>
      <Stroke d="M50 56V26M74 56V26" color={PALETTE.silverShade} width={4} />
      <Stroke d="M49 25h26" color={PALETTE.slate} width={8} />
      <Stroke d="M44 130v4M80 130v4" color={PALETTE.slate} width={11} />
      <Rect
        x={28}
        y={52}
        width={68}
        height={78}
        rx={13}
        fill={PALETTE.yellowShade}
      />
      <Rect
        x={28}
        y={52}
        width={58}
        height={78}
        rx={13}
        fill={PALETTE.yellow}
      />
      <Stroke
        d="M43 65v52M58 65v52M73 65v52"
        color={PALETTE.yellowShade}
        width={3.5}
      />
      <Circle cx={48} cy={80} r={10} fill={PALETTE.teal} />
      <Path d="m58 103 20-5 4 14-20 5z" fill={PALETTE.red} />
    </>
  );
}

function Plane() {
  return (
    <G transform="translate(149 47) rotate(-32)">
      <Path
        d="M16-6-10-39q-2-2-5-2h-5l13 35V6l-13 35h5q3 0 5-2L16 6zM-27-4l-10-13h-7l5 17-5 17h7l10-13z"
        fill={PALETTE.blueShade}
      />
      <Path
        d="M-40-3c14-4 24-5 40-5h28c10 0 18 4 18 8s-8 8-18 8H0c-16 0-26-1-40-5q-4-3 0-6z"
        fill={PALETTE.blue}
      />
      <Stroke
        d="M34-3q3 3 0 6M22 0h1M13 0h1M4 0h1M-5 0h1M-14 0h1"
        color={PALETTE.white}
        width={3.5}
      />
    </G>
  );
}

/** A wheeled suitcase, and an airplane above a cloud. */
export function SuitcaseAndPlane() {
  return (
    <>
      <Ellipse cx={62} cy={139} rx={44} ry={5} fill={PALETTE.shadow} />
      <Path
        d="M128 133a10 10 0 0 1-1-20 15 15 0 0 1 28-4 10 10 0 0 1 14 6 9 9 0 0 1-1 18z"
        fill={PALETTE.white}
        stroke={PALETTE.silver}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Plane />
      <Suitcase />
    </>
  );
}
