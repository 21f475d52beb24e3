import { createExhalePhase, createInhalePhase } from './phases';
import { CHEST_PAIN_WARNING } from './warnings';

export const CONTROLLED = {
  id: 'controlled',
  title: 'Controlled breathing',
  purpose: 'Relax your shoulders',
  icon: 'waves',
  tone: 'blue',
  summary:
    'This is gentle breathing from your belly. Learn it at a time when you feel relaxed.',
  posture:
    'Sit back with your shoulders loose. Put one hand on your chest and one on your belly.',
  steps: [
    'Breathe in through your nose for 2 counts. Feel your belly rise.',
    'Breathe out for 4 counts. Feel your belly fall.',
    'Try to keep the hand on your chest still. Do not force the air out.',
  ],
  whenToStop: [
    'Stop if this makes it harder to breathe. Use pursed-lip breathing instead.',
    'Pause if you feel dizzy.',
    CHEST_PAIN_WARNING,
  ],
  cycleUnit: 'breath',
  lengthUnit: 'minute',
  lengthOptions: [1, 3, 5],
  defaultLength: 3,
  stages: [
    {
      phases: [
        createInhalePhase(2, 'Breathe in', 'Feel your belly rise'),
        createExhalePhase(4, 'Breathe out', 'Let your belly fall'),
      ],
    },
  ],
  reviewedOn: null,
  sourceIds: ['ALUK', 'BCL', 'GOS', 'DB'],
  statementsToVerify: [
    'Belly breathing makes breathing harder for some people with COPD, who should switch to pursed lips (secondary source).',
    'Pause if dizzy; chest pain is an emergency (unverified).',
  ],
};
