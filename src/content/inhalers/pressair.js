import {
  DRY_CLEANING_ADVICE,
  EMPTY_COUNTER_ADVICE,
  POWDER_EXHALE_STEP,
  POWDER_MISTAKES,
} from './shared';

const STEP_SOURCE_IDS = ['MAYO2', 'TUD'];

export const PRESSAIR = {
  id: 'pressair',
  title: 'Pressair',
  description: 'A big button and a color window',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Take off the cap',
      text: 'Pull the cap off the mouthpiece. Hold the inhaler with the button on top.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'load',
      title: 'Press the button and let go',
      text: 'Press it all the way down, then lift your finger. Do not tilt the inhaler.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'checkLoaded',
      title: 'Look for green',
      text: 'The small window turns from red to green. Green means the dose is ready.',
      sourceIds: STEP_SOURCE_IDS,
    },
    POWDER_EXHALE_STEP,
    {
      id: 'inhale',
      title: 'Breathe in past the click',
      text: 'With your finger off the button, seal your lips and take a strong, deep breath. Keep going after the click.',
      sourceIds: [...STEP_SOURCE_IDS, 'DPI'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take it out and hold for as long as is comfortable. Breathe out away from it.',
      timer: { kind: 'hold', durationSeconds: 5 },
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'checkInhaled',
      title: 'Look for red',
      text: 'The window turns back to red once you have breathed in the dose. If it is still green, follow your leaflet.',
      sourceIds: STEP_SOURCE_IDS,
    },
    {
      id: 'close',
      title: 'Put the cap back on',
      text: 'Push the cap over the mouthpiece.',
      sourceIds: STEP_SOURCE_IDS,
    },
  ],
  topics: {
    priming: {
      title: 'Before first use',
      items: [
        'Write down the date you open the pouch.',
        'Do not test the button. Pressing it loads a dose.',
      ],
      sourceIds: STEP_SOURCE_IDS,
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not tilt it. Keep the button on top.',
        'Do not hold the button down while you breathe in.',
        ...POWDER_MISTAKES,
      ],
      sourceIds: [...STEP_SOURCE_IDS, 'NJH1', 'ACA', 'FLEX'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        DRY_CLEANING_ADVICE,
        EMPTY_COUNTER_ADVICE,
        'Your leaflet says how long it keeps once the pouch is open.',
      ],
      sourceIds: ['ALA2'],
    },
  },
  statementsToVerify: [
    'Pressing and releasing the button, and the green window (partly a secondary source)',
    'Breathing in past the click, and the window returning to red (unverified)',
    'A hold for as long as is comfortable (unverified); the 5-second timer is a product choice',
    'Cleaning with a dry tissue (unverified for this device)',
  ],
};
