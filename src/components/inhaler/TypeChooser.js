import { INHALER_TYPES } from '../../content/inhalers';
import { useListMedicationsQuery } from '../../store/medicationApi';
import { QueryView } from '../common/QueryView';
import { DeviceChooser } from './DeviceChooser';
import { OwnInhalerList } from './OwnInhalerList';

/** The user's own inhalers, then the five types. Each coach route shows it when it has no device. */
export function TypeChooser() {
  const medicationsQuery = useListMedicationsQuery();
  return (
    <DeviceChooser question="Which kind do you use?" devices={INHALER_TYPES}>
      <QueryView query={medicationsQuery} skeletonRowCount={1}>
        {medications => <OwnInhalerList medications={medications} />}
      </QueryView>
    </DeviceChooser>
  );
}
