import {
  deleteSputumEntry,
  getPrecedingColorRun,
  getSputumEntry,
  getSputumPage,
  listSputumEntriesByDateRange,
  saveSputumEntry,
} from '../database/sputumRepository';
import { baseApi } from './baseApi';
import { HISTORY_PAGING } from './historyPaging';

export const sputumApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSputumEntry: build.query({
      query: id => services => getSputumEntry(services.database, id),
      providesTags: ['Sputum'],
    }),
    getPrecedingColorRun: build.query({
      query: entryKey => services =>
        getPrecedingColorRun(services.database, entryKey),
      providesTags: ['Sputum'],
    }),
    listSputumEntries: build.query({
      query: range => services =>
        listSputumEntriesByDateRange(services.database, range),
      providesTags: ['Sputum'],
    }),
    listSputumPages: build.infiniteQuery({
      infiniteQueryOptions: HISTORY_PAGING,
      query:
        ({ pageParam }) =>
        services =>
          getSputumPage(services.database, pageParam),
      providesTags: ['Sputum'],
    }),
    saveSputumEntry: build.mutation({
      query: entry => services => saveSputumEntry(services.database, entry),
      invalidatesTags: ['Sputum'],
    }),
    deleteSputumEntry: build.mutation({
      query: id => services => deleteSputumEntry(services.database, id),
      invalidatesTags: ['Sputum'],
    }),
  }),
});

export const {
  useGetSputumEntryQuery,
  useGetPrecedingColorRunQuery,
  useListSputumEntriesQuery,
  useListSputumPagesInfiniteQuery,
  useSaveSputumEntryMutation,
  useDeleteSputumEntryMutation,
} = sputumApi;
