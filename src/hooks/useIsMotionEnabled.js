import { useIsFocused } from '@react-navigation/native';
import { useAppTheme } from '../context/ThemeContext';
import { useIsAppActive } from './useIsAppActive';

/** Decorative motion runs only on the focused screen of an active app, without reduced motion. */
export function useIsMotionEnabled() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { isReducedMotion } = useAppTheme();
  return isFocused && isAppActive && !isReducedMotion;
}
