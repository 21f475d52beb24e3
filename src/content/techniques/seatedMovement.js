import { createRestPhase } from './phases';
import { CHEST_PAIN_WARNING } from './warnings';

const PREPARATION_COUNTS = 8;
const BREATHS = {
  inhale: { counts: 3, detail: 'Breathe in' },
  exhale: { counts: 4, detail: 'Breathe out' },
};

/** Each of `motions` is `[kind, instruction, extent]`. An `extent` of -1 is the user's left side. */
function createMovementStage(movementId, title, preparationDetail, motions) {
  return {
    movementId,
    title,
    preparation: createRestPhase(PREPARATION_COUNTS, title, preparationDetail),
    phases: motions.map(([kind, instruction, extent]) => ({
      ...BREATHS[kind],
      kind,
      instruction,
      extent,
      cue: `${instruction}. ${BREATHS[kind].detail}`,
    })),
  };
}

export const SEATED_MOVEMENT = {
  id: 'seatedMovement',
  title: 'Gentle seated movement',
  purpose: 'Move from your chair',
  icon: 'seat',
  tone: 'red',
  summary:
    'Six easy moves, from your shoulders to your toes. Wait an hour after a meal. If you are not active now, ask your clinician first.',
  posture:
    'Sit tall on a steady chair with no wheels or arms. Keep your feet flat.',
  steps: [
    'Keep your inhaler close. If you use oxygen, use it as prescribed.',
    'Follow the picture as you would a mirror. Never hold your breath.',
    'Move only as far as feels easy. You should still be able to talk.',
  ],
  whenToStop: [
    'Sit out any move that is hard for you.',
    'Stop if you feel sick, dizzy or in pain.',
    CHEST_PAIN_WARNING,
  ],
  cycleUnit: 'move',
  lengthUnit: 'repetition',
  lengthOptions: [2, 3, 5],
  defaultLength: 3,
  stages: [
    createMovementStage(
      'shoulderRolls',
      'Shoulder rolls',
      'Let your arms hang loose',
      [
        ['inhale', 'Shoulders up', 1],
        ['exhale', 'Roll back', 0],
      ],
    ),
    createMovementStage(
      'neckTurns',
      'Neck turns',
      'Keep your shoulders still',
      [
        ['exhale', 'Look right', 1],
        ['inhale', 'Face front', 0],
        ['exhale', 'Look left', -1],
        ['inhale', 'Face front', 0],
      ],
    ),
    createMovementStage(
      'chestOpener',
      'Chest opener',
      'Sit tall, arms by your sides',
      [
        ['inhale', 'Arms wide', 1],
        ['exhale', 'Arms down', 0],
      ],
    ),
    createMovementStage(
      'trunkTurns',
      'Body turns',
      'Cross your arms on your chest',
      [
        ['exhale', 'Turn right', 1],
        ['inhale', 'Face front', 0],
        ['exhale', 'Turn left', -1],
        ['inhale', 'Face front', 0],
      ],
    ),
    createMovementStage(
      'kneeLifts',
      'Knee lifts',
      'Hold the sides of your chair',
      [
        ['exhale', 'Right knee up', 1],
        ['inhale', 'Foot down', 0],
        ['exhale', 'Left knee up', -1],
        ['inhale', 'Foot down', 0],
      ],
    ),
    createMovementStage(
      'toeLifts',
      'Toe lifts',
      'Legs out, heels on the floor',
      [
        ['exhale', 'Right toes up', 1],
        ['inhale', 'Toes down', 0],
        ['exhale', 'Left toes up', -1],
        ['inhale', 'Toes down', 0],
      ],
    ),
  ],
  reviewedOn: null,
  sourceIds: ['HSE', 'NIH', 'MLML', 'LW2'],
  statementsToVerify: [
    'Shoulder rolls and neck turns suit people with COPD, who should stay able to talk and wait an hour after a meal (secondary source).',
    'Never hold the breath, and breathe out on effort (secondary source). The pairing of each motion with a breath is a product choice.',
    'Positions are not held, sides alternate, and toe lifts keep the heels on the floor: adaptations of the general exercises in the source.',
    'Use oxygen as prescribed; chest pain is an emergency (unverified).',
  ],
};
