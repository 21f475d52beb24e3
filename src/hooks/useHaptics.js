import { useCallback } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/**
 * Returns `triggerHaptic(pattern)`, which does nothing when haptics are off. `pattern` is
 * 'selection', 'success', 'warning', 'inhale' or 'exhale'.
 */
export function useHaptics() {
  const { haptics } = useServices();
  const { hapticsEnabled } = usePreferences();
  return useCallback(
    pattern => {
      if (hapticsEnabled) {
        haptics.triggerHaptic(pattern);
      }
    },
    [haptics, hapticsEnabled],
  );
}
