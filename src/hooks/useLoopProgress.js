import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A shared value that loops from 0 to 1 on the UI thread, and holds its value while not running. */
export function useLoopProgress({
  durationMs,
  isRunning,
  initialProgress = 0,
}) {
  const loopCount = useSharedValue(initialProgress);
  useEffect(() => {
    if (isRunning) {
      const timing = { duration: durationMs, easing: Easing.linear };
      loopCount.set(withRepeat(withTiming(loopCount.get() + 1, timing), -1));
    }
    return () => cancelAnimation(loopCount);
  }, [durationMs, isRunning, loopCount]);
  return useDerivedValue(() => loopCount.get() % 1);
}
