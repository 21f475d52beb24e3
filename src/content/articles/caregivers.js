export const CAREGIVERS = {
  id: 'caregivers',
  topicId: 'staying-well',
  title: 'For caregivers and family',
  summary: 'How to help, and how to look after yourself.',
  keyPoints: [
    'You may be the first to notice a change.',
    'Agree ahead of time on when to call.',
    'Your own health matters too.',
  ],
  body: `
You may not think of yourself as a caregiver. You are a wife, a son, a neighbor or a friend. But if you help someone with COPD, you are part of their care team.

## Learn their usual

Notice how they breathe, cough, eat and sleep on most days. Then you can spot a change. They may stop more often on the stairs, or reach for the rescue inhaler more. Say what you see, gently, and ask how they feel.

## Agree on when to call

When two people disagree about getting help, help tends to come late. So talk it over on a good day. Read the action plan together. Agree on which signs mean a call, and that either of you can make it.

**Call your local emergency number** if you see any of these signs. In the US, that is 911.

- They struggle to breathe or talk.
- Their lips or nails are blue or gray.
- They have chest pain or a very fast heartbeat.
- They are confused, hard to wake or slurring words.
- They are coughing up blood.
- Their treatment is not working.

## Help from day to day

Ask what kind of help they want. Most people like to do what they can for themselves, even if it takes longer. Keep the home free of smoke. Go along to visits, bring the medicine list and take notes.

You can log doses and check-ins for them in this app. Entries stay on the phone where you make them, so it is best to pick one phone.

## Look after yourself

Caring can be tiring and lonely. Keep your own checkups. Take breaks, and say yes when others offer to help. Tell your own clinician if you feel worn down.

The National Heart, Lung, and Blood Institute has a COPD Caregiver's Toolkit online. It covers visits, changes at home and your own health.
`,
  contactReasons: [
    'Their breathing, cough or mucus is not their usual.',
    'They have a fever or new leg swelling. Call now.',
    'They need more care than you can give.',
  ],
  relatedToolId: 'actionPlan',
  sourceIds: ['CARE1', 'CARE2', 'NJH2', 'NIH', 'NHLBI1', 'ACEP'],
  statementsToVerify: [
    'The tips on offering help and taking breaks (general knowledge)',
  ],
  reviewedOn: null,
};
