import {
  createExhalePhase,
  createInhalePhase,
  createRestPhase,
} from './phases';
import { CHEST_PAIN_WARNING } from './warnings';

const REST_STAGE = {
  phases: [createRestPhase(15, 'Rest', 'Breathe gently, at your own pace')],
};

export const HUFF_COUGH = {
  id: 'huffCough',
  title: 'Huff cough',
  purpose: 'Clear mucus gently',
  icon: 'lungs',
  tone: 'amber',
  summary:
    'A huff moves mucus up, so it is easier to cough out. You rest between the steps.',
  posture: 'Sit with both feet on the floor. Lean forward a little.',
  steps: [
    'Take 4 slow, deep breaths.',
    'Huff 2 times. Open your mouth and push the air out, as if to fog a mirror.',
    'Cough once. Then sniff in gently.',
  ],
  whenToStop: [
    'Huff more softly if you wheeze.',
    'Stop and get help if you cough up blood or feel dizzy.',
    'Ask your clinician first if you have had surgery, a broken rib or a collapsed lung.',
    CHEST_PAIN_WARNING,
  ],
  cycleUnit: 'round',
  lengthUnit: 'round',
  lengthOptions: [1, 2, 3],
  defaultLength: 2,
  stages: [
    REST_STAGE,
    {
      title: 'Deep breath',
      repeatCount: 4,
      phases: [
        createInhalePhase(3, 'Deep breath in', 'Slowly, through your nose'),
        createExhalePhase(4, 'Breathe out', 'Gently, like a sigh'),
      ],
    },
    REST_STAGE,
    {
      title: 'Huff',
      repeatCount: 2,
      phases: [
        createInhalePhase(3, 'Breathe in', 'Just a medium breath'),
        createExhalePhase(2, 'Huff', 'Mouth open, as if to fog a mirror'),
      ],
    },
    REST_STAGE,
    {
      phases: [
        createInhalePhase(3, 'Breathe in', 'Get ready to cough'),
        createExhalePhase(3, 'Cough', 'Once, into a tissue'),
        createInhalePhase(2, 'Sniff in', 'Gently, through your nose'),
        createExhalePhase(4, 'Breathe out', 'Let your shoulders drop'),
      ],
    },
  ],
  reviewedOn: null,
  sourceIds: ['CC2', 'ESN', 'ACP', 'OUH'],
  statementsToVerify: [
    'A round is rest, 4 deep breaths, rest, 2 huffs, rest and a cough, with rests of 15 counts (secondary source).',
    'A huff is a medium breath pushed out with an open mouth, not hard enough to wheeze, and it moves mucus up (secondary sources).',
    'At most 2 huffs at a time (secondary source).',
    'Stop for blood, chest pain or dizziness (unverified).',
    'Ask first after surgery, a rib fracture or a collapsed lung (unverified).',
  ],
};
