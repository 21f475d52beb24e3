import {
  DRY_CLEANING_ADVICE,
  EMPTY_COUNTER_ADVICE,
  POWDER_EXHALE_STEP,
  POWDER_MISTAKES,
  REPEAT_STEP,
  RINSE_STEP,
} from './shared';

const STEP_SOURCE_IDS = ['ACA', 'GSK', 'CHP'];

export const OTHER_MULTI_DOSE = {
  id: 'otherMultiDose',
  title: 'Other powder inhaler',
  description: 'General steps to use with your leaflet',
  reviewedOn: null,
  steps: [
    {
      id: 'load',
      title: 'Load it as your leaflet shows',
      text: 'Each powder inhaler opens and loads in its own way. Follow the leaflet that came with yours.',
      sourceIds: STEP_SOURCE_IDS,
    },
    POWDER_EXHALE_STEP,
    {
      id: 'inhale',
      title: 'Breathe in hard and deep',
      text: 'Seal your lips around the mouthpiece. Take a deep breath that is strong from the start.',
      sourceIds: [...STEP_SOURCE_IDS, 'DPI'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take it out and hold as your leaflet says, or as long as is comfortable. Breathe out away from it.',
      timer: { kind: 'hold', durationSeconds: 5 },
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'close',
      title: 'Close the inhaler',
      text: 'Cover the mouthpiece as your leaflet shows.',
      sourceIds: STEP_SOURCE_IDS,
    },
    { ...REPEAT_STEP, sourceIds: STEP_SOURCE_IDS },
    RINSE_STEP,
  ],
  topics: {
    priming: {
      title: 'Before first use',
      items: [
        'Some powder inhalers must be primed, or made ready, when new. Your leaflet says if yours does.',
        'Write down the date you open the package.',
      ],
      sourceIds: ['CHP', 'GSK'],
    },
    mistakes: {
      title: 'Common mistakes',
      items: POWDER_MISTAKES,
      sourceIds: ['NJH1', 'ACA', 'FLEX'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        DRY_CLEANING_ADVICE,
        EMPTY_COUNTER_ADVICE,
        'Your leaflet says how long it keeps once the package is open.',
      ],
      sourceIds: ['ACA', 'GSK', 'ALA2'],
    },
  },
  statementsToVerify: [
    'The 5-second hold timer is a product choice',
    'Closing and loading again for another prescribed puff (unverified)',
    'Cleaning with a dry tissue (unverified beyond Diskus and Ellipta)',
  ],
};
