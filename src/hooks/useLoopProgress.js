import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../context/ThemeContext';
import { useIsAppActive } from './useIsAppActive';

/**
 * A shared value that loops from 0 to 1 on the UI thread. It holds its value under reduced motion,
 * on an unfocused screen and in the background.
 */
export function useLoopProgress({ durationMs, initialProgress = 0 }) {
  const { isReducedMotion } = useAppTheme();
  const isRunning = useIsAppActive() && !isReducedMotion;
  const loopCount = useSharedValue(initialProgress);
  useFocusEffect(
    useCallback(() => {
      if (isRunning) {
        const timing = { duration: durationMs, easing: Easing.linear };
        loopCount.set(withRepeat(withTiming(loopCount.get() + 1, timing), -1));
      }
      return () => cancelAnimation(loopCount);
    }, [durationMs, isRunning, loopCount]),
  );
  return useDerivedValue(() => loopCount.get() % 1);
}
