import {
  getUse,
  listUseHistory,
  listUsesByDateRange,
} from '../database/medicationUseRepository';
import { logUse, removeUse, saveUse } from '../services/intakes';
import { baseApi } from './baseApi';

const USE_AND_SUPPLY_TAGS = ['MedicationUse', 'Medication'];

export const medicationUseApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listUses: build.query({
      query: range => services => listUsesByDateRange(services.database, range),
      providesTags: ['MedicationUse'],
    }),
    listUseHistory: build.query({
      query: page => services => listUseHistory(services.database, page),
      providesTags: ['MedicationUse'],
    }),
    getUse: build.query({
      query: useId => services => getUse(services.database, useId ?? null),
      providesTags: ['MedicationUse'],
    }),
    logUse: build.mutation({
      query: medicationId => services => logUse(services, medicationId),
      invalidatesTags: USE_AND_SUPPLY_TAGS,
    }),
    saveUse: build.mutation({
      query: use => services => saveUse(services, use),
      invalidatesTags: USE_AND_SUPPLY_TAGS,
    }),
    removeUse: build.mutation({
      query: useId => services => removeUse(services, useId),
      invalidatesTags: USE_AND_SUPPLY_TAGS,
    }),
  }),
});

export const {
  useListUsesQuery,
  useListUseHistoryQuery,
  useGetUseQuery,
  useLogUseMutation,
  useSaveUseMutation,
  useRemoveUseMutation,
} = medicationUseApi;
