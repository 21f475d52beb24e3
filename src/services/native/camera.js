import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  getCameraDevice,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { PRODUCT_CODE_TYPES } from '../../domain/barcode';

// QR codes are detected only to tell the user that they are not product barcodes.
const CODE_TYPES = [...PRODUCT_CODE_TYPES, 'qr'];

let hasRequestedPermission = false;

function getBackDevice() {
  return getCameraDevice(Camera.getAvailableCameraDevices(), 'back');
}

function getPermissionStatus() {
  if (!getBackDevice()) {
    return 'noCamera';
  }
  const status = Camera.getCameraPermissionStatus();
  if (status === 'granted') {
    return status;
  }
  // On Android the library reports 'denied' before the first request.
  const canRequest =
    Platform.OS === 'android'
      ? !hasRequestedPermission
      : status === 'not-determined';
  return canRequest ? 'undetermined' : 'denied';
}

/** Returns one `{ type, value }` of a frame. A product barcode outranks a QR code beside it. */
function selectCode(codes) {
  const decodedCodes = codes
    .filter(({ value }) => value)
    // On iOS the library accepts 'upc-e' but reports 'upce'.
    .map(({ type, value }) => ({
      type: type === 'upce' ? 'upc-e' : type,
      value,
    }));
  return (
    decodedCodes.find(({ type }) => PRODUCT_CODE_TYPES.includes(type)) ??
    decodedCodes[0]
  );
}

function CameraView({ isActive, isTorchOn, onCodeScanned, onError }) {
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes) {
      const code = selectCode(codes);
      if (code) {
        onCodeScanned(code);
      }
    },
  });
  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
      // The default SurfaceView ignores the rounded corners of its parent.
      androidPreviewViewType="texture-view"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The back camera as a barcode scanner, on react-native-vision-camera. */
export const camera = {
  CameraView,
  getPermissionStatus,
  getHasTorch: () => getBackDevice()?.hasTorch ?? false,
  async requestPermission() {
    await Camera.requestCameraPermission();
    hasRequestedPermission = true;
    return getPermissionStatus();
  },
  subscribeToDeviceChange(listener) {
    const subscription = Camera.addCameraDevicesChangedListener(listener);
    return () => subscription.remove();
  },
};
