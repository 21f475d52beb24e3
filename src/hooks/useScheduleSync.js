import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getLocalDate } from '../domain/dates';
import { useSyncDoseEventsMutation } from '../store/doseApi';
import { startReminderRebuild } from '../store/reminderApi';
import { useIsAppActive } from './useIsAppActive';
import { useClockValue } from './useNow';

/** Syncs doses, and so rebuilds reminders, at app open, on resume, at midnight and on a time zone change. */
export function useScheduleSync(isEnabled) {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const [syncDoseEvents] = useSyncDoseEventsMutation();
  const isAppActive = useIsAppActive();
  const dateAndZone = useClockValue(
    now =>
      `${getLocalDate(now)} ${new Date(now).getTimezoneOffset()} ${clock.getTimeZone()}`,
  );

  useEffect(() => {
    if (isEnabled && isAppActive) {
      syncDoseEvents();
    } else if (isEnabled) {
      // Timers stop in the background, so a rebuild that is still waiting must run now.
      dispatch(startReminderRebuild());
    }
  }, [isEnabled, isAppActive, dateAndZone, syncDoseEvents, dispatch]);
}
