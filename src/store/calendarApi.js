import { listCalendarDays } from '../services/listCalendarDays';
import { baseApi } from './baseApi';

export const { useListCalendarDaysQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listCalendarDays: build.query({
      query: criteria => services => listCalendarDays(services, criteria),
      providesTags: [
        'Appointment',
        'BreathingSession',
        'CheckIn',
        'Exacerbation',
        'MedicationUse',
        'Reading',
        'Sputum',
      ],
    }),
  }),
});
