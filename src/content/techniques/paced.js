import { createExhalePhase, createInhalePhase } from './phases';
import { CHEST_PAIN_WARNING } from './warnings';

export const PACED = {
  id: 'paced',
  title: 'Paced breathing',
  purpose: 'For walking and stairs',
  icon: 'walk',
  tone: 'violet',
  summary:
    'Match your breath to your steps. Learn the rhythm in a chair, then use it when you walk.',
  posture:
    'Sit tall and step your feet in place. Do not walk while you watch the screen.',
  steps: [
    'Breathe in through your nose for 2 steps.',
    'Breathe out through pursed lips for 4 steps. Never hold your breath.',
    'On stairs, hold the rail. Stand still to breathe in, and climb as you breathe out.',
  ],
  whenToStop: [
    'Rest any time you need to.',
    'Stop if you feel sick, dizzy or in pain.',
    CHEST_PAIN_WARNING,
  ],
  countsSteps: true,
  cycleUnit: 'breath',
  lengthUnit: 'minute',
  lengthOptions: [1, 2, 5],
  defaultLength: 2,
  stages: [
    {
      phases: [
        {
          ...createInhalePhase(2, 'Breathe in', 'For 2 steps, lips closed'),
          cue: 'In for two',
        },
        {
          ...createExhalePhase(4, 'Breathe out', 'For 4 steps, lips pursed'),
          cue: 'Out for four steps',
        },
      ],
    },
  ],
  reviewedOn: null,
  sourceIds: ['MLML', 'LIN', 'ANT', 'LW2'],
  statementsToVerify: [
    'Breathe in for 2 steps and out for 4 (secondary source).',
    'On stairs, breathe in while still and climb on the breath out (secondary source).',
    'Never hold the breath during effort (secondary source).',
    'Chest pain is an emergency (unverified).',
  ],
};
