import { useState } from 'react';
import { CAMERA_PROMPTS } from '../../content/food';
import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useScanHandler } from '../../hooks/useScanHandler';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { MascotWithSign } from '../illustrations/MascotWithSign';
import { Viewfinder } from './Viewfinder';

function getScanErrorMessage(scanError) {
  return scanError === 'unsupportedType'
    ? 'That is a QR code. Look for the barcode with straight bars and digits.'
    : 'That barcode did not read right. Try again, or type its digits.';
}

/** The camera, or the reason why it is not available. `onBarcodeRead` receives a valid barcode. */
export function BarcodeScanner({ onBarcodeRead }) {
  const { links } = useServices();
  const { permissionStatus, requestPermission } = useCameraPermission();
  const { scanError, handleCodeScanned } = useScanHandler(onBarcodeRead);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const status =
    hasCameraFailed && permissionStatus === 'granted'
      ? 'failed'
      : permissionStatus;

  if (status !== 'granted') {
    const { icon, title, message, button } = CAMERA_PROMPTS[status];
    const handlePress = {
      undetermined: requestPermission,
      denied: () => links.openAppSettings(),
      failed: () => setHasCameraFailed(false),
    }[status];
    return (
      <EmptyState
        picture={<MascotWithSign icon={icon} />}
        title={title}
        message={message}
      >
        {button && <Button {...button} onPress={handlePress} />}
      </EmptyState>
    );
  }
  return (
    <>
      <Viewfinder
        onCodeScanned={handleCodeScanned}
        onError={() => setHasCameraFailed(true)}
      />
      {scanError ? (
        <Notice tone="amber" message={getScanErrorMessage(scanError)} isAlert />
      ) : (
        <AppText align="center">Hold the barcode inside the frame.</AppText>
      )}
    </>
  );
}
