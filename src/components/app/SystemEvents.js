import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useReminderEvents } from '../../hooks/useReminderEvents';
import { useScheduleSync } from '../../hooks/useScheduleSync';

/**
 * Reacts to the phone: launch, resume, the clock, notifications and the launcher shortcut. It is a
 * leaf component, so its state changes render nothing else.
 */
export function SystemEvents({ isOnboarded, onRouteRequest }) {
  const { launcher, clock, files } = useServices();
  useScheduleSync(isOnboarded);
  useReminderEvents(onRouteRequest);

  useEffect(
    () =>
      launcher.watchRescueShortcut(() =>
        onRouteRequest({
          name: 'RescueBreathing',
          params: { requestedAt: clock.getNow() },
        }),
      ),
    [launcher, clock, onRouteRequest],
  );

  // A share target may still be reading an export when the sheet closes, so deletion waits until now.
  useEffect(() => {
    files.clearCachedFiles();
  }, [files]);

  return null;
}
