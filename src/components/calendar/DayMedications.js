import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { getDoseStatus } from '../../domain/doseStatus';
import { useNow } from '../../hooks/useNow';
import { useListDosesQuery } from '../../store/doseApi';
import { formatDoseStatus } from '../../utils/formatDose';
import { formatTime } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { DOSE_STATUS_MARKS } from '../doses/DoseStatusLabel';
import { DaySection } from './DaySection';

/** The scheduled doses and as-needed uses of a calendar day. A future dose cannot be recorded. */
export function DayMedications({ day: { localDate, uses }, today }) {
  const navigation = useNavigation();
  const is24HourClock = useServices().clock.getIs24HourClock();
  const now = useNow();
  const query = useListDosesQuery({ startDate: localDate, endDate: localDate });
  const isFuture = localDate > today;
  const formatSubtitle = ({ doseText, localTime }) =>
    [doseText, formatTime(localTime, is24HourClock)].filter(Boolean).join(', ');
  return (
    <>
      <QueryView
        query={{ ...query, data: query.currentData }}
        skeletonRowCount={1}
      >
        {doses => (
          <DaySection title={isFuture ? 'Planned doses' : 'Doses'}>
            {doses.map(dose => (
              <ListRow
                key={dose.id}
                {...DOSE_STATUS_MARKS[getDoseStatus(dose, now)]}
                title={dose.medicationName}
                subtitle={formatSubtitle(dose)}
                onPress={
                  isFuture
                    ? undefined
                    : () =>
                        navigation.navigate('DoseForm', { doseIds: [dose.id] })
                }
              >
                {!isFuture && (
                  <AppText variant="secondaryStrong">
                    {formatDoseStatus(dose, now, is24HourClock)}
                  </AppText>
                )}
              </ListRow>
            ))}
          </DaySection>
        )}
      </QueryView>
      <DaySection title="Taken as needed">
        {uses.map(use => (
          <ListRow
            key={use.id}
            icon={use.isRescue ? 'inhaler' : 'pill'}
            tone={use.isRescue ? 'red' : 'violet'}
            title={use.medicationName}
            subtitle={formatSubtitle(use)}
            onPress={() =>
              navigation.navigate('MedicationUseForm', { useId: use.id })
            }
          />
        ))}
      </DaySection>
    </>
  );
}
