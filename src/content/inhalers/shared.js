/** Steps and advice that several devices share. */

export const POWDER_EXHALE_STEP = {
  id: 'exhale',
  title: 'Breathe out, away from it',
  text: 'Turn your head away and breathe all the way out. Never breathe into the inhaler.',
  sourceIds: ['NJH1', 'CC1'],
};

export const RINSE_STEP = {
  id: 'rinse',
  title: 'Rinse and spit',
  text: 'If your medicine has a steroid, rinse your mouth with water. Spit the water out.',
  sourceIds: ['CLA', 'FLEX'],
};

export const REPEAT_STEP = {
  id: 'repeat',
  title: 'Another puff?',
  text: 'Repeat the steps only if you were prescribed another puff. If not, tap Next.',
  repeatFromStepId: 'load',
};

export const WAIT_AND_REPEAT_STEP = {
  ...REPEAT_STEP,
  text: 'If you were prescribed another puff, wait 1 minute and repeat the steps. If not, tap Next.',
  timer: { kind: 'wait', durationSeconds: 60 },
  repeatFromStepId: 'shake',
};

export const METERED_DOSE_PRIMING = {
  title: 'Priming: get it ready',
  items: [
    'Priming means spraying into the air, away from your face, to get the inhaler ready.',
    'Prime it when it is new, when you drop it, or after 1 to 2 weeks without use.',
    'Most take 2 to 4 sprays. Some need priming sooner, so follow your leaflet.',
  ],
  sourceIds: ['ALA2'],
};

export const EMPTY_COUNTER_ADVICE =
  'Replace the inhaler when its counter shows 0.';
export const DRY_CLEANING_ADVICE =
  'Keep the inhaler dry. Wipe the mouthpiece with a dry tissue.';

export const POWDER_MISTAKES = [
  'Do not breathe out into the inhaler.',
  'Do not use a spacer with it.',
  'Do not take an extra dose because you tasted nothing.',
];

export const SAFETY_TOPIC = {
  title: 'Steroids and safety',
  items: [
    'If your medicine has a steroid, rinse and spit after each dose. This lowers the risk of thrush, a mouth infection.',
    'Not sure if it has a steroid? Ask your pharmacist.',
    'A daily inhaler does not treat sudden shortness of breath.',
    'Get help right away if your breathing suddenly gets worse just after a dose, or if your face or throat swells.',
    'Get help right away for eye pain, halos around lights, or trouble passing urine.',
  ],
  sourceIds: ['CLA', 'FLEX', 'CC1', 'MAYO2', 'ACL'],
};

export const SAFETY_STATEMENT_TO_VERIFY =
  'The signs that need urgent help (secondary source for aclidinium; shown for every device)';
