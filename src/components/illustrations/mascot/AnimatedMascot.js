import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useLoopProgress } from '../../../hooks/useLoopProgress';
import { ClosedEyes, Eyelids } from './faceParts';
import { hasOpenEyes, Mascot, MASCOT_VIEW_BOX } from './Mascot';

const BREATH_DURATION_MS = 5000;
const BREATH_SCALE = 0.025;
const BLINK_START_PROGRESS = 0.97;

/** The mascot, breathing slowly and blinking once a breath. */
export function AnimatedMascot({ pose = 'idle', size }) {
  const progress = useLoopProgress({
    durationMs: BREATH_DURATION_MS,
  });
  const breathStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 + BREATH_SCALE * Math.sin(progress.get() * Math.PI) ** 2 },
    ],
  }));
  const blinkStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > BLINK_START_PROGRESS ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[styles.mascot, { width: size, height: size }, breathStyle]}
    >
      <Mascot pose={pose} size={size} />
      {hasOpenEyes(pose) && (
        <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>
          <Svg width={size} height={size} viewBox={MASCOT_VIEW_BOX} aria-hidden>
            <Eyelids />
            <ClosedEyes />
          </Svg>
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ mascot: { transformOrigin: 'bottom' } });
