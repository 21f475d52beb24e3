import {
  getEmergencyInfo,
  saveEmergencyInfo,
} from '../database/emergencyInfoRepository';
import { getEmergencySheet } from '../services/getEmergencySheet';
import { baseApi } from './baseApi';

export const {
  useGetEmergencyInfoQuery,
  useGetEmergencySheetQuery,
  useSaveEmergencyInfoMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getEmergencyInfo: build.query({
      query: () => services => getEmergencyInfo(services.database),
      providesTags: ['EmergencyInfo'],
    }),
    getEmergencySheet: build.query({
      query: today => services => getEmergencySheet(services, today),
      providesTags: ['ActionPlan', 'EmergencyInfo', 'Medication', 'Profile'],
    }),
    saveEmergencyInfo: build.mutation({
      query: emergencyInfo => services =>
        saveEmergencyInfo(services.database, {
          ...emergencyInfo,
          updatedAt: services.clock.getNow(),
        }),
      invalidatesTags: ['EmergencyInfo'],
    }),
  }),
});
