import { G, Path } from 'react-native-svg';
import { Stroke } from '../Stroke';
import { PALETTE } from './palette';

function Lung() {
  return (
    <>
      <Path
        d="M76 36C54 38 32 74 30 116c-1 16 8 22 20 18l28-10c9-3 13-9 13-19V54c0-12-6-19-15-18z"
        fill={PALETTE.roseShade}
      />
      <Path
        d="M76 36C58 38 39 72 38 108c0 13 6 18 17 15l24-8c8-3 12-8 12-17V54c0-12-6-19-15-18z"
        fill={PALETTE.rose}
      />
      <Stroke
        d="M78 74 73 56M72 81l-17-1M68 90l-17 15M68 90l7 16M60 97l1 14M62 80l-4-9"
        color={PALETTE.cream}
        width={3.5}
      />
      <Stroke d="M86 67c-9 6-15 13-18 23" color={PALETTE.cream} width={6} />
      <Stroke
        d="M16 40h24a7 7 0 1 0-7-8M10 51h22"
        color={PALETTE.teal}
        width={3.5}
      />
    </>
  );
}

/** A pair of lungs with their airways, and lines of moving air. */
export function Lungs() {
  return (
    <>
      <Lung />
      <G transform="matrix(-1 0 0 1 200 0)">
        <Lung />
      </G>
      <Stroke d="M100 16v34" color={PALETTE.roseShade} width={14} />
      <Stroke
        d="M87 66c7-4 13-9 13-16 0 7 6 12 13 16"
        color={PALETTE.roseShade}
        width={10}
      />
      <Stroke
        d="M96 20h8M96 29h8M96 38h8M96 47h8"
        color={PALETTE.cream}
        width={3}
      />
    </>
  );
}
