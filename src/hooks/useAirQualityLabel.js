import { getAqiText } from '../utils/formatAirReading';
import { useAirQuality } from './useAirQuality';

/** Returns `{ aqi, label, detail }`. `detail` is the "as of" text of a stale reading, or null. */
export function useAirQualitySummary() {
  const { reading, observedTimeText, problem, isOtherLocation, isStale } =
    useAirQuality();
  // Another area's reading must not hide a problem that only the user can resolve.
  const needsLocation = isOtherLocation && Boolean(problem?.locationAction);
  if (!reading || needsLocation) {
    return {
      aqi: null,
      label: problem?.shortLabel ?? 'Checking',
      detail: null,
    };
  }
  const areaPrefix = isOtherLocation ? `${reading.reportingArea}, ` : '';
  return {
    aqi: reading.aqi,
    label: `${getAqiText(reading.aqi).name}, ${reading.aqi}`,
    detail: isStale ? `${areaPrefix}as of ${observedTimeText}` : null,
  };
}

/** Returns one short text, such as "Good, 42", "Good, 42, as of 7:00 AM" or "Unavailable". */
export function useAirQualityLabel() {
  const { label, detail } = useAirQualitySummary();
  return detail ? `${label}, ${detail}` : label;
}
