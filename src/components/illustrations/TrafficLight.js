import Svg, { Circle, Rect } from 'react-native-svg';

const PALETTE = {
  housing: '#12302A',
  rim: '#3C6A60',
  green: '#5CC8A8',
  yellow: '#FFD04D',
  red: '#F27083',
};

/** The three action plan zones as a badge. It shows no status. */
export function TrafficLight() {
  return (
    <Svg width={48} height={48} viewBox="0 0 48 48" aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={47}
        height={47}
        rx={14}
        fill={PALETTE.housing}
        stroke={PALETTE.rim}
      />
      <Circle cx={24} cy={12} r={4.8} fill={PALETTE.green} />
      <Circle cx={24} cy={24} r={4.8} fill={PALETTE.yellow} />
      <Circle cx={24} cy={36} r={4.8} fill={PALETTE.red} />
    </Svg>
  );
}
