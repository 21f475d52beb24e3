import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { useHandleReminderEventMutation } from '../store/reminderApi';
import { useIsAppActive } from './useIsAppActive';
import { SAVE_FAILURE_MESSAGE } from './useRecordAction';

const ROUTE_NAMES = {
  doses: 'DueDoses',
  supply: 'MedicationDetail',
  appointment: 'AppointmentPrep',
  checkIn: 'CheckIn',
};
const CONFIRMATIONS = {
  taken: 'Your dose is marked as taken.',
  snooze: 'We will remind you again in 10 minutes.',
};

/** Handles notification events in the foreground, and the event that opened the app. */
export function useReminderEvents(onRouteRequest) {
  const { scheduler } = useServices();
  const showSnackbar = useSnackbar();
  const isAppActive = useIsAppActive();
  const [handleReminderEvent] = useHandleReminderEventMutation();

  const handleEvent = useEffectEvent(async event => {
    const { kind, ...params } = event.payload;
    if (event.type === 'press' && kind in ROUTE_NAMES) {
      onRouteRequest({ name: ROUTE_NAMES[kind], params });
    }
    const { error } = await handleReminderEvent(event);
    if (event.type in CONFIRMATIONS) {
      showSnackbar({
        message: error ? SAVE_FAILURE_MESSAGE : CONFIRMATIONS[event.type],
      });
    }
  });

  useEffect(
    () => scheduler.subscribeToEvents(event => handleEvent(event)),
    [scheduler],
  );

  useEffect(() => {
    if (isAppActive) {
      scheduler.consumeLaunchEvent().then(event => event && handleEvent(event));
    }
  }, [isAppActive, scheduler]);
}
