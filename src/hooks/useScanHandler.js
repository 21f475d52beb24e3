import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { parseBarcode } from '../domain/barcode';
import { useHaptics } from './useHaptics';

const REPEAT_SCAN_INTERVAL_MS = 2000;

/**
 * Turns the camera's stream of codes, which repeats a code on every frame, into one call of
 * `onBarcodeRead(barcode)`. `scanError` is the parseBarcode error of the last code, or null.
 */
export function useScanHandler(onBarcodeRead) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const triggerHaptic = useHaptics();
  const [scanError, setScanError] = useState(null);
  const lastScan = useRef({ value: null, scannedAt: 0 });

  // On return from a result, the same package is often still in front of the camera.
  useFocusEffect(
    useCallback(() => {
      lastScan.current.scannedAt = clock.getNow();
      return () => setScanError(null);
    }, [clock]),
  );

  function handleCodeScanned({ type, value }) {
    const scannedAt = clock.getNow();
    const isRepeat =
      value === lastScan.current.value &&
      Math.abs(scannedAt - lastScan.current.scannedAt) <
        REPEAT_SCAN_INTERVAL_MS;
    if (isRepeat || !navigation.isFocused()) {
      return;
    }
    lastScan.current = { value, scannedAt };
    const { barcode, error = null } = parseBarcode(value, type);
    setScanError(error);
    triggerHaptic(error ? 'warning' : 'success');
    if (!error) {
      onBarcodeRead(barcode);
    }
  }

  return { scanError, handleCodeScanned };
}
