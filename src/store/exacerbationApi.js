import {
  deleteExacerbation,
  getExacerbation,
  listExacerbationsByDateRange,
  listLatestExacerbations,
  saveExacerbation,
} from '../database/exacerbationRepository';
import { baseApi } from './baseApi';

export const {
  useListExacerbationsQuery,
  useListLatestExacerbationsQuery,
  useGetExacerbationQuery,
  useSaveExacerbationMutation,
  useDeleteExacerbationMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listExacerbations: build.query({
      query: range => services =>
        listExacerbationsByDateRange(services.database, range),
      providesTags: ['Exacerbation'],
    }),
    listLatestExacerbations: build.query({
      query: limit => services =>
        listLatestExacerbations(services.database, limit),
      providesTags: ['Exacerbation'],
    }),
    getExacerbation: build.query({
      query: id => services => getExacerbation(services.database, id),
      providesTags: ['Exacerbation'],
    }),
    saveExacerbation: build.mutation({
      query: exacerbation => services =>
        saveExacerbation(services.database, {
          ...exacerbation,
          id: exacerbation.id ?? services.ids.createId(),
        }),
      invalidatesTags: ['Exacerbation'],
    }),
    deleteExacerbation: build.mutation({
      query: id => services => deleteExacerbation(services.database, id),
      invalidatesTags: ['Exacerbation'],
    }),
  }),
});
