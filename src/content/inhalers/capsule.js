import { POWDER_EXHALE_STEP } from './shared';

const STEP_SOURCE_IDS = ['CC1', 'MAYO1'];

const HOLD_STEP = {
  id: 'hold',
  title: 'Hold your breath',
  text: 'Hold for a few seconds, or as long as is comfortable, and take the inhaler out. Then breathe as usual.',
  timer: { kind: 'hold', durationSeconds: 5 },
  sourceIds: [...STEP_SOURCE_IDS, 'HH'],
};

export const CAPSULE = {
  id: 'capsule',
  title: 'Dry-powder capsule',
  description: 'HandiHaler: you put a capsule in',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Open the lid, then the mouthpiece',
      text: 'Swing both back so you can see the chamber in the middle.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'load',
      title: 'Put a capsule in',
      text: 'Take it from its foil just before use and put it in the chamber. Never swallow the capsule.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'close',
      title: 'Shut the mouthpiece',
      text: 'Press it down until it clicks. Leave the lid open.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'pierce',
      title: 'Press the button once',
      text: 'Point the mouthpiece up. Press the side button once to pierce the capsule, then let go.',
      sourceIds: STEP_SOURCE_IDS,
    },
    POWDER_EXHALE_STEP,
    {
      id: 'inhale',
      title: 'Breathe in so it rattles',
      text: 'Keep your head upright and seal your lips. Breathe in slow and deep, hard enough to rattle the capsule.',
      sourceIds: STEP_SOURCE_IDS,
    },
    HOLD_STEP,
    {
      id: 'exhaleAgain',
      title: 'Breathe out again',
      text: 'Leave the same capsule in, and do not press the button. Breathe all the way out, away from the inhaler.',
      sourceIds: [...STEP_SOURCE_IDS, 'HH'],
    },
    {
      id: 'inhaleAgain',
      title: 'Breathe in from the same capsule',
      text: 'Seal your lips. Take a second deep breath, so the capsule rattles.',
      sourceIds: STEP_SOURCE_IDS,
    },
    { ...HOLD_STEP, id: 'holdAgain', title: 'Hold your breath again' },
    {
      id: 'discard',
      title: 'Tip the capsule out',
      text: 'Open the mouthpiece and tip the capsule into the trash. Close the mouthpiece and the lid.',
      sourceIds: STEP_SOURCE_IDS,
    },
  ],
  topics: {
    priming: {
      title: 'Before first use',
      items: [
        'These steps are for the HandiHaler. If yours has another name, follow its leaflet.',
        'It needs no priming, which means no test puffs.',
        'Keep each capsule in its foil until just before you use it.',
      ],
      sourceIds: STEP_SOURCE_IDS,
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Never swallow a capsule.',
        'Do not store capsules in the inhaler.',
        'Do not keep a capsule once its foil is open.',
        'Do not pierce a capsule twice or shake the inhaler.',
        'Do not cover the air vents or breathe out into the inhaler.',
        'Do not get the powder in your eyes.',
      ],
      sourceIds: ['CC1', 'HH'],
    },
    cleaning: {
      title: 'Cleaning',
      items: [
        'Clean it when it needs it. Open it and rinse it with warm water only.',
        'Do not put it in the dishwasher.',
        'Let it air-dry for 24 hours before you use it again.',
      ],
      sourceIds: ['SPIR'],
    },
  },
  statementsToVerify: [
    'A hold of a few seconds (secondary source); the 5-second timer is a product choice',
    'Mistakes: piercing twice, shaking, covering the vents (secondary source)',
    'No priming is needed (unverified)',
  ],
};
