import { getLocalDate } from '../domain/dates';
import { useGetToolOverviewQuery } from '../store/toolOverviewApi';
import { formatToolSummaries } from '../utils/formatToolSummaries';
import { useAirQualityLabel } from './useAirQualityLabel';
import { useNow } from './useNow';

// A no-break space keeps a tile's height while the query loads.
const LOADING_TEXT = '\u00A0';

/** Returns `getSummary(routeName)`: the latest value of that My COPD tool as a short text. */
export function useToolSummaries() {
  const now = useNow();
  const { data: overview, isError } = useGetToolOverviewQuery(
    getLocalDate(now),
  );
  const summaries = {
    ...(overview && !isError && formatToolSummaries(overview, now)),
    AirQuality: useAirQualityLabel(),
  };
  return routeName =>
    summaries[routeName] ?? (isError ? 'Could not load' : LOADING_TEXT);
}
