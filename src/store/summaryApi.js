import { loadSummary } from '../services/loadSummary';
import { baseApi } from './baseApi';

export const { useGetSummaryQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    // The argument also holds `now` as a cache key, because a due dose turns missed with no write.
    getSummary: build.query({
      query:
        ({ appointmentId }) =>
        services =>
          loadSummary(services, { appointmentId }),
      providesTags: [
        'Appointment',
        'Baseline',
        'CheckIn',
        'Dose',
        'Exacerbation',
        'Medication',
        'MedicationUse',
        'Profile',
        'QuitState',
        'Reading',
        'Sputum',
      ],
    }),
  }),
});
