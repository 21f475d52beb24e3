import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

/** Reads `text` aloud on request. Speech stops when `text` changes or the screen loses focus. */
export function useSpeech(text) {
  const { speech } = useServices();
  const { speechRate } = usePreferences();
  const [requestedText, setRequestedText] = useState(null);
  const isSpeaking = requestedText === text;

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) {
        return undefined;
      }
      speech.speakText(text, {
        rate: speechRate,
        onFinish: () => setRequestedText(null),
      });
      return () => {
        speech.stopSpeech();
        setRequestedText(null);
      };
    }, [isSpeaking, speech, speechRate, text]),
  );

  return {
    isSpeaking,
    toggleSpeech: () => setRequestedText(isSpeaking ? null : text),
  };
}
