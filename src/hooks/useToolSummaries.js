import { SPUTUM_COLOR_LABELS } from '../content/sputum';
import { isActionPlanEmpty } from '../domain/actionPlan';
import { getLocalDate } from '../domain/dates';
import { getExacerbationYearRange } from '../domain/exacerbations';
import { useGetActionPlanQuery } from '../store/actionPlanApi';
import { useGetNextAppointmentQuery } from '../store/appointmentApi';
import { useListCheckInsQuery } from '../store/checkInApi';
import { useGetEmergencyInfoQuery } from '../store/emergencyInfoApi';
import { useListExacerbationsQuery } from '../store/exacerbationApi';
import { useGetLatestFoodProductQuery } from '../store/foodApi';
import { useGetQuitStateQuery } from '../store/quitApi';
import { useGetLatestReadingQuery } from '../store/readingApi';
import { useGetLatestSputumEntryQuery } from '../store/sputumApi';
import { formatAppointmentCountdown } from '../utils/formatAppointment';
import { formatCheckInZone } from '../utils/formatCheckIn';
import { formatDate, formatRelativeDate } from '../utils/formatDate';
import { formatFoodName } from '../utils/formatFood';
import { formatQuitStatus } from '../utils/formatQuit';
import { formatVitals } from '../utils/formatReading';
import { formatCount } from '../utils/formatText';
import { useAirQualityLabel } from './useAirQualityLabel';
import { useNow } from './useNow';

// A no-break space keeps the tile's height while its query loads.
const LOADING_TEXT = '\u00A0';

function formatQuery({ data, isError }, formatData, nullText) {
  if (isError) {
    return 'Could not load';
  }
  if (data === undefined) {
    return LOADING_TEXT;
  }
  return data === null ? nullText : formatData(data);
}

/** Returns the latest value of each My COPD tool as a short text, keyed by the tool's route name. */
export function useToolSummaries() {
  const now = useNow();
  const today = getLocalDate(now);
  const checkInQuery = useListCheckInsQuery({
    startDate: `${today.slice(0, 7)}-01`,
    endDate: today,
  });
  const todayCheckIn = checkInQuery.data?.find(
    ({ localDate }) => localDate === today,
  );
  const appendDate = (text, { localDate }) =>
    `${text}\n${formatRelativeDate(localDate, today)}`;
  const formatUpdate = ({ updatedAt }) =>
    `Updated ${formatDate(getLocalDate(updatedAt), today)}`;
  const emptyPlanText = 'Fill it in with your care team';
  const planText = formatQuery(
    useGetActionPlanQuery(),
    plan => (isActionPlanEmpty(plan) ? emptyPlanText : formatUpdate(plan)),
    emptyPlanText,
  );

  return {
    ActionPlan: todayCheckIn
      ? `Today: ${formatCheckInZone(todayCheckIn)}`
      : planText,
    Readings: formatQuery(
      useGetLatestReadingQuery(),
      reading => appendDate(formatVitals(reading), reading),
      'No readings yet',
    ),
    SputumLog: formatQuery(
      useGetLatestSputumEntryQuery(),
      entry =>
        appendDate(
          SPUTUM_COLOR_LABELS[entry.color] +
            (entry.blood ? ', with blood' : ' mucus'),
          entry,
        ),
      'No entries yet',
    ),
    AppointmentPrep: formatQuery(
      useGetNextAppointmentQuery(today),
      appointment => formatAppointmentCountdown(appointment, today),
      'No visit planned',
    ),
    HealthCalendar: formatQuery(
      checkInQuery,
      ({ length }) =>
        `${length > 0 ? formatCount(length, 'check-in') : 'No check-ins'} this month`,
    ),
    AirQuality: useAirQualityLabel(),
    FoodScanner: formatQuery(
      useGetLatestFoodProductQuery(),
      formatFoodName,
      'Check a label',
    ),
    QuitSmoking: formatQuery(
      useGetQuitStateQuery(),
      quitState => formatQuitStatus(quitState, now),
      'See the timeline',
    ),
    Exacerbations: formatQuery(
      useListExacerbationsQuery(getExacerbationYearRange(today)),
      ({ length }) => `${length || 'None'} recorded in the last year`,
    ),
    EmergencySheet: formatQuery(
      useGetEmergencyInfoQuery(),
      formatUpdate,
      'Key facts to print or share',
    ),
  };
}
