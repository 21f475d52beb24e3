import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Stroke } from './Stroke';

const PALETTE = {
  backdrop: '#FFFFFF',
  shadow: '#1F5586',
  skin: '#D9A074',
  skinShade: '#BD8257',
  sleeve: '#17796A',
  cuff: '#0B5A4E',
  upperShell: '#4A92CC',
  lowerShell: '#2B6599',
  display: '#12302A',
  trace: '#9BE5D3',
  heart: '#FF9AA8',
};

/** A resting hand with an oximeter clipped on one fingertip. */
export function OximeterPicture() {
  return (
    <Svg width="100%" height={170} viewBox="0 0 300 170" aria-hidden>
      <Circle cx={160} cy={85} r={82} fill={PALETTE.backdrop} opacity={0.3} />
      <Ellipse
        cx={150}
        cy={153}
        rx={120}
        ry={8}
        fill={PALETTE.shadow}
        opacity={0.14}
      />
      <Stroke d="M82 74Q98 42 130 32" color={PALETTE.skin} width={22} />
      <Stroke
        d="M126 69L212 58M130 89L206 96M128 107L194 118M120 122L172 138"
        color={PALETTE.skin}
        width={19}
      />
      <Path
        d="M50 70Q84 58 132 59Q150 94 126 133Q86 134 50 120Z"
        fill={PALETTE.skin}
      />
      <Stroke
        d="M160 60v9M166 88l-1 9M160 108l-2 8M146 126l-2 7"
        color={PALETTE.skinShade}
        width={2}
      />
      <Rect x={8} y={62} width={42} height={66} rx={10} fill={PALETTE.sleeve} />
      <Rect x={42} y={60} width={16} height={70} rx={7} fill={PALETTE.cuff} />
      <G transform="rotate(-7 230 54)">
        <Rect
          x={182}
          y={33}
          width={102}
          height={50}
          rx={18}
          fill={PALETTE.lowerShell}
        />
        <Rect
          x={182}
          y={25}
          width={102}
          height={50}
          rx={18}
          fill={PALETTE.upperShell}
        />
        <Rect
          x={204}
          y={33}
          width={70}
          height={34}
          rx={9}
          fill={PALETTE.display}
        />
        <Circle cx={193} cy={50} r={5} fill={PALETTE.backdrop} />
        <Path
          d="M218 58l-7-8a4.5 4.5 0 0 1 7-5a4.5 4.5 0 0 1 7 5z"
          fill={PALETTE.heart}
        />
        <Stroke
          d="M231 52h8l4-12l6 20l4-12l3 4h11"
          color={PALETTE.trace}
          width={3}
        />
      </G>
    </Svg>
  );
}
