import { useNavigation } from '@react-navigation/native';
import { useGetProfileQuery } from '../../store/profileApi';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

function describeLocation({ zip, useLocation }, locationKey) {
  if (!useLocation) {
    return `ZIP code ${zip}`;
  }
  return zip !== null && locationKey === zip
    ? `Using ZIP code ${zip}, since your location is not available`
    : 'Set to use your location';
}

/** Names the location of the latest lookup, `locationKey`, and opens its editor. */
export function AirLocationRow({ locationKey }) {
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();
  if (!profile?.zip && !profile?.useLocation) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="map-marker"
        title="Change area"
        subtitle={describeLocation(profile, locationKey)}
        onPress={() => navigation.navigate('AirLocation')}
      />
    </ListCard>
  );
}
