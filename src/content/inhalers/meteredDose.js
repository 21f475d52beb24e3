import {
  EMPTY_COUNTER_ADVICE,
  METERED_DOSE_PRIMING,
  RINSE_STEP,
  WAIT_AND_REPEAT_STEP,
} from './shared';

export const METERED_DOSE = {
  id: 'meteredDose',
  title: 'Metered-dose inhaler',
  description: 'A spray with a metal canister',
  reviewedOn: null,
  steps: [
    {
      id: 'open',
      title: 'Take off the cap',
      text: 'Look inside the mouthpiece. Make sure nothing is in it.',
      sourceIds: ['MSD1', 'FAIR'],
    },
    {
      id: 'shake',
      title: 'Shake it well',
      text: 'Sit tall or stand. Shake the inhaler for 5 to 10 seconds, or as your leaflet says.',
      sourceIds: ['MSD1', 'ALA1', 'SYM'],
    },
    {
      id: 'exhale',
      title: 'Breathe all the way out',
      text: 'Keep the inhaler away from your mouth. Empty your lungs as much as you can.',
      sourceIds: ['MSD1', 'FAIR'],
    },
    {
      id: 'seal',
      title: 'Seal your lips around it',
      text: 'Hold it with the canister pointing up. Keep your tongue down, out of the way.',
      sourceIds: ['MSD1', 'FAIR'],
    },
    {
      id: 'inhale',
      title: 'Breathe in slowly and press once',
      text: 'Start a slow breath in, then press the canister. Keep breathing in for about 5 seconds, then hold.',
      sourceIds: ['MSD1', 'FAIR'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Take the inhaler out and hold for 10 seconds, or as long as is comfortable. Then breathe out.',
      timer: { kind: 'hold', durationSeconds: 10 },
      sourceIds: ['MSD1', 'FAIR'],
    },
    { ...WAIT_AND_REPEAT_STEP, sourceIds: ['MSD1', 'FAIR'] },
    {
      id: 'close',
      title: 'Put the cap back on',
      text: 'Push the cap over the mouthpiece.',
      sourceIds: ['MSD1', 'FAIR'],
    },
    RINSE_STEP,
  ],
  topics: {
    priming: METERED_DOSE_PRIMING,
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not skip the full breath out before the puff.',
        'Do not breathe in fast. Go slow and deep.',
        'Do not breathe out right away. Hold your breath first.',
        'Do not press before you start to breathe in.',
        'Do not press twice in one breath.',
        'Do not leave the cap on.',
      ],
      sourceIds: ['PER'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        'Clean it once a week. Read your leaflet first, because some inhalers must not get wet.',
        'For some, like ProAir HFA, take the canister out and keep it dry. Run warm water through the holder. Let it air-dry overnight, then spray it twice into the air.',
        'For others, like Symbicort, wipe with a dry cloth. Do not take them apart.',
        EMPTY_COUNTER_ADVICE,
      ],
      sourceIds: ['FAIR', 'SYM', 'ALA2'],
    },
  },
  statementsToVerify: [
    'The order of the steps and the 1-minute wait (partly a secondary source)',
    'A shake as short as 5 seconds (secondary source)',
    'Mistakes: cap left on, mistimed press, two puffs in one breath (unverified)',
    'Cleaning of ProAir HFA and Symbicort (secondary sources)',
  ],
};
