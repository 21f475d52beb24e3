import { MILESTONE_OFFSET_MINUTES } from '../domain/quit';

// In the order of MILESTONE_OFFSET_MINUTES. Where sources differ, the more cautious claim is used.
const MILESTONE_TEXTS = [
  {
    title: '20 minutes',
    body: 'Your heart rate starts to settle.',
    sourceIds: ['ACS2', 'NHS'],
  },
  {
    title: '12 hours',
    body: 'Carbon monoxide, a gas from smoke, is leaving your blood.',
    sourceIds: ['ACS1', 'ACS2', 'NHS'],
  },
  {
    title: '24 hours',
    body: 'Most of the nicotine from smoking has left your blood.',
    sourceIds: ['CDC2'],
    statementsToVerify: ['Nicotine has mostly left the blood at 24 hours'],
  },
  {
    title: '48 hours',
    body: 'Taste and smell may start to get sharper.',
    sourceIds: ['NHS'],
  },
  {
    title: '72 hours',
    body: 'Some people find it a little easier to breathe.',
    sourceIds: ['NHS'],
  },
  {
    title: '2 weeks',
    body: 'Blood flow improves over the next few weeks.',
    sourceIds: ['NHS'],
  },
  {
    title: '1 month',
    body: 'Your cough may start to ease.',
    sourceIds: ['ACS1', 'ACS2'],
  },
  {
    title: '9 months',
    body: 'Many people cough less and clear mucus better.',
    sourceIds: ['NHS', 'ACS2'],
  },
  {
    title: '1 year',
    body: 'Your risk of a heart attack is falling sharply.',
    sourceIds: ['ACS2', 'NHS'],
  },
  {
    title: '5 years',
    body: 'From years 5 to 10, your risk of stroke drops. So does your risk of mouth and throat cancer.',
    sourceIds: ['ACS2'],
  },
  {
    title: '15 years',
    body: 'Your risk of heart disease is close to that of a person who does not smoke.',
    sourceIds: ['CDC2', 'WHO'],
    statementsToVerify: [
      "Coronary risk is close to a non-smoker's at 15 years",
    ],
  },
];

export const MILESTONES = MILESTONE_TEXTS.map((text, arrayIndex) => ({
  index: arrayIndex + 1,
  offsetMinutes: MILESTONE_OFFSET_MINUTES[arrayIndex],
  statementsToVerify: [],
  ...text,
}));
