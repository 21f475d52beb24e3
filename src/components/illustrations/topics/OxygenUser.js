import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { PALETTE } from './palette';

function Woman() {
  return (
    <>
      <Path d="M22 138c0-26 18-38 46-38s46 12 46 38z" fill={PALETTE.yellow} />
      <Path
        d="M86 102c18 4 28 16 28 36H98c0-14-3-26-12-36z"
        fill={PALETTE.yellowShade}
      />
      <Path d="M58 84h20v17a10 10 0 0 1-20 0z" fill={PALETTE.skinShade} />
      <Circle cx={68} cy={20} r={12} fill={PALETTE.silverShade} />
      <Circle cx={68} cy={54} r={31} fill={PALETTE.silverShade} />
      <Stroke d="M41 63v3M95 63v3" color={PALETTE.skinShade} width={9} />
      <Ellipse cx={68} cy={63} rx={26} ry={29} fill={PALETTE.skin} />
      <Path
        d="M40 58c-2-18 10-31 28-31s30 13 28 31c-12-2-22-8-28-17-6 9-16 15-28 17z"
        fill={PALETTE.silver}
      />
      <Stroke d="M52 77h2M82 77h2" color={PALETTE.rose} width={7} />
      <Stroke d="M57 60v1M79 60v1" color={PALETTE.ink} width={5} />
      <Stroke d="M61 81q7 5 14 0" color={PALETTE.redShade} width={2.5} />
      <Stroke d="M65 68q3 2 6 0" color={PALETTE.skinShade} width={4} />
    </>
  );
}

function Cylinder() {
  return (
    <>
      <Rect x={150} y={30} width={12} height={22} rx={3} fill={PALETTE.slate} />
      <Stroke
        d="M147 26h18M156 26v6M143 41h26"
        color={PALETTE.slate}
        width={5}
      />
      <Circle
        cx={176}
        cy={39}
        r={9}
        fill={PALETTE.white}
        stroke={PALETTE.slate}
        strokeWidth={3}
      />
      <Stroke d="m176 39 3-4" color={PALETTE.red} width={2.5} />
      <Path
        d="M135 70a21 21 0 0 1 42 0v61a8 8 0 0 1-8 8h-26a8 8 0 0 1-8-8z"
        fill={PALETTE.teal}
      />
      <Path
        d="M158 49a21 21 0 0 1 19 21v61a8 8 0 0 1-8 8h-2V72c0-10-3-17-9-23z"
        fill={PALETTE.tealShade}
      />
      <Rect x={139} y={82} width={34} height={32} rx={6} fill={PALETTE.white} />
      <Ellipse
        cx={151}
        cy={96}
        rx={6}
        ry={8}
        fill="none"
        stroke={PALETTE.tealShade}
        strokeWidth={3.5}
      />
      <Stroke
        d="M162 101c0-4 6-4 6 0 0 2-4 4-6 7h6"
        color={PALETTE.tealShade}
        width={2.4}
      />
    </>
  );
}

/** A woman who wears a nasal cannula connected to an oxygen cylinder. */
export function OxygenUser() {
  return (
    <>
      <Ellipse cx={100} cy={139} rx={88} ry={5} fill={PALETTE.shadow} />
      <Woman />
      <Stroke
        d="M42 60c4 10 14 14 26 14s22-4 26-14M65 74v-4M71 74v-4M41 70c2 20 14 34 27 44 13-10 25-24 27-44M68 114c0 20 54 22 54-12V62c0-14 8-21 20-21"
        color={PALETTE.teal}
        width={3}
      />
      <Cylinder />
    </>
  );
}
