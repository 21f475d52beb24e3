import { AIR_PROBLEMS } from '../content/airQuality';
import { useServices } from '../context/ServicesContext';
import { isAirReadingFresh } from '../domain/airQuality';
import { MINUTE_MS } from '../domain/dates';
import {
  useGetLatestAirReadingQuery,
  useLazyRefreshAirReadingQuery,
  useRefreshAirReadingQuery,
} from '../store/airQualityApi';
import { useGetProfileQuery } from '../store/profileApi';
import { formatObservedTime } from '../utils/formatAirReading';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useClockValue, useToday } from './useNow';

const RETRY_INTERVAL_MS = 30 * MINUTE_MS;

/**
 * Returns the cached air reading at once, and refreshes it in the background. `problem` is an
 * entry of AIR_PROBLEMS or null. With neither a `reading` nor a `problem`, it is still loading.
 */
export function useAirQuality() {
  const { clock } = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { data: profile } = useGetProfileQuery();
  const { data: latestReading = null, isLoading } =
    useGetLatestAirReadingQuery();
  const reading = profile?.zip || profile?.useLocation ? latestReading : null;
  const isFresh = useClockValue(
    now => reading !== null && isAirReadingFresh(reading, now),
  );
  const retryIndex = useClockValue(now =>
    isFresh ? null : Math.floor(now / RETRY_INTERVAL_MS),
  );
  // isOnline and retryIndex are in the argument so that a change of either runs the query again.
  const refreshArgument = { profile, isOnline, retryIndex };
  const refreshQuery = useRefreshAirReadingQuery(refreshArgument, {
    skip: !profile || isLoading || !isAppActive,
    refetchOnMountOrArgChange: true,
  });
  // refetch() throws while the query is skipped, as it is behind a system permission prompt.
  const [runRefresh] = useLazyRefreshAirReadingQuery();

  const result = refreshQuery.currentData;
  const problem =
    AIR_PROBLEMS[refreshQuery.isError ? 'failed' : result?.status] ?? null;
  // Until the phone reports a position, the cached reading's position is assumed.
  const locationKey = profile?.useLocation
    ? (result ?? reading)?.locationKey
    : profile?.zip;
  const isOtherLocation = reading?.locationKey !== locationKey;
  return {
    reading,
    observedTimeText:
      reading && formatObservedTime(reading, today, clock.getIs24HourClock()),
    problem,
    locationKey,
    isOtherLocation,
    isStale: !isFresh || isOtherLocation || problem !== null,
    isRefreshing: refreshQuery.isFetching || refreshQuery.isUninitialized,
    refreshReading: () => runRefresh(refreshArgument),
  };
}
