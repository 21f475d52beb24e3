import { CHECK_IN_QUESTIONS } from '../content/checkIn';
import { formatDate } from './formatDate';

/** "3 of 10, moderate" for a scale, or "No change". */
export function formatAnswer({ options }, value) {
  const { label } = options.find(option => option.value === value);
  return typeof value === 'number'
    ? `${value} of ${options.at(-1).value}, ${label.toLowerCase()}`
    : label;
}

/** "yellow zone", or "yellow zone, red earlier". */
export function formatCheckInZone({ zone, peakZone }) {
  return zone === peakZone
    ? `${zone} zone`
    : `${zone} zone, ${peakZone} earlier`;
}

function formatZoneReason({ localDate, breathlessness, sputumChange }, today) {
  const subject =
    localDate === today ? 'You' : `For ${formatDate(localDate, today)}, you`;
  const rating = `${subject} rated your breathlessness ${breathlessness} out of 10`;
  return sputumChange === 'lots'
    ? `${rating}, with lots of change in your cough or mucus.`
    : `${rating}.`;
}

/** States the answers that decided the zone, then points to the plan and the clinician. */
export function formatZoneMessage(checkIn, today, emergencyNumberText) {
  const { zone, peakZone } = checkIn;
  return [
    formatZoneReason(checkIn, today),
    peakZone !== zone && `Earlier you were in the ${peakZone} zone.`,
    peakZone === 'green'
      ? 'Contact your clinician about any change.'
      : 'Follow your plan and contact your clinician.',
    zone === 'red' &&
      `If you are struggling to breathe, call ${emergencyNumberText} now.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** All four answers as sentences, for the Listen button. */
export function formatAnswers(answers) {
  return CHECK_IN_QUESTIONS.map(
    question =>
      `${question.title}: ${formatAnswer(question, answers[question.name])}.`,
  ).join(' ');
}
