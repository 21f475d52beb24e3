import { useState } from 'react';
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

  if (permissionStatus === 'undetermined') {
    return (
      <EmptyState
        picture={<MascotWithSign icon="barcode-scan" />}
        title="Scan a food"
        message="The camera reads the barcode. No picture is saved or sent."
      >
        <Button
          label="Use the camera"
          icon="camera"
          onPress={requestPermission}
        />
      </EmptyState>
    );
  }
  if (permissionStatus === 'denied') {
    return (
      <EmptyState
        picture={<MascotWithSign icon="camera-off" />}
        title="The camera is turned off"
        message="Allow it in your phone's settings, or type the barcode below."
      >
        <Button
          label="Open settings"
          icon="cog"
          onPress={() => links.openAppSettings()}
        />
      </EmptyState>
    );
  }
  if (permissionStatus === 'noCamera') {
    return (
      <EmptyState
        picture={<MascotWithSign icon="camera-off" />}
        title="No camera found"
        message="You can still type the barcode below."
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        picture={<MascotWithSign icon="camera-off" />}
        title="The camera stopped"
        message="Another app may be using it. Try again, or type the barcode below."
      >
        <Button
          label="Retry"
          icon="refresh"
          onPress={() => setHasCameraFailed(false)}
        />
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
