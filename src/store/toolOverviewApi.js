import { loadToolOverview } from '../services/loadToolOverview';
import { baseApi } from './baseApi';

export const { useGetToolOverviewQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getToolOverview: build.query({
      query: today => services => loadToolOverview(services, today),
      providesTags: [
        'ActionPlan',
        'Appointment',
        'CheckIn',
        'EmergencyInfo',
        'Exacerbation',
        'FoodProduct',
        'QuitState',
        'Reading',
        'Sputum',
      ],
    }),
  }),
});
