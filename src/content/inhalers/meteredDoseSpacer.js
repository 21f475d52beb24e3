import {
  EMPTY_COUNTER_ADVICE,
  METERED_DOSE_PRIMING,
  RINSE_STEP,
  WAIT_AND_REPEAT_STEP,
} from './shared';

const STEP_SOURCE_IDS = ['ALA1', 'ALA2', 'MSD2'];

export const METERED_DOSE_SPACER = {
  id: 'meteredDoseSpacer',
  title: 'Inhaler with spacer',
  description: 'A metered-dose spray and a tube',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Take off both caps',
      text: 'Check that the counter is not at 0. Look inside both parts to make sure they are clear.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'shake',
      title: 'Shake the inhaler',
      text: 'Shake it well for 10 seconds.',
      timer: { kind: 'shake', durationSeconds: 10 },
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'assemble',
      title: 'Fit the inhaler into the spacer',
      text: 'Keep the inhaler upright. Push its mouthpiece into the soft end until it sits snugly.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'exhale',
      title: 'Breathe all the way out',
      text: 'Sit tall or stand. Empty your lungs, away from the spacer.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'seal',
      title: 'Seal your lips around it',
      text: 'Put the mouthpiece between your teeth, over your tongue. Close your lips around it.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'inhale',
      title: 'Press once and breathe in slowly',
      text: 'Take a slow, deep breath for about 5 seconds, then hold. A whistle means you are going too fast.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Hold for 5 to 10 seconds, or as long as is comfortable. Then breathe out slowly.',
      timer: { kind: 'hold', durationSeconds: 10 },
      sourceIds: STEP_SOURCE_IDS,
    },
    { ...WAIT_AND_REPEAT_STEP, sourceIds: STEP_SOURCE_IDS },
    RINSE_STEP,
    {
      id: 'close',
      title: 'Put both caps back on',
      text: 'Take the inhaler out of the spacer. Cover both mouthpieces.',
      sourceIds: STEP_SOURCE_IDS,
    },
  ],
  topics: {
    priming: METERED_DOSE_PRIMING,
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not spray more than one puff into the spacer at a time.',
        'Do not wait after you press. Breathe in right away.',
        'Do not breathe in so fast that the spacer whistles.',
        'Do not use a spacer with a damaged valve.',
      ],
      sourceIds: ['SPC', 'ALA1', 'ALA2'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        'Take the inhaler out, then take the spacer apart. Wash the spacer in warm water with mild soap.',
        'Let it air-dry. Do not dry the inside with a towel, because that causes static.',
        'The spacer leaflet says how often to wash it and whether to rinse it.',
        'Clean the inhaler as its own leaflet says. Some must not get wet.',
        EMPTY_COUNTER_ADVICE,
      ],
      sourceIds: ['SPC', 'SYM', 'ALA2'],
    },
  },
  statementsToVerify: [
    'Mistakes: several puffs at once, a delay after pressing, a damaged valve (secondary source)',
    'Cleaning of the spacer and the inhaler (secondary sources)',
  ],
};
