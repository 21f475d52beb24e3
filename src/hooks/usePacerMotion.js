import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  Extrapolation,
  interpolate,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../context/ThemeContext';

/**
 * Continues the session clock on the UI thread between counts. Returns a shared value of
 * `{ progress, extent }`: the elapsed fraction of the phase and the eased state of the picture.
 * Under reduced motion `progress` steps once per count, and `extent` is the phase's final one.
 */
export function usePacerMotion({ position, elapsedMs, isRunning }) {
  const { isReducedMotion } = useAppTheme();
  const { phaseStartMs, phaseEndMs, countNumber } = position;
  const { kind, counts, startExtent, extent } = position.phase;
  const frameElapsedMs = useSharedValue(elapsedMs);

  useEffect(() => {
    if (isRunning && !isReducedMotion) {
      frameElapsedMs.set(
        withTiming(phaseEndMs, {
          duration: phaseEndMs - elapsedMs,
          easing: Easing.linear,
          // Reanimated reads the system setting only at launch; the theme follows its changes.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
    return () => cancelAnimation(frameElapsedMs);
  }, [elapsedMs, frameElapsedMs, isReducedMotion, isRunning, phaseEndMs]);

  return useDerivedValue(() => {
    if (isReducedMotion) {
      // A rest previews the movement that follows it.
      return {
        progress: countNumber / counts,
        extent: kind === 'rest' ? 1 : extent,
      };
    }
    const progress = interpolate(
      frameElapsedMs.get(),
      [phaseStartMs, phaseEndMs],
      [0, 1],
      Extrapolation.CLAMP,
    );
    const easedProgress = (1 - Math.cos(progress * Math.PI)) / 2;
    return {
      progress,
      extent: startExtent + (extent - startExtent) * easedProgress,
    };
  });
}
