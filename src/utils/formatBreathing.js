import { getTechnique } from '../content/techniques';
import { MINUTE_MS } from '../domain/dates';
import { formatCount } from './formatText';

const CYCLE_LABELS = { breath: 'Breath', round: 'Round', move: 'Move' };
const LENGTH_UNIT_NAMES = {
  minute: ['min', 'min'],
  round: ['round', 'rounds'],
  repetition: ['time', 'times'],
};

/** "2 min", "1 round", "3 times" */
export function formatTechniqueLength(length, lengthUnit) {
  return formatCount(length, ...LENGTH_UNIT_NAMES[lengthUnit]);
}

/** "3 min", to the nearest minute. */
export function formatPlanDuration({ durationMs }) {
  return `${Math.round(durationMs / MINUTE_MS)}\u00A0min`;
}

/** "20 sec", "2 min", "1 min 5 sec" */
function formatSessionDuration(durationSeconds) {
  const minutesText = `${Math.floor(durationSeconds / 60)}\u00A0min`;
  const secondsText = `${durationSeconds % 60}\u00A0sec`;
  if (durationSeconds < 60) {
    return secondsText;
  }
  return durationSeconds % 60 === 0
    ? minutesText
    : `${minutesText} ${secondsText}`;
}

/** ["Breath 4"], ["Breath 4 of 20"], ["Round 1 of 2", "Huff 2 of 2"] */
export function listProgressLabels(plan, { phase, cycleNumber }) {
  const cycleName = `${CYCLE_LABELS[plan.technique.cycleUnit]} ${cycleNumber}`;
  const cycleLabel = plan.isRescue
    ? cycleName
    : `${cycleName} of ${plan.cycleCount}`;
  const { stage, repeatNumber, repeatCount } = phase;
  return repeatCount > 1
    ? [cycleLabel, `${stage.title} ${repeatNumber} of ${repeatCount}`]
    : [cycleLabel];
}

export function formatSessionTitle({ technique, isRescue }) {
  return isRescue ? 'Short of breath' : getTechnique(technique).title;
}

/** "20 breaths in 2 min", or only the duration when no cycle was finished. */
export function formatSessionResult({ technique, cycles, durationSeconds }) {
  const durationText = formatSessionDuration(durationSeconds);
  return cycles === 0
    ? durationText
    : `${formatCount(cycles, getTechnique(technique).cycleUnit)} in ${durationText}`;
}
