import {
  DRY_CLEANING_ADVICE,
  EMPTY_COUNTER_ADVICE,
  POWDER_EXHALE_STEP,
  POWDER_MISTAKES,
  REPEAT_STEP,
  RINSE_STEP,
} from './shared';

export const FLEXHALER = {
  id: 'flexhaler',
  title: 'Flexhaler',
  description: 'A tube with a grip that twists',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Take off the cover',
      text: 'Hold the inhaler upright, with the grip at the bottom. Lift the cover off.',
      sourceIds: ['FLEX'],
    },
    {
      id: 'load',
      title: 'Twist one way, then back',
      text: 'Keep it upright and twist the grip fully one way, then fully back. You will hear one click.',
      sourceIds: ['FLEX'],
    },
    POWDER_EXHALE_STEP,
    {
      id: 'inhale',
      title: 'Breathe in hard and deep',
      text: 'Seal your lips around the mouthpiece. Take a deep, strong breath, then hold.',
      sourceIds: ['FLEX', 'DPI'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take it out and hold for 10 seconds, or as long as is comfortable. Breathe out away from it.',
      timer: { kind: 'hold', durationSeconds: 10 },
      sourceIds: ['CHP'],
    },
    { ...REPEAT_STEP, sourceIds: ['FLEX', 'CHP'] },
    {
      id: 'close',
      title: 'Put the cover back on',
      text: 'Close it fully to keep the inhaler dry.',
      sourceIds: ['CHP'],
    },
    RINSE_STEP,
  ],
  topics: {
    priming: {
      title: 'Priming: get it ready',
      items: [
        'Priming gets a new inhaler ready. Do it only when the inhaler is new.',
        'Take off the cover and hold it upright. Twist the grip fully one way, then back.',
        'Twist it one way and back a second time.',
      ],
      sourceIds: ['CHP', 'FLEX'],
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not shake it.',
        'Do not load it on its side. Keep it upright.',
        'Do not twist the grip extra times. That runs the counter down.',
        ...POWDER_MISTAKES,
      ],
      sourceIds: ['FLEX', 'NJH1', 'ACA'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [DRY_CLEANING_ADVICE, EMPTY_COUNTER_ADVICE],
      sourceIds: ['ALA2'],
    },
  },
  statementsToVerify: [
    'Loading again for another prescribed puff, with no wait (unverified)',
    'Cleaning with a dry tissue (unverified for this device)',
  ],
};
