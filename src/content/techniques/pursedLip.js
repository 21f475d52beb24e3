import { createExhalePhase, createInhalePhase } from './phases';
import { CHEST_PAIN_WARNING } from './warnings';

export const PURSED_LIP = {
  id: 'pursedLip',
  title: 'Pursed-lip breathing',
  purpose: 'Slow a racing breath',
  icon: 'weather-windy',
  tone: 'green',
  summary:
    'This slows your breathing and keeps your airways open longer. Practice when you feel calm.',
  posture: 'Sit with your feet flat. Let your neck and shoulders go loose.',
  steps: [
    'Breathe in through your nose for 2 counts.',
    'Pucker your lips, as if to cool hot soup.',
    'Breathe out for 4 counts. Do not force it or hold your breath.',
  ],
  whenToStop: [
    'Pause if you feel dizzy.',
    'Get help if your breathing does not ease.',
    CHEST_PAIN_WARNING,
  ],
  cycleUnit: 'breath',
  lengthUnit: 'minute',
  lengthOptions: [2, 5, 10],
  defaultLength: 2,
  stages: [
    {
      phases: [
        createInhalePhase(2, 'Breathe in', 'Gently, through your nose'),
        createExhalePhase(4, 'Breathe out', 'Slowly, through pursed lips'),
      ],
    },
  ],
  reviewedOn: null,
  sourceIds: ['MLP1', 'ALA3'],
  statementsToVerify: [
    'Pursed lips slow breathing and keep the airways open longer (secondary source).',
    'Keep the shoulders loose, and practice when calm (unverified).',
    'Pause if dizzy; chest pain is an emergency (unverified).',
    'A count lasts 0.8, 1 or 1.25 seconds in every technique; the sources give counts, not seconds.',
  ],
};
