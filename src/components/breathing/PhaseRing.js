import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { PLAYER_COLORS } from './playerColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING_RADIUS = 48.5;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export const PhaseRing = memo(function PhaseRingView({ size, motion, color }) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_CIRCUMFERENCE * (1 - motion.get().progress),
  }));
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-50 -50 100 100"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={2.4} transform="rotate(-90)">
        <Circle r={RING_RADIUS} stroke={PLAYER_COLORS.ringTrack} />
        <AnimatedCircle
          r={RING_RADIUS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
});
