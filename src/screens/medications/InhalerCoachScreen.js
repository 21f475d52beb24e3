import { DeviceChooser } from '../../components/inhaler/DeviceChooser';
import { DeviceOverview } from '../../components/inhaler/DeviceOverview';
import { TypeChooser } from '../../components/inhaler/TypeChooser';
import {
  findInhalerDevice,
  MULTI_DOSE_DEVICES,
  MULTI_DOSE_TYPE,
} from '../../content/inhalers';

/** Opens the coach of `deviceId`, or asks which inhaler the user has. */
export function InhalerCoachScreen({ route }) {
  const deviceId = route.params?.deviceId;
  if (deviceId === MULTI_DOSE_TYPE.id) {
    return (
      <DeviceChooser
        question="Which powder inhaler?"
        devices={MULTI_DOSE_DEVICES}
      />
    );
  }
  const device = findInhalerDevice(deviceId);
  return device ? <DeviceOverview device={device} /> : <TypeChooser />;
}
