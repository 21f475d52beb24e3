import {
  createListenerMiddleware,
  isFulfilled,
  isRejected,
} from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { startReminderRebuild } from './reminderApi';

// Lets the screen answer the tap first, and merges a burst of writes into one rebuild.
const REBUILD_DELAY_MS = 300;

function isSettledWrite(action) {
  return (
    (isFulfilled(action) || isRejected(action)) &&
    action.type.startsWith(`${baseApi.reducerPath}/`) &&
    action.meta.arg.type === 'mutation'
  );
}

/** Rebuilds reminders after every write, so no endpoint can forget to. */
export function createReminderListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: isSettledWrite,
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(REBUILD_DELAY_MS);
      dispatch(startReminderRebuild());
    },
  });
  return listener.middleware;
}
