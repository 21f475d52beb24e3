import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Tracks the camera's `permissionStatus`, which can change in the system settings. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permissionStatus, setPermissionStatus] = useState(
    camera.getPermissionStatus,
  );

  useEffect(() => {
    const readStatus = () => setPermissionStatus(camera.getPermissionStatus());
    const unsubscribeFromAppState = appState.subscribeToChange(readStatus);
    const unsubscribeFromDevices = camera.subscribeToDeviceChange(readStatus);
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromDevices();
    };
  }, [appState, camera]);

  return {
    permissionStatus,
    requestPermission: async () =>
      setPermissionStatus(await camera.requestPermission()),
  };
}
