import { LOW_SPO2_DETAIL } from '../../content/symptoms';
import { getDayFindings } from '../../domain/dayFindings';
import { useColorFinding } from '../../hooks/useColorFinding';
import { useToday } from '../../hooks/useNow';
import { useGetCheckInQuery } from '../../store/checkInApi';
import { useListReadingsQuery } from '../../store/readingApi';
import { useListSputumEntriesQuery } from '../../store/sputumApi';
import { formatDayFindings } from '../../utils/formatDayFindings';
import { ClinicianReminder } from '../common/ClinicianReminder';
import { RouteButton } from '../common/RouteButton';
import { EmergencyNotice } from './EmergencyNotice';

/** On Today: one reminder for all of today's entries that call for one, and nothing without any. */
export function TodayClinicianReminder() {
  const today = useToday();
  const range = { startDate: today, endDate: today };
  const { currentData: checkIn } = useGetCheckInQuery(today);
  const { currentData: readings = [] } = useListReadingsQuery(range);
  const { currentData: sputumEntries = [] } = useListSputumEntriesQuery(range);
  const findings = getDayFindings({ checkIn, readings, sputumEntries });
  const colorFinding = useColorFinding(sputumEntries.at(-1));
  const title = [formatDayFindings(findings), colorFinding]
    .filter(Boolean)
    .join('. ');

  if (title === '') {
    return null;
  }
  if (findings.emergencySymptoms.length > 0 || findings.hasBlood) {
    return <EmergencyNotice title={title} isAlert={false} />;
  }
  return (
    <ClinicianReminder
      title={title}
      detail={findings.lowSpo2 !== null && LOW_SPO2_DETAIL}
      tone={findings.peakZone === 'red' ? 'red' : 'amber'}
    >
      <RouteButton routeName="ActionPlan" label="My plan" variant="surface" />
    </ClinicianReminder>
  );
}
