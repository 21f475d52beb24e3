import { handleReminderEvent } from '../services/reminders/handleReminderEvent';
import { rebuildReminders } from '../services/reminders/rebuildReminders';
import { sendTestReminder } from '../services/reminders/sendTestReminder';
import { baseApi } from './baseApi';
import { externalApi } from './externalApi';
import { invalidateWhenSettled } from './invalidateWhenSettled';

const REBUILD_OPTIONS = { fixedCacheKey: 'rebuildReminders' };

export const { useGetReminderPermissionQuery, useHandleReminderEventMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getReminderPermission: build.query({
        query: () => services => services.scheduler.getPermissionStatus(),
        providesTags: ['Permission'],
      }),
      handleReminderEvent: build.mutation({
        query: event => services => handleReminderEvent(services, event),
        invalidatesTags: ['Dose', 'Medication'],
      }),
    }),
  });

const schedulerApi = externalApi.injectEndpoints({
  endpoints: build => ({
    rebuildReminders: build.mutation({ query: () => rebuildReminders }),
    sendTestReminder: build.mutation({ query: () => sendTestReminder }),
    requestReminderPermission: build.mutation({
      query: () => async services => {
        await services.scheduler.requestPermission();
        await rebuildReminders(services);
      },
      onQueryStarted: invalidateWhenSettled(['Permission']),
    }),
  }),
});

export const {
  useSendTestReminderMutation,
  useRequestReminderPermissionMutation,
} = schedulerApi;

/** Returns the action that starts a rebuild. */
export function startReminderRebuild() {
  return schedulerApi.endpoints.rebuildReminders.initiate(
    undefined,
    REBUILD_OPTIONS,
  );
}

const selectLastRebuild =
  schedulerApi.endpoints.rebuildReminders.select(REBUILD_OPTIONS);

export function selectHasRebuildFailed(state) {
  return selectLastRebuild(state).isError;
}
