import { getCheckIn, replaceCheckIns } from '../database/checkInRepository';
import { saveCheckIn } from '../services/saveCheckIn';
import { baseApi } from './baseApi';

export const checkInApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCheckIn: build.query({
      query: localDate => services => getCheckIn(services.database, localDate),
      providesTags: ['CheckIn'],
    }),
    saveCheckIn: build.mutation({
      query: values => services => saveCheckIn(services, values),
      invalidatesTags: ['CheckIn'],
    }),
    replaceCheckIns: build.mutation({
      query: replacement => services =>
        replaceCheckIns(services.database, replacement),
      invalidatesTags: ['CheckIn'],
    }),
  }),
});

export const {
  useGetCheckInQuery,
  useSaveCheckInMutation,
  useReplaceCheckInsMutation,
} = checkInApi;
