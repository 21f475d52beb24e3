import { StepPlayer } from '../../components/inhaler/StepPlayer';
import { TypeChooser } from '../../components/inhaler/TypeChooser';
import { findInhalerDevice } from '../../content/inhalers';

/** The steps of `deviceId`, read aloud when `isNarrated`. */
export function InhalerStepsScreen({ navigation, route }) {
  const { deviceId, isNarrated = false } = route.params ?? {};
  const device = findInhalerDevice(deviceId);
  if (!device) {
    return <TypeChooser />;
  }
  return (
    <StepPlayer
      device={device}
      isNarrated={isNarrated}
      onMute={() => navigation.setParams({ isNarrated: false })}
    />
  );
}
