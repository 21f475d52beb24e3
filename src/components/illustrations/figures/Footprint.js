import { Path } from 'react-native-svg';

/** The print of a shoe, 18 by 40 units, centered on `x` and `y` and pointing up. */
export function Footprint({ x, y, isLeft, color }) {
  return (
    <Path
      d="M-2-20c7 0 11 8 11 15 0 5-2 8-3 11H-6c0-4-3-7-3-13 0-7 2-13 7-13zM-6 9H6v5a6 6 0 0 1-12 0z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${isLeft ? -1 : 1} 1) rotate(7)`}
    />
  );
}
