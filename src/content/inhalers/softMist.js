import { REPEAT_STEP } from './shared';

export const SOFT_MIST = {
  id: 'softMist',
  title: 'Soft mist inhaler',
  description: 'Respimat: you turn a clear base',
  reviewedOn: null,
  steps: [
    {
      id: 'load',
      title: 'Turn the clear base',
      text: 'Hold it upright with the cap shut. Turn the base half a turn, until it clicks.',
      sourceIds: ['NAC'],
    },
    {
      id: 'open',
      title: 'Open the cap',
      text: 'Flip the cap all the way open.',
      sourceIds: ['NAC'],
    },
    {
      id: 'exhale',
      title: 'Breathe out, away from it',
      text: 'Turn your head away from the inhaler and breathe out.',
      sourceIds: ['NAC'],
    },
    {
      id: 'seal',
      title: 'Seal your lips around it',
      text: 'Close your lips around the mouthpiece. Do not cover the air vents.',
      sourceIds: ['NAC'],
    },
    {
      id: 'inhale',
      title: 'Breathe in slowly and press',
      text: 'Start a slow, deep breath, then press the button. Keep breathing in, then hold.',
      sourceIds: ['NAC'],
    },
    {
      id: 'hold',
      title: 'Hold your breath',
      text: 'Hold for 5 to 10 seconds, or as long as is comfortable. Take the inhaler out and breathe out gently.',
      timer: { kind: 'hold', durationSeconds: 10 },
      sourceIds: ['NAC', 'LW1'],
    },
    {
      id: 'close',
      title: 'Shut the cap',
      text: 'Flip the cap back over the mouthpiece.',
      sourceIds: ['NAC'],
    },
    { ...REPEAT_STEP, sourceIds: ['NAC'] },
  ],
  topics: {
    priming: {
      title: 'Priming: get it ready',
      items: [
        'With a new inhaler, take off the clear base. Push the cartridge in against a firm surface. Put the base back on.',
        'Turn the base and open the cap. Point it at the floor, press the button, and shut the cap.',
        'Repeat until you see a mist. Then do it 3 more times.',
        'Not used for more than 3 days? Spray it once at the floor.',
        'Not used for more than 21 days? Spray until you see a mist, then 3 more times.',
      ],
      sourceIds: ['NAC', 'RMT'],
    },
    mistakes: {
      title: 'Common mistakes',
      items: [
        'Do not breathe in fast. Go slow and deep.',
        'Do not press before you start to breathe in.',
        'Do not spray it toward your eyes.',
        'Do not turn the base before the cartridge is in.',
        'Do not cover the air vents.',
      ],
      sourceIds: ['NAC', 'STI'],
    },
    cleaning: {
      title: 'Cleaning and replacing',
      items: [
        'Wipe the mouthpiece once a week.',
        'Replace the inhaler 3 months after the cartridge went in, or sooner if it locks.',
      ],
      sourceIds: ['ALX'],
    },
  },
  statementsToVerify: [
    'A hold of up to 10 seconds (secondary source)',
    'Priming again after 3 and 21 days without use (secondary source)',
    'Mistakes: spraying the eyes, turning without a cartridge (secondary source); a fast breath, a mistimed press (unverified)',
    'Weekly wiping, and replacement after 3 months (secondary source)',
  ],
};
