import {
  deleteBaselineResets,
  saveBaselineResets,
} from '../database/baselineRepository';
import { syncBaselineChanges } from '../services/baselineChanges';
import { baseApi } from './baseApi';

export const baselineApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTodayBaselineChanges: build.query({
      query: today => services => syncBaselineChanges(services, today),
      // Other entries only mark a past day as recorded, and apply on the next read.
      providesTags: ['Baseline', 'CheckIn', 'MedicationUse', 'Reading'],
    }),
    saveBaselineResets: build.mutation({
      query: resets => services =>
        saveBaselineResets(services.database, resets),
      invalidatesTags: ['Baseline'],
    }),
    deleteBaselineResets: build.mutation({
      query: resets => services =>
        deleteBaselineResets(services.database, resets),
      invalidatesTags: ['Baseline'],
    }),
  }),
});

export const {
  useListTodayBaselineChangesQuery,
  useSaveBaselineResetsMutation,
  useDeleteBaselineResetsMutation,
} = baselineApi;
