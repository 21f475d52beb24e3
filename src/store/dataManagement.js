/** Thunks that replace all data. A backup is too large to pass through the query cache. */
import { restoreBackup, shareBackup } from '../services/backup';
import { deleteAllData } from '../services/deleteAllData';
import { baseApi } from './baseApi';
import { externalApi } from './externalApi';
import { invalidateWhenSettled } from './invalidateWhenSettled';
import { startReminderRebuild } from './reminderApi';

export const { useShareBackupMutation } = externalApi.injectEndpoints({
  endpoints: build => ({
    shareBackup: build.mutation({
      query: () => shareBackup,
      onQueryStarted: invalidateWhenSettled(['Preferences']),
    }),
  }),
});

/** Empties both caches, which loads the profile again and restarts navigation. */
function resetCaches(dispatch) {
  dispatch(baseApi.util.resetApiState());
  dispatch(externalApi.util.resetApiState());
}

export function restoreAndRestart(backup, onProgress) {
  return async (dispatch, getState, services) => {
    await restoreBackup(services, backup, onProgress);
    resetCaches(dispatch);
    dispatch(startReminderRebuild());
  };
}

export function deleteAndRestart() {
  return async (dispatch, getState, services) => {
    try {
      await deleteAllData(services);
    } finally {
      resetCaches(dispatch);
    }
  };
}
