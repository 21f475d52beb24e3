import { getAqiText } from '../utils/formatAirReading';
import { useAirQuality } from './useAirQuality';

/** Returns `{ aqi, label, chipLabel, detail }`. `detail` is a stale reading's "as of" text, or null. */
export function useAirQualitySummary() {
  const { reading, observedTimeText, problem, isOtherLocation, isStale } =
    useAirQuality();
  // Another area's reading must not hide a problem that only the user can resolve.
  const needsLocation = isOtherLocation && Boolean(problem?.locationAction);
  if (!reading || needsLocation) {
    const label = problem?.shortLabel ?? 'Checking';
    return {
      aqi: null,
      label,
      chipLabel: problem?.chipLabel ?? `Air: ${label}`,
      detail: null,
    };
  }
  const label = `${getAqiText(reading.aqi).name}, ${reading.aqi}`;
  const areaPrefix = isOtherLocation ? `${reading.reportingArea}, ` : '';
  return {
    aqi: reading.aqi,
    label,
    chipLabel: `Air: ${label}`,
    detail: isStale ? `${areaPrefix}as of ${observedTimeText}` : null,
  };
}

/** Returns one short text, such as "Good, 42", "Good, 42, as of 7:00 AM" or "Unavailable". */
export function useAirQualityLabel() {
  const { label, detail } = useAirQualitySummary();
  return detail ? `${label}, ${detail}` : label;
}
