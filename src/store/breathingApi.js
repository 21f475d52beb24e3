import {
  deleteBreathingSession,
  getBreathingSession,
  listRecentBreathingSessions,
  saveBreathingSession,
} from '../database/breathingRepository';
import { baseApi } from './baseApi';

export const {
  useGetBreathingSessionQuery,
  useListRecentBreathingSessionsQuery,
  useSaveBreathingSessionMutation,
  useDeleteBreathingSessionMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getBreathingSession: build.query({
      query: sessionId => services =>
        getBreathingSession(services.database, sessionId),
      providesTags: ['BreathingSession'],
    }),
    listRecentBreathingSessions: build.query({
      query: limit => services =>
        listRecentBreathingSessions(services.database, limit),
      providesTags: ['BreathingSession'],
    }),
    saveBreathingSession: build.mutation({
      query: session => services =>
        saveBreathingSession(services.database, session),
      invalidatesTags: ['BreathingSession'],
    }),
    deleteBreathingSession: build.mutation({
      query: sessionId => services =>
        deleteBreathingSession(services.database, sessionId),
      invalidatesTags: ['BreathingSession'],
    }),
  }),
});
