export const OXIMETER_GUIDE = {
  title: 'Taking a good reading',
  steps: [
    'Sit down and rest for a few minutes.',
    'Warm your hands. Use a finger with no nail polish.',
    'Clip the oximeter on. Rest your hand and keep it still.',
    'Wait until the numbers stop changing.',
    'Enter the numbers, and note if you were on oxygen.',
  ],
  limits: [
    'An oximeter gives an estimate. It can be off by a few points.',
    'It can read too high on darker skin, and after smoking.',
    'Cold hands and poor blood flow can change the number.',
    'It cannot show a buildup of carbon dioxide.',
  ],
  adviceTitle: 'How you feel matters too',
  advice:
    'If you feel worse, contact your clinician, whatever the number is. Ask what range is right for you. Do not change your oxygen flow on your own.',
  sourceIds: ['FDA1', 'OXI', 'FDA3', 'FDA4', 'ATS3', 'SJO'],
  statementsToVerify: [
    'Rest first, wait for a steady number and note oxygen use',
    'Keep still, warm the hands and avoid nail polish',
    'An oximeter can be off by a few points',
    'Readings can be too high on darker skin and after smoking',
    'Cold hands and poor circulation affect accuracy',
    'Weigh symptoms as well as the number',
    'Target ranges are personal',
    'Never change the oxygen flow unprompted',
  ],
};

export const QUIT_GUIDE = {
  title: 'Quitting with COPD',
  body: 'Quitting does not undo lung damage, but it is the best way to slow COPD down. The timeline is about people who quit in general, so yours may differ. If your cough or breathing gets worse, contact your clinician.',
  oxygenWarningTitle: 'Never smoke near oxygen',
  oxygenWarning:
    'Oxygen makes fire burn fast. Do not let anyone smoke or vape near it.',
  restartMessage:
    'Many people need more than one try. Each day without smoke still counts. Pick a new date when you are ready.',
  quitLine: {
    name: '1-800-QUIT-NOW',
    phoneNumber: '1-800-784-8669',
    description: 'Talk to a quit coach for free, in any US state.',
  },
  sourceIds: ['NIH', 'NJH3', 'MLP2', 'STL', 'ADAM1'],
  statementsToVerify: ['No smoking or vaping near oxygen, which feeds fire'],
};
