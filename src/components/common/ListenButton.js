import { useSpeech } from '../../hooks/useSpeech';
import { IconButton } from './IconButton';

export function ListenButton({ text }) {
  const { isSpeaking, toggleSpeech } = useSpeech(text);
  return (
    <IconButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? 'Stop listening' : 'Listen'}
      onPress={toggleSpeech}
    />
  );
}
