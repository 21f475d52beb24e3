import { getLatestAirReading } from '../database/airReadingRepository';
import { refreshAirReading } from '../services/refreshAirReading';
import { baseApi } from './baseApi';
import { externalApi } from './externalApi';
import { invalidateWhenSettled } from './invalidateWhenSettled';

export const airQualityApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLatestAirReading: build.query({
      query: () => services => getLatestAirReading(services.database),
      providesTags: ['AirReading'],
    }),
  }),
});

export const { useGetLatestAirReadingQuery } = airQualityApi;

export const { useRefreshAirReadingQuery, useLazyRefreshAirReadingQuery } =
  externalApi.injectEndpoints({
    endpoints: build => ({
      refreshAirReading: build.query({
        query:
          ({ profile }) =>
          services =>
            refreshAirReading(services, profile),
        onQueryStarted: invalidateWhenSettled(['AirReading']),
        keepUnusedDataFor: 0,
      }),
    }),
  });
