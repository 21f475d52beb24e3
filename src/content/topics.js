/** The topics of the Learn tab. `tone` names a theme tone. */
export const TOPICS = [
  {
    id: 'copd',
    title: 'About COPD',
    summary: 'Get to know your lungs, your inhalers and your plan.',
    tone: 'green',
  },
  {
    id: 'oxygen',
    title: 'Oxygen therapy',
    summary: 'How oxygen works, and how to live with it.',
    tone: 'blue',
  },
  {
    id: 'nutrition',
    title: 'Nutrition',
    summary: 'Eat for strength, with less effort.',
    tone: 'red',
  },
  {
    id: 'travel',
    title: 'Travel',
    summary: 'Plan ahead for a day out or a long trip.',
    tone: 'violet',
  },
  {
    id: 'staying-well',
    title: 'Staying well',
    summary: 'Small habits for your body, your mood and your home.',
    tone: 'amber',
  },
];

export function findTopic(topicId) {
  return TOPICS.find(topic => topic.id === topicId);
}
