import { SYMPTOM_LABELS } from '../content/symptoms';
import { formatList } from './formatText';

/** "Today you recorded chest pain and an oxygen level of 84%", or null without a finding. */
export function formatDayFindings({
  emergencySymptoms,
  clinicianSymptoms,
  hasBlood,
  lowSpo2,
  peakZone,
}) {
  const symptoms = [...emergencySymptoms, ...clinicianSymptoms];
  const phrases = [
    ...symptoms.map(symptom => SYMPTOM_LABELS[symptom].toLowerCase()),
    hasBlood && 'blood in your mucus',
    lowSpo2 !== null && `an oxygen level of ${lowSpo2}%`,
    peakZone !== 'green' && `a ${peakZone} zone check-in`,
  ].filter(Boolean);
  return phrases.length > 0
    ? `Today you recorded ${formatList(phrases)}`
    : null;
}
