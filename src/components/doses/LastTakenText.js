import { getEntryTime } from '../../domain/entryTime';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { useGetLastTakenDoseQuery } from '../../store/doseApi';
import { AppText } from '../common/AppText';

export function LastTakenText({ medicationId }) {
  const { data: dose } = useGetLastTakenDoseQuery(medicationId);
  const formatEntryTime = useEntryTimeFormatter();
  if (dose === undefined) {
    return null;
  }
  return (
    <AppText>
      {dose
        ? `Last taken: ${formatEntryTime(getEntryTime(dose.actedAt))}`
        : 'No earlier dose is recorded as taken.'}
    </AppText>
  );
}
