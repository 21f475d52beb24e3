import { useNavigation } from '@react-navigation/native';
import { formatCheckInZone } from '../../utils/formatCheckIn';
import { ZONE_BADGES } from '../checkIn/ZoneMark';
import { ListRow } from '../common/ListRow';

/** Opens the day's `checkIn`, or starts one when it is undefined. */
export function DayCheckInRow({ localDate, checkIn }) {
  const navigation = useNavigation();
  if (!checkIn) {
    return (
      <ListRow
        icon="plus"
        title="Add a check-in"
        subtitle="None for this day yet"
        onPress={() => navigation.navigate('CheckIn', { localDate })}
      />
    );
  }
  return (
    <ListRow
      {...ZONE_BADGES[checkIn.peakZone]}
      title={`Check-in: ${formatCheckInZone(checkIn)}`}
      subtitle={`Breathlessness ${checkIn.breathlessness}, energy ${checkIn.energy}`}
      onPress={() => navigation.navigate('CheckInResult', { localDate })}
    />
  );
}
