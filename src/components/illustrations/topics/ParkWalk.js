import { Circle, Path } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { PALETTE } from './palette';

function Park() {
  return (
    <>
      <Circle cx={166} cy={36} r={13} fill={PALETTE.yellow} />
      <Stroke
        d="M166 12v4M166 56v4M142 36h4M186 36h4M149 19l3 3M180 50l3 3M149 53l3-3M180 22l3-3"
        color={PALETTE.yellowShade}
        width={3.5}
      />
      <Path
        d="M24 96a18 18 0 0 1-8-33 22 22 0 1 1 43 0 18 18 0 0 1-8 33z"
        fill={PALETTE.leafShade}
      />
      <Path
        d="M18 84c-10-4-10-16-2-21a22 22 0 0 1 36-21c6 22-10 48-34 42z"
        fill={PALETTE.leaf}
      />
      <Stroke d="M38 134V80M38 102l9-12" color={PALETTE.brown} width={6} />
      <Path
        d="M10 143c-6 0-6-6 0-8 44-10 136-10 180 0 6 2 6 8 0 8z"
        fill={PALETTE.leaf}
      />
      <Stroke
        d="M168 132v-18M168 128l7-6"
        color={PALETTE.leafShade}
        width={3}
      />
      <Path d="m160 101 5 4 3-6 3 6 5-4v8a8 8 0 0 1-16 0z" fill={PALETTE.red} />
    </>
  );
}

function Walker() {
  return (
    <>
      <Stroke d="m121 68 13-6M107 38l-1 9" color={PALETTE.darkSkin} width={8} />
      <Stroke d="m108 52 11 17 7-3" color={PALETTE.tealShade} width={10} />
      <Stroke d="m102 88-6 22-14 14" color={PALETTE.blueShade} width={13} />
      <Stroke d="m106 88 13 19 5 21" color={PALETTE.blue} width={13} />
      <Stroke d="m77 125 9 9M122 134l13-3" color={PALETTE.redShade} width={8} />
      <Path
        d="M93 56c0-16 26-16 26 0l-2 31q0 4-4 4H96q-4 0-4-4z"
        fill={PALETTE.teal}
      />
      <Stroke d="m86 72 1 12" color={PALETTE.darkSkin} width={8} />
      <Stroke d="M102 53 86 67v8" color={PALETTE.tealShade} width={10} />
      <Circle cx={108} cy={27} r={15} fill={PALETTE.darkSkin} />
      <Path
        d="M95 36c-8-12-2-26 13-26 8 0 13 4 15 10-7 1-12 0-16-2 0 6-2 9-6 10 0 4-2 7-6 8z"
        fill={PALETTE.silver}
      />
      <Stroke d="M116 25v1" color={PALETTE.ink} width={3.5} />
      <Stroke d="M111 34q3 3 7 1" color={PALETTE.ink} width={2} />
      <Circle cx={122.5} cy={29} r={2.5} fill={PALETTE.darkSkin} />
    </>
  );
}

/** An older man who walks in a sunny park. */
export function ParkWalk() {
  return (
    <>
      <Park />
      <Walker />
    </>
  );
}
