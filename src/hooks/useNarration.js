import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/** Speaks each new `text` while the screen is focused. A null `text` is silence. */
export function useNarration(text) {
  const { speech } = useServices();
  const { speechRate } = usePreferences();
  useFocusEffect(
    useCallback(() => {
      if (text === null) {
        return undefined;
      }
      speech.speakText(text, { rate: speechRate });
      return () => {
        speech.stopSpeech();
      };
    }, [speech, speechRate, text]),
  );
}
