import { getLastTakenDose, listDoseHistory } from '../database/doseRepository';
import {
  getTimeZoneState,
  markTimeZoneChangeSeen,
} from '../database/timeZoneRepository';
import { createDoseRecord, isDoseAffected } from '../domain/doseRecord';
import { recordDoses } from '../services/intakes';
import { listDoses, listDosesByIds } from '../services/listDoses';
import { syncDoseEvents } from '../services/syncDoseEvents';
import { baseApi } from './baseApi';

/** Shows a record in every cached dose list at once, and takes it back if the write fails. */
async function showRecordOptimistically(
  request,
  { dispatch, getState, extra: { clock }, queryFulfilled },
) {
  const record = createDoseRecord(request, clock.getNow());
  const applyRecord = doses =>
    doses
      .filter(dose => isDoseAffected(dose, request))
      .forEach(dose => Object.assign(dose, record));
  const patches = baseApi.util
    .selectCachedArgsForQuery(getState(), 'listDoses')
    .map(range =>
      dispatch(
        baseApi.util.updateQueryData(
          'listDoses',
          range,
          doses => doses && applyRecord(doses),
        ),
      ),
    );
  await queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
}

export const doseApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listDoses: build.query({
      query: range => services => listDoses(services, range),
      providesTags: ['Dose'],
    }),
    listDosesByIds: build.query({
      query: doseIds => services => listDosesByIds(services, doseIds ?? []),
      transformResponse: doses => (doses.length > 0 ? doses : null),
      providesTags: ['Dose'],
    }),
    listDoseHistory: build.query({
      query: page => services => listDoseHistory(services.database, page),
      providesTags: ['Dose'],
    }),
    getLastTakenDose: build.query({
      query: medicationId => services =>
        getLastTakenDose(services.database, medicationId),
      providesTags: ['Dose'],
    }),
    recordDoses: build.mutation({
      query: request => services => recordDoses(services, request),
      onQueryStarted: showRecordOptimistically,
      invalidatesTags: ['Dose', 'Medication'],
    }),
    // This runs on resume, when a notification button or a system setting may have changed data.
    syncDoseEvents: build.mutation({
      query: () => syncDoseEvents,
      invalidatesTags: ['Dose', 'Medication', 'Permission', 'TimeZone'],
    }),
    getTimeZoneState: build.query({
      query: () => services => getTimeZoneState(services.database),
      providesTags: ['TimeZone'],
    }),
    markTimeZoneChangeSeen: build.mutation({
      query: () => services => markTimeZoneChangeSeen(services.database),
      invalidatesTags: ['TimeZone'],
    }),
  }),
});

export const {
  useListDosesQuery,
  useListDosesByIdsQuery,
  useListDoseHistoryQuery,
  useGetLastTakenDoseQuery,
  useRecordDosesMutation,
  useSyncDoseEventsMutation,
  useGetTimeZoneStateQuery,
  useMarkTimeZoneChangeSeenMutation,
} = doseApi;
