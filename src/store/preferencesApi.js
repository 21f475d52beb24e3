import { loadPreferences, savePreferences } from '../services/preferences';
import { baseApi } from './baseApi';

export const { useGetPreferencesQuery, useSavePreferencesMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getPreferences: build.query({
        query: () => loadPreferences,
        providesTags: ['Preferences'],
      }),
      savePreferences: build.mutation({
        query: changes => services => savePreferences(services, changes),
        invalidatesTags: ['Preferences'],
      }),
    }),
  });
