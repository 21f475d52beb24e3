import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { MascotWithSign } from '../illustrations/MascotWithSign';

/** Explains an entry of AIR_PROBLEMS: as a notice above a cached reading, or else as a full card. */
export function AirProblem({ problem, hasReading, onRetry }) {
  const navigation = useNavigation();
  const { links, location } = useServices();
  const {
    icon,
    title,
    staleTitle = title,
    message,
    locationAction,
    canRetry,
  } = problem;

  async function handleAllowLocation() {
    if (await location.requestPermission()) {
      onRetry();
    } else {
      await links.openAppSettings();
    }
  }

  const locationButton = {
    allowLocation: (
      <Button
        label="Allow location"
        icon="crosshairs-gps"
        onPress={handleAllowLocation}
      />
    ),
    editLocation: (
      <Button
        label="Choose your area"
        icon="map-marker"
        onPress={() => navigation.navigate('AirLocation')}
      />
    ),
  }[locationAction];

  if (hasReading) {
    return (
      <Notice tone="amber" icon={icon} title={staleTitle} message={message}>
        {locationButton}
      </Notice>
    );
  }
  return (
    <EmptyState
      picture={<MascotWithSign icon={icon} />}
      title={title}
      message={message}
    >
      {locationButton}
      {canRetry && (
        <Button
          label="Retry"
          icon="refresh"
          variant={locationButton ? 'tonal' : 'primary'}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
