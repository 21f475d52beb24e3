import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { BreathScale } from './BreathScale';
import { PLAYER_COLORS } from './playerColors';

const PETAL_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

export const PacerPetals = memo(function PacerPetalsView({ size, motion }) {
  return (
    <BreathScale motion={motion} minScale={0.56} turnDegrees={30}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {PETAL_ANGLES.map(angle => (
          <Circle
            key={angle}
            cy={-25}
            r={25}
            fill={PLAYER_COLORS.petal}
            transform={`rotate(${angle})`}
          />
        ))}
      </Svg>
    </BreathScale>
  );
});
