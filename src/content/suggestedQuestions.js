/** Questions that a user can copy. Each one asks the clinician, and none states a clinical fact. */
export const SUGGESTED_QUESTIONS = [
  'Can you watch how I use my inhaler?',
  'Can we go over my action plan?',
  'When should I call you, and who do I call after hours?',
  'Do I still need each of my medicines?',
  'What side effects should I watch for?',
  'Would pulmonary rehab help me?',
  'What kind of exercise is right for me?',
  'Am I due for any vaccines?',
  'What oxygen level is right for me?',
  'Is there a medicine that costs less?',
  'Can you help me quit smoking?',
  'Who can I talk to if I feel worried or down?',
];
