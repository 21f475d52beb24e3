import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Footprint } from '../illustrations/figures/Footprint';
import { PLAYER_COLORS } from './playerColors';

const STRIDE_LENGTH = 27;

/** One footprint per step of the phase, filled through the 1-based `stepNumber`. */
export function Footprints({ size, stepCount, stepNumber, color }) {
  return (
    <View>
      <Svg width={size} height={size} viewBox="-80 -80 160 160">
        {Array.from({ length: stepCount }, (_, index) => (
          <Footprint
            key={index}
            x={index % 2 === 0 ? -14 : 14}
            y={((stepCount - 1) / 2 - index) * STRIDE_LENGTH}
            isLeft={index % 2 === 0}
            color={index < stepNumber ? color : PLAYER_COLORS.pendingFootprint}
          />
        ))}
      </Svg>
    </View>
  );
}
