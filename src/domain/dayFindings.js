import {
  isLowSpo2,
  listClinicianSymptoms,
  listEmergencySymptoms,
} from './readings';

/** Collects what keeps a clinician reminder on Today. A later entry never clears an earlier one. */
export function getDayFindings({ checkIn, readings, sputumEntries }) {
  const symptoms = new Set(readings.flatMap(reading => reading.symptoms));
  const lowValues = readings.map(reading => reading.spo2).filter(isLowSpo2);
  return {
    emergencySymptoms: listEmergencySymptoms([...symptoms]),
    clinicianSymptoms: listClinicianSymptoms([...symptoms]),
    hasBlood: sputumEntries.some(entry => entry.blood),
    lowSpo2: lowValues.length > 0 ? Math.min(...lowValues) : null,
    peakZone: checkIn?.peakZone ?? 'green',
  };
}
