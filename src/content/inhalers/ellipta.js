import {
  DRY_CLEANING_ADVICE,
  EMPTY_COUNTER_ADVICE,
  POWDER_EXHALE_STEP,
  POWDER_MISTAKES,
  RINSE_STEP,
} from './shared';

export const ELLIPTA = {
  id: 'ellipta',
  title: 'Ellipta',
  description: 'A cover that slides down',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Slide the cover down',
      text: 'Slide it until it clicks, which loads the dose. Do not shake the inhaler.',
      sourceIds: ['NJH1', 'ATL'],
    },
    POWDER_EXHALE_STEP,
    {
      id: 'seal',
      title: 'Seal your lips around it',
      text: 'Close your lips around the mouthpiece. Keep your fingers off the air vent.',
      sourceIds: ['GSK', 'ATL'],
    },
    {
      id: 'inhale',
      title: 'Breathe in long and deep',
      text: 'Take one long, steady, deep breath through your mouth, then hold.',
      sourceIds: ['GSK'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take it out and hold for at least 3 to 4 seconds, or as long as is comfortable. Breathe out away from it.',
      timer: { kind: 'hold', durationSeconds: 4 },
      sourceIds: ['GSK', 'NJH1'],
    },
    {
      id: 'close',
      title: 'Slide the cover up',
      text: 'Slide it all the way up, over the mouthpiece.',
      sourceIds: ['GSK'],
    },
    RINSE_STEP,
  ],
  topics: {
    priming: {
      title: 'Before first use',
      items: [
        'Write down the date you open the tray.',
        'Do not test the cover. Each time you open it, it loads a dose.',
      ],
      sourceIds: ['GSK', 'NJH1'],
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not shake it.',
        'Do not cover the air vent with your fingers.',
        'Do not open and close the cover without using it. That wastes a dose.',
        ...POWDER_MISTAKES,
      ],
      sourceIds: ['ATL', 'NJH1', 'ACA', 'FLEX'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        DRY_CLEANING_ADVICE,
        'Half of the counter turns red when it drops below 10.',
        EMPTY_COUNTER_ADVICE,
        'Replace it 6 weeks after you open the tray, even if it is not empty.',
      ],
      sourceIds: ['GSK', 'ATL', 'ALA2'],
    },
  },
  statementsToVerify: [],
};
