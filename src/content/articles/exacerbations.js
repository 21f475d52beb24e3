export const EXACERBATIONS = {
  id: 'exacerbations',
  topicId: 'copd',
  title: 'Spotting flare-ups early',
  summary: 'The first signs to watch for, and when to call.',
  keyPoints: [
    'Know your usual, so that you notice a change.',
    'Follow your action plan and call early.',
    'Struggling to breathe or talk is an emergency.',
  ],
  body: `
With COPD, some days are better than others. A flare-up is more than a slow day. Your breathing, cough or mucus gets worse over a short time, within about two weeks. Your clinician may call it an exacerbation.

Germs and dirty air often set one off. It can happen even when you take good care of yourself.

## Know your usual

You know your body best. How far can you walk on most days? How much do you cough? What color is your mucus? A quick check-in each day helps you see when the answers change.

## Early signs

- You are more short of breath than usual.
- You cough or wheeze more.
- You have more mucus, or it turns yellow or green.
- You need your rescue inhaler more often.
- You feel unwell or more tired.
- You sleep poorly or wake with a headache.

You may have just one or two of these. Other health problems can feel the same. This app cannot tell you the cause. That is a job for your clinician.

## What to do

Take out your action plan and follow the steps your clinician gave you. Then call. If you have no plan yet, call now.

Many people wait because they do not want to be a bother. You are not a bother. Say what has changed, when it began and what you have taken so far.

## When it is an emergency

**Call your local emergency number** for any of these signs. In the US, that is 911.

- You are struggling to breathe or talk.
- Your lips or nails are blue or gray.
- You have chest pain or a very fast heartbeat.
- You are confused, hard to wake or slurring your words.
- You are coughing up blood.
- Your treatment is not working.

Share this list with the people close to you. They may need to make the call.
`,
  contactReasons: [
    'You notice any of the early signs.',
    'You have a fever or new swelling in your legs. Call now.',
    'You are not sure what to do.',
  ],
  relatedToolId: 'checkIn',
  sourceIds: ['ROME', 'NJH2', 'PH', 'PARK', 'NHLBI1', 'ACEP'],
  statementsToVerify: [
    'Other health problems can feel the same as a flare-up (general knowledge)',
  ],
  reviewedOn: null,
};
