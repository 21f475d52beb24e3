import {
  getActionPlan,
  saveActionPlan,
} from '../database/actionPlanRepository';
import { baseApi } from './baseApi';

export const { useGetActionPlanQuery, useSaveActionPlanMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getActionPlan: build.query({
        query: () => services => getActionPlan(services.database),
        providesTags: ['ActionPlan'],
      }),
      saveActionPlan: build.mutation({
        query: plan => services =>
          saveActionPlan(services.database, {
            ...plan,
            updatedAt: services.clock.getNow(),
          }),
        invalidatesTags: ['ActionPlan'],
      }),
    }),
  });
