import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '../../domain/dates';
import {
  formatExacerbationCare,
  formatExacerbationDates,
} from '../../utils/formatExacerbation';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

export function ExacerbationRow({ exacerbation, today }) {
  const navigation = useNavigation();
  const { id, startDate, endDate, note } = exacerbation;
  const hadHospitalCare =
    exacerbation.hadEmergencyVisit || exacerbation.hadHospitalStay;
  const duration = endDate
    ? formatCount(countDaysBetween(startDate, endDate) + 1, 'day')
    : 'Still going on';
  const care = formatExacerbationCare(exacerbation);
  return (
    <ListRow
      icon={hadHospitalCare ? 'hospital-building' : 'lungs'}
      tone={hadHospitalCare ? 'red' : 'amber'}
      title={formatExacerbationDates(exacerbation, today)}
      subtitle={care ? `${duration}. ${care}.` : duration}
      onPress={() =>
        navigation.navigate('ExacerbationForm', { exacerbationId: id })
      }
    >
      {Boolean(note) && <AppText variant="secondary">{note}</AppText>}
    </ListRow>
  );
}
