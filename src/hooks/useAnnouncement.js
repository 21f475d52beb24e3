import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Has VoiceOver or TalkBack speak `message` each time it changes to a non-empty value. */
export function useAnnouncement(message) {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message) {
      accessibility.announceMessage(message);
    }
  }, [accessibility, message]);
}
