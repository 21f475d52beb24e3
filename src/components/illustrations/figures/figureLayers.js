/**
 * An animated figure is a stack of layers. Each is a static drawing that a view transform moves,
 * so the UI thread redraws no SVG during a movement.
 */
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

const VIEW_BOX_SIZE = 232;
const VIEW_BOX_CENTER = [120, 134];
const VIEW_BOX = [
  ...VIEW_BOX_CENTER.map(value => value - VIEW_BOX_SIZE / 2),
  VIEW_BOX_SIZE,
  VIEW_BOX_SIZE,
].join(' ');

/** Holds the figure's `size` in points and the pacer's `motion`. */
export const FigureContext = createContext(null);

export function StillLayer({ children }) {
  const { size } = useContext(FigureContext);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/**
 * At an extent of 1 the layer is moved by `shift` and turned `angle` degrees around `pivot`, and
 * at -1 by the opposite. With a `side` of 1 or -1 it follows only extents of that sign.
 */
export function MovingLayer({
  shift: [shiftX, shiftY] = [0, 0],
  angle = 0,
  pivot = VIEW_BOX_CENTER,
  side,
  children,
}) {
  const { size, motion } = useContext(FigureContext);
  const pointsPerUnit = size / VIEW_BOX_SIZE;
  const pivotX = (pivot[0] - VIEW_BOX_CENTER[0]) * pointsPerUnit;
  const pivotY = (pivot[1] - VIEW_BOX_CENTER[1]) * pointsPerUnit;
  const animatedStyle = useAnimatedStyle(() => {
    const { extent } = motion.get();
    const amount = side ? Math.max(0, extent * side) : extent;
    return {
      transform: [
        { translateX: pivotX + amount * shiftX * pointsPerUnit },
        { translateY: pivotY + amount * shiftY * pointsPerUnit },
        { rotate: `${amount * angle}deg` },
        { translateX: -pivotX },
        { translateY: -pivotY },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <StillLayer>{children}</StillLayer>
    </Animated.View>
  );
}
