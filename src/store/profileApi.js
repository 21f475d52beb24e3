import {
  getProfile,
  insertProfile,
  updateProfile,
} from '../database/profileRepository';
import { baseApi } from './baseApi';

export const {
  useGetProfileQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      query: () => services => getProfile(services.database),
      providesTags: ['Profile'],
    }),
    createProfile: build.mutation({
      query: answers => services =>
        insertProfile(services.database, {
          id: services.ids.createId(),
          onboardedAt: services.clock.getNow(),
          remindersEnabled: true,
          ...answers,
        }),
      invalidatesTags: ['Profile'],
    }),
    updateProfile: build.mutation({
      query: changes => services => updateProfile(services.database, changes),
      invalidatesTags: ['Profile'],
    }),
  }),
});
