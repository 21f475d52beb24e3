export const ZONE_LABELS = {
  green: 'Green zone',
  yellow: 'Yellow zone',
  red: 'Red zone',
};

export const ZONE_DESCRIPTIONS = {
  green: 'For your usual days',
  yellow: 'For days when you feel worse',
  red: 'For when you need help right away',
};

function createScaleOptions(firstValue, labels) {
  return labels.map((label, index) => ({ value: firstValue + index, label }));
}

/** In step order. `name` is the check-in's column, and `pastPrompt` is for a back-dated check-in. */
export const CHECK_IN_QUESTIONS = [
  {
    name: 'breathlessness',
    title: 'Breathlessness',
    prompt: 'How short of breath are you today?',
    pastPrompt: 'How short of breath were you that day?',
    hint: 'Tap the number that feels closest. You can change it before you save.',
    icon: 'weather-windy',
    tone: 'green',
    pose: 'chart',
    options: createScaleOptions(0, [
      'None',
      'Mild',
      'Mild',
      'Moderate',
      'Moderate',
      'Strong',
      'Strong',
      'Strong',
      'Very strong',
      'Very strong',
      'The worst',
    ]),
  },
  {
    name: 'sputumChange',
    title: 'Cough or mucus',
    prompt: 'Has your cough or mucus changed?',
    pastPrompt: 'Had your cough or mucus changed that day?',
    hint: 'Think about how much you cough, and the color and amount of mucus.',
    icon: 'water-outline',
    tone: 'blue',
    pose: 'idle',
    options: [
      { value: 'none', label: 'No change' },
      { value: 'some', label: 'Some change' },
      { value: 'lots', label: 'Lots of change' },
    ],
  },
  {
    name: 'energy',
    title: 'Energy',
    prompt: 'How is your energy today?',
    pastPrompt: 'How was your energy that day?',
    hint: 'Think about daily tasks, like getting dressed.',
    icon: 'lightning-bolt',
    tone: 'amber',
    pose: 'wave',
    options: createScaleOptions(1, [
      'Very low',
      'Low',
      'Fair',
      'Good',
      'Very good',
    ]),
  },
  {
    name: 'sleep',
    title: 'Sleep',
    prompt: 'How did you sleep last night?',
    pastPrompt: 'How did you sleep the night before?',
    hint: 'Last one. Then you can look over your answers.',
    icon: 'weather-night',
    tone: 'violet',
    pose: 'sleep',
    options: createScaleOptions(1, [
      'Very poorly',
      'Poorly',
      'So-so',
      'Well',
      'Very well',
    ]),
  },
];
