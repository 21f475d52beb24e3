import {
  deleteQuitState,
  getQuitState,
  saveQuitState,
} from '../database/quitRepository';
import { baseApi } from './baseApi';

export const quitApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getQuitState: build.query({
      query: () => services => getQuitState(services.database),
      providesTags: ['QuitState'],
    }),
    saveQuitState: build.mutation({
      query: quitState => services =>
        saveQuitState(services.database, quitState),
      invalidatesTags: ['QuitState'],
    }),
    deleteQuitState: build.mutation({
      query: () => services => deleteQuitState(services.database),
      invalidatesTags: ['QuitState'],
    }),
  }),
});

export const {
  useGetQuitStateQuery,
  useSaveQuitStateMutation,
  useDeleteQuitStateMutation,
} = quitApi;
