import {
  DRY_CLEANING_ADVICE,
  EMPTY_COUNTER_ADVICE,
  POWDER_EXHALE_STEP,
  POWDER_MISTAKES,
  RINSE_STEP,
} from './shared';

const STEP_SOURCE_IDS = ['ACA', 'DISK'];

export const DISKUS = {
  id: 'diskus',
  title: 'Diskus',
  description: 'A round disk with a lever',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Slide it open',
      text: 'Put your thumb in the grip. Push it around until you see the mouthpiece.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'load',
      title: 'Hold it flat and slide the lever',
      text: 'Push the lever until it clicks. Keep the inhaler flat from now on.',
      sourceIds: STEP_SOURCE_IDS,
    },
    POWDER_EXHALE_STEP,
    {
      id: 'inhale',
      title: 'Breathe in quick and deep',
      text: 'Keep it flat and seal your lips around the mouthpiece. Take a quick, deep breath, then hold.',
      sourceIds: [...STEP_SOURCE_IDS, 'DPI'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take it out and hold for about 10 seconds, or as long as is comfortable. Breathe out away from it.',
      timer: { kind: 'hold', durationSeconds: 10 },
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'close',
      title: 'Slide it shut',
      text: 'Slide the thumb grip back until the mouthpiece is covered.',
      sourceIds: STEP_SOURCE_IDS,
    },
    RINSE_STEP,
  ],
  topics: {
    priming: {
      title: 'Before first use',
      items: [
        'Write down the date you open the foil pouch.',
        'Do not test the lever. Each click loads a dose.',
      ],
      sourceIds: ['DISK'],
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not tilt it once the lever has clicked.',
        'Do not close it or move the lever again before you breathe in.',
        ...POWDER_MISTAKES,
      ],
      sourceIds: ['DISK', 'NJH1', 'ACA', 'FLEX'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        DRY_CLEANING_ADVICE,
        EMPTY_COUNTER_ADVICE,
        'Replace Advair Diskus 1 month after you open its pouch, even if it is not empty. For other brands, see your leaflet.',
      ],
      sourceIds: ['ACA', 'ALA2', 'DISK'],
    },
  },
  statementsToVerify: [
    'Loading it flat, the quick breath and the 10-second hold (secondary source)',
    'Mistakes: tilting, closing, or moving the lever once loaded (secondary source)',
    'Replacement of Advair Diskus after 1 month (secondary source)',
  ],
};
