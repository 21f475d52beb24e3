import { SPUTUM_COLOR_LABELS } from '../content/sputum';
import { isActionPlanEmpty } from '../domain/actionPlan';
import { getLocalDate } from '../domain/dates';
import { formatAppointmentCountdown } from './formatAppointment';
import { formatCheckInZone } from './formatCheckIn';
import { formatDate, formatRelativeDate } from './formatDate';
import { formatFoodName } from './formatFood';
import { formatQuitStatus } from './formatQuit';
import { formatVitals } from './formatReading';
import { formatCount } from './formatText';

function formatUpdate({ updatedAt }, today) {
  return `Updated ${formatDate(getLocalDate(updatedAt), today)}`;
}

function formatPlanSummary({ actionPlan, monthCheckIns }, today) {
  const todayCheckIn = monthCheckIns.find(
    ({ localDate }) => localDate === today,
  );
  if (todayCheckIn) {
    return `Today: ${formatCheckInZone(todayCheckIn)}`;
  }
  return isActionPlanEmpty(actionPlan)
    ? 'Fill it in with your care team'
    : formatUpdate(actionPlan, today);
}

function formatSputumColor({ color, blood }) {
  return SPUTUM_COLOR_LABELS[color] + (blood ? ', with blood' : ' mucus');
}

/** Returns a short text for each tool in a result of loadToolOverview, keyed by route name. */
export function formatToolSummaries(overview, now) {
  const {
    monthCheckIns,
    reading,
    sputumEntry,
    nextAppointment,
    foodProduct,
    quitState,
    yearExacerbations,
    emergencyInfo,
  } = overview;
  const today = getLocalDate(now);
  const appendDate = (text, { localDate }) =>
    `${text}\n${formatRelativeDate(localDate, today)}`;
  return {
    ActionPlan: formatPlanSummary(overview, today),
    Readings: reading
      ? appendDate(formatVitals(reading), reading)
      : 'No readings yet',
    SputumLog: sputumEntry
      ? appendDate(formatSputumColor(sputumEntry), sputumEntry)
      : 'No entries yet',
    AppointmentPrep: nextAppointment
      ? formatAppointmentCountdown(nextAppointment, today)
      : 'No visit planned',
    HealthCalendar: `${monthCheckIns.length > 0 ? formatCount(monthCheckIns.length, 'check-in') : 'No check-ins'} this month`,
    FoodScanner: foodProduct ? formatFoodName(foodProduct) : 'Check a label',
    QuitSmoking: quitState
      ? formatQuitStatus(quitState, now)
      : 'See the timeline',
    Exacerbations: `${yearExacerbations.length || 'None'} recorded in the last year`,
    EmergencySheet: emergencyInfo
      ? formatUpdate(emergencyInfo, today)
      : 'Key facts to print or share',
  };
}
