import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

// Android refuses 4,000 characters or more. A chunk ends at a sentence or a line where it can.
const CHUNK_PATTERN = /[\s\S]{1,3000}(?:[.?!]\s|\n|$)|[\s\S]{1,3000}/g;

export function createSpeech() {
  let activeUtterance = null;

  function finishUtterance(utterance) {
    if (utterance === activeUtterance) {
      activeUtterance = null;
      utterance.onFinish?.();
    }
  }

  // Android ignores a stop that arrives while its speech engine is starting.
  function repeatIgnoredStop() {
    if (activeUtterance === null) {
      stop();
    }
  }

  function speakChunks(utterance, [chunk, ...remainingChunks]) {
    if (chunk === undefined) {
      finishUtterance(utterance);
    } else if (utterance === activeUtterance) {
      speak(chunk, {
        // On Android the library reads `language` as a language code without a region.
        language: Platform.OS === 'android' ? 'en' : 'en-US',
        rate: utterance.rate,
        // The iOS silent switch mutes the application's audio session.
        useApplicationAudioSession: false,
        onStart: repeatIgnoredStop,
        onDone: () => speakChunks(utterance, remainingChunks),
        onError: () => finishUtterance(utterance),
      });
    }
  }

  return {
    speakText(text, { rate, onFinish }) {
      stop();
      activeUtterance = { rate, onFinish };
      speakChunks(activeUtterance, text.match(CHUNK_PATTERN) ?? []);
    },
    stopSpeech() {
      activeUtterance = null;
      stop();
    },
  };
}
