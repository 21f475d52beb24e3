import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useReminderEvents } from '../../hooks/useReminderEvents';
import { useScheduleSync } from '../../hooks/useScheduleSync';

/**
 * Reacts to the phone: launch, resume, the clock and notifications. It is a
 * leaf component, so its state changes render nothing else.
 */
export function SystemEvents({
  isOnboarded,
  isSplashFinished,
  onRouteRequest,
}) {
  const { files } = useServices();
  useScheduleSync({ isOnboarded, isSplashFinished });
  useReminderEvents(onRouteRequest);

  // A share target may still be reading an export when the sheet closes, so deletion waits until now.
  useEffect(() => {
    files.clearCachedFiles();
  }, [files]);

  return null;
}
