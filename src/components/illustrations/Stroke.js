import { Path } from 'react-native-svg';

/** An unfilled path with round ends and corners. */
export function Stroke({ d, color, width, opacity }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
