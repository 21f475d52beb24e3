import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getLocalDate } from '../domain/dates';
import { useSyncDoseEventsMutation } from '../store/doseApi';
import { startReminderRebuild } from '../store/reminderApi';
import { useIsAppActive } from './useIsAppActive';
import { useClockValue } from './useNow';

/** Syncs doses, and so rebuilds reminders, at app open, on resume, at midnight and on a time zone change. */
export function useScheduleSync({ isOnboarded, isSplashFinished }) {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const [syncDoseEvents] = useSyncDoseEventsMutation();
  const isAppActive = useIsAppActive();
  const dateAndZone = useClockValue(
    now =>
      `${getLocalDate(now)} ${new Date(now).getTimezoneOffset()} ${clock.getTimeZone()}`,
  );

  useEffect(() => {
    // After a long absence the sync stores many doses, so it runs after Today's first queries.
    if (isOnboarded && isAppActive && isSplashFinished) {
      syncDoseEvents();
    } else if (isOnboarded && !isAppActive) {
      // Timers stop in the background, so a rebuild that is still waiting must run now.
      dispatch(startReminderRebuild());
    }
  }, [
    isOnboarded,
    isSplashFinished,
    isAppActive,
    dateAndZone,
    syncDoseEvents,
    dispatch,
  ]);
}
