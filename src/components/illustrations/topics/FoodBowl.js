import { Ellipse, Path } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { PALETTE } from './palette';

function Broccoli() {
  return (
    <>
      <Stroke d="M52 92 42 66M52 92l4-28" color={PALETTE.leaf} width={10} />
      <Path
        d="M30 72a12 12 0 0 1-4-23 14 14 0 0 1 21-12 14 14 0 0 1 22 9 11 11 0 0 1-5 21q-8 3-14-1-8 9-20 6z"
        fill={PALETTE.leafShade}
      />
      <Stroke
        d="M33 52q1-7 8-7M53 44q6-2 9 4M42 60q4-4 9-3"
        color={PALETTE.leaf}
        width={3}
      />
    </>
  );
}

function Carrot() {
  return (
    <>
      <Stroke
        d="m87 36-7-18M88 36l4-24M89 36l14-15"
        color={PALETTE.leaf}
        width={6}
      />
      <Path d="M74 42c2-13 27-9 25 4L82 98H70z" fill={PALETTE.orange} />
      <Stroke
        d="m76 52 8 1M84 63l7 1M74 74l7 1"
        color={PALETTE.orangeShade}
        width={3}
      />
    </>
  );
}

function Apple() {
  return (
    <>
      <Stroke d="M116 60q-1-7-4-11" color={PALETTE.brown} width={3.5} />
      <Path
        d="M117 53c0-9 7-13 16-12-1 8-7 13-16 12z"
        fill={PALETTE.leafShade}
      />
      <Path
        d="M116 60c12-7 25 0 24 16s-10 26-24 24c-14 2-23-8-24-24s12-23 24-16z"
        fill={PALETTE.red}
      />
      <Stroke d="M99 76q0-9 7-11" color={PALETTE.rose} width={3.5} />
    </>
  );
}

function MilkGlass() {
  return (
    <>
      <Path d="M151 76h40l-5 58q0 5-5 5h-20q-5 0-5-5z" fill={PALETTE.blue} />
      <Path d="M156 88q8-4 15 0t15 0l-4 45h-22z" fill={PALETTE.white} />
    </>
  );
}

/** A bowl of broccoli, a carrot and an apple, beside a glass of milk. */
export function FoodBowl() {
  return (
    <>
      <Ellipse cx={114} cy={139} rx={84} ry={5} fill={PALETTE.shadow} />
      <Broccoli />
      <Carrot />
      <Apple />
      <Path
        d="M20 88h124c0 22-14 38-36 44v7H56v-7c-22-6-36-22-36-44z"
        fill={PALETTE.tealShade}
      />
      <Path
        d="M20 88h110c-2 26-22 43-54 43S20 114 20 88z"
        fill={PALETTE.teal}
      />
      <Stroke d="M20 89h124" color={PALETTE.tealShade} width={6} />
      <Stroke
        d="M42 107q6-6 12 0t12 0 12 0 12 0 12 0 12 0"
        color={PALETTE.cream}
        width={3}
      />
      <MilkGlass />
    </>
  );
}
