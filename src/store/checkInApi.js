import {
  getCheckIn,
  listCheckInsByDateRange,
  replaceCheckIns,
} from '../database/checkInRepository';
import { saveCheckIn } from '../services/saveCheckIn';
import { baseApi } from './baseApi';

export const {
  useListCheckInsQuery,
  useGetCheckInQuery,
  useSaveCheckInMutation,
  useReplaceCheckInsMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listCheckIns: build.query({
      query: range => services =>
        listCheckInsByDateRange(services.database, range),
      providesTags: ['CheckIn'],
    }),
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
