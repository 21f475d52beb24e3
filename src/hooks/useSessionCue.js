import { useEffect } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useHaptics } from './useHaptics';

/**
 * Plays `hapticPattern` and `text` each time `cueId` changes to a value other than null. The text
 * goes to the app's voice or to the screen reader, never both, which would talk over each other.
 */
export function useSessionCue({ cueId, text, hapticPattern }) {
  const { accessibility, speech } = useServices();
  const { speechRate, spokenCuesEnabled } = usePreferences();
  const triggerHaptic = useHaptics();

  useEffect(() => {
    if (cueId !== null) {
      triggerHaptic(hapticPattern);
    }
  }, [cueId, hapticPattern, triggerHaptic]);

  useEffect(() => {
    if (cueId === null) {
      return undefined;
    }
    if (!spokenCuesEnabled) {
      accessibility.announceMessage(text);
      return undefined;
    }
    speech.speakText(text, { rate: speechRate });
    return () => {
      speech.stopSpeech();
    };
  }, [accessibility, cueId, speech, speechRate, spokenCuesEnabled, text]);
}
