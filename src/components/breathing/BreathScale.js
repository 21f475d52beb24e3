import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppTheme } from '../../context/ThemeContext';

/** Grows `children` from `minScale` to full size on the breath in. It is still under reduced motion. */
export function BreathScale({ motion, minScale, turnDegrees = 0, children }) {
  const { isReducedMotion } = useAppTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const extent = isReducedMotion ? 1 : motion.get().extent;
    return {
      transform: [
        { scale: minScale + (1 - minScale) * extent },
        { rotate: `${turnDegrees * extent}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
