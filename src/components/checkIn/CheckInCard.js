import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useNow';
import { useGetCheckInQuery } from '../../store/checkInApi';
import { DATA_ONLY } from '../../store/hookOptions';
import { formatCheckInZone } from '../../utils/formatCheckIn';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ZONE_BADGES } from './ZoneMark';

/** On Today: starts the check-in, or summarizes it once it is done. */
export function CheckInCard() {
  const navigation = useNavigation();
  const today = useToday();
  const { currentData: checkIn } = useGetCheckInQuery(today, DATA_ONLY);
  return (
    <ListCard>
      {checkIn ? (
        <ListRow
          {...ZONE_BADGES[checkIn.zone]}
          title={`Checked in: ${formatCheckInZone(checkIn)}`}
          subtitle={`Breathlessness ${checkIn.breathlessness}, energy ${checkIn.energy}`}
          onPress={() =>
            navigation.navigate('CheckInResult', { localDate: today })
          }
        />
      ) : (
        <ListRow
          icon="clipboard-pulse-outline"
          tone="amber"
          title="How are you today?"
          subtitle="Four quick questions"
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
    </ListCard>
  );
}
