import { useNavigation } from '@react-navigation/native';
import { findInhalerDevice } from '../../content/inhalers';
import { isMedicationCurrent } from '../../domain/medications';
import { useToday } from '../../hooks/useNow';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { InhalerPortrait } from '../illustrations/inhalers/InhalerPortrait';

/** Links each current medication that has a device to its coach. Renders nothing without one. */
export function OwnInhalerList({ medications }) {
  const navigation = useNavigation();
  const today = useToday();
  const inhalers = medications.filter(
    medication => medication.device && isMedicationCurrent(medication, today),
  );
  if (inhalers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Your inhalers" />
      <ListCard>
        {inhalers.map(({ id, name, device: deviceId }) => (
          <ListRow
            key={id}
            leading={<InhalerPortrait deviceId={deviceId} size={64} />}
            title={name}
            subtitle={findInhalerDevice(deviceId).title}
            onPress={() => navigation.push('InhalerCoach', { deviceId })}
          />
        ))}
      </ListCard>
    </>
  );
}
