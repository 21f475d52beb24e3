export const PULMONARY_REHABILITATION = {
  id: 'pulmonary-rehabilitation',
  topicId: 'staying-well',
  title: 'What is pulmonary rehabilitation?',
  summary: 'A class that can help you do more each day.',
  keyPoints: [
    'Rehab is exercise and teaching, led by a trained team.',
    'It does not cure COPD, but it can make daily life easier.',
    'Ask your clinician to refer you.',
  ],
  body: `
When moving makes you short of breath, it makes sense to move less. But then your muscles get weaker, and the same tasks feel harder still. Pulmonary rehabilitation helps you turn that around. Most people just call it rehab.

## What happens there

Rehab has two parts. The first is exercise, with staff there to guide you. You might walk, pedal a bike or lift light weights. You do not need to be fit to begin. The team starts from what you can do now.

The second part is learning.

- You practice ways to manage your breath.
- You find out how to save your energy.
- You get advice on food.
- You learn ways to cope with stress and low mood.

You may also meet people who know just how it feels. Most programs meet a few times a week, for some weeks.

## What it can do

Rehab does not cure COPD. It helps you do more with the lungs you have. Think of a goal that matters to you, like a walk to the mailbox or a trip to the store. Tell the team on your first day.

## After a hospital stay

If you have been in the hospital for COPD, ask about rehab soon. In one large study, people who began within three months were more likely to be alive a year later. The study cannot prove that rehab was the cause. It is still a good reason to ask.

## How to get started

Ask your clinician, "Is rehab right for me?" Medicare Part B helps pay for it for moderate to very severe COPD, with a referral. Check with your own plan to learn what you would pay. If getting there is hard, say so.

The exercises in this app are not rehab, and they do not take its place.
`,
  contactReasons: [
    'You do less than you used to because of your breathing.',
    'You have just come home from the hospital.',
    'You would like a referral.',
  ],
  relatedToolId: 'appointmentPrep',
  sourceIds: ['MLP3', 'JAMA', 'MCR'],
  statementsToVerify: [
    'Medicare Part B coverage and its conditions (secondary source)',
    'Programs meet a few times a week for some weeks (no source)',
    'Moving less weakens muscles, and the examples of exercises (general knowledge)',
  ],
  reviewedOn: null,
};
