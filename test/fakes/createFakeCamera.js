import { useEffect } from 'react';
import { createEmitter } from './createEmitter';
import { FakeCameraPicture } from './FakeCameraPicture';

/**
 * `permissionStatus` is 'granted', 'undetermined', 'denied' or 'noCamera'. The members after the
 * blank line are for tests.
 */
export function createFakeCamera(permissionStatus = 'granted') {
  const deviceChanges = createEmitter();
  let status = permissionStatus;
  let viewProps = null;

  /** Fills its parent. Props: `isActive`, `isTorchOn`, `onCodeScanned({ type, value })`, `onError`. */
  function CameraView(props) {
    useEffect(() => {
      viewProps = props;
      return () => {
        viewProps = null;
      };
    });
    return <FakeCameraPicture {...props} />;
  }

  return {
    CameraView,
    getPermissionStatus: () => status,
    getHasTorch: () => true,
    /** Shows the system prompt, and resolves to the new status. */
    async requestPermission() {
      status = status === 'undetermined' ? 'granted' : status;
      return status;
    },
    subscribeToDeviceChange: deviceChanges.addListener,

    getViewProps: () => viewProps,
    /** Reports a code as one camera frame does. */
    scanCode(type, value) {
      if (viewProps?.isActive) {
        viewProps.onCodeScanned({ type, value });
      }
    },
    setPermissionStatus(value) {
      status = value;
    },
    emitDeviceChange: deviceChanges.emitEvent,
  };
}
