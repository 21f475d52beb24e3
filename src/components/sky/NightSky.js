import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../context/ThemeContext';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const STAR_COLOR = '#FFF8DC';

// Each star is [x percent, y percent, radius]. The stars of one layer twinkle together.
const STAR_LAYERS = [
  {
    durationMs: 4200,
    stars: [
      [6, 8, 1.2],
      [33, 5, 1],
      [58, 11, 1.6],
      [72, 42, 1.2],
      [96, 6, 1],
      [46, 68, 1.3],
      [3, 62, 1],
    ],
  },
  {
    durationMs: 5600,
    stars: [
      [18, 11, 1],
      [45, 7, 1.4],
      [80, 9, 1.2],
      [64, 58, 1.7],
      [97, 50, 1.1],
      [33, 66, 0.9],
      [78, 68, 1],
    ],
  },
  {
    durationMs: 7100,
    stars: [
      [25, 3, 1.5],
      [67, 4, 0.9],
      [76, 26, 1.5],
      [55, 72, 1],
      [88, 4, 1.4],
      [14, 66, 1],
      [69, 72, 0.9],
    ],
  },
];

function StarLayer({ durationMs, stars }) {
  const progress = useLoopProgress({
    durationMs,
  });
  const twinkleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.95, 0.3, 0.95]),
  }));
  return (
    <Animated.View
      testID="stars"
      style={[StyleSheet.absoluteFill, twinkleStyle]}
    >
      <Svg width="100%" height="100%">
        {stars.map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={STAR_COLOR}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** Crosses the sky during the last 7% of each loop. */
function ShootingStar() {
  const progress = useLoopProgress({
    durationMs: 17000,
    initialProgress: 0.75,
  });
  const flightStyle = useAnimatedStyle(() => {
    const flightProgress = interpolate(
      progress.get(),
      [0.93, 1],
      [0, 1],
      'clamp',
    );
    return {
      opacity: interpolate(flightProgress, [0, 0.3, 1], [0, 1, 0]),
      transform: [
        { translateX: -130 * flightProgress },
        { translateY: 48 * flightProgress },
      ],
    };
  });
  return (
    <Animated.View style={[styles.shootingStar, flightStyle]}>
      <Svg width={76} height={32} viewBox="0 0 76 32" fill={STAR_COLOR}>
        <Path d="M3 27.5 76 1 4 30z" opacity={0.7} />
        <Circle cx={3.5} cy={28.7} r={2} />
      </Svg>
    </Animated.View>
  );
}

/** Twinkling stars, the moon and an occasional shooting star. */
export function NightSky() {
  // In a compact layout a full-size moon would touch the banner's text.
  const moonSize = useAppTheme().isCompact ? 26 : 38;
  return (
    <>
      {STAR_LAYERS.map(layer => (
        <StarLayer key={layer.durationMs} {...layer} />
      ))}
      <ShootingStar />
      <View style={styles.moon}>
        <Svg width={moonSize} height={moonSize} viewBox="0 0 40 40">
          <Path
            d="M20 1a19 19 0 1 1-16 30A19.5 19.5 0 0 0 20 1z"
            fill={STAR_COLOR}
          />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shootingStar: { position: 'absolute', top: 0, right: '12%' },
  moon: { position: 'absolute', right: '31%', bottom: 12 },
});
