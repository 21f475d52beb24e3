import { listCheckInsByDateRange } from '../database/checkInRepository';
import {
  deleteReading,
  getLatestFlow,
  getReading,
  getReadingPage,
  listReadingsByDateRange,
  saveReading,
} from '../database/readingRepository';
import { baseApi } from './baseApi';
import { HISTORY_PAGING } from './historyPaging';

export const readingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReading: build.query({
      query: id => services => getReading(services.database, id),
      providesTags: ['Reading'],
    }),
    getLatestFlow: build.query({
      query: () => services => getLatestFlow(services.database),
      providesTags: ['Reading'],
    }),
    listReadings: build.query({
      query: range => services =>
        listReadingsByDateRange(services.database, range),
      providesTags: ['Reading'],
    }),
    getChartRecords: build.query({
      query:
        range =>
        async ({ database }) => ({
          readings: await listReadingsByDateRange(database, range),
          checkIns: await listCheckInsByDateRange(database, range),
        }),
      providesTags: ['Reading', 'CheckIn'],
    }),
    listReadingPages: build.infiniteQuery({
      infiniteQueryOptions: HISTORY_PAGING,
      query:
        ({ pageParam }) =>
        services =>
          getReadingPage(services.database, pageParam),
      providesTags: ['Reading'],
    }),
    saveReading: build.mutation({
      query: reading => services => saveReading(services.database, reading),
      invalidatesTags: ['Reading'],
    }),
    deleteReading: build.mutation({
      query: id => services => deleteReading(services.database, id),
      invalidatesTags: ['Reading'],
    }),
  }),
});

export const {
  useGetReadingQuery,
  useGetLatestFlowQuery,
  useListReadingsQuery,
  useGetChartRecordsQuery,
  useListReadingPagesInfiniteQuery,
  useSaveReadingMutation,
  useDeleteReadingMutation,
} = readingApi;
