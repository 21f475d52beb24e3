export const ACTION_PLAN = {
  id: 'action-plan',
  topicId: 'copd',
  title: 'How an action plan works',
  summary: 'Green, yellow and red zones, in plain words.',
  keyPoints: [
    'A plan tells you what to do before you need to know.',
    'Your clinician sets the steps for each zone.',
    'Share your plan with the people close to you.',
  ],
  body: `
It is hard to think when it is hard to breathe. An action plan does the thinking ahead of time. You and your clinician write it on a calm day. On a hard day, you just follow it.

Most plans have three zones, like a traffic light. The signs below are examples. Your own plan always comes first.

## Green: your usual day

Your cough and mucus are the same as on most days. You eat, sleep and get around as you usually do. This part of the plan lists your daily care.

## Yellow: something has changed

You may be more short of breath, or have more cough or mucus. You may feel low on energy, sleep badly or need your rescue inhaler more. Your chest may feel tight.

This part tells you what to do and whom to call. Call promptly. Do not wait for your next visit.

## Red: get help now

You may be very short of breath, even at rest. You may have chest pain, cough up blood, or be confused or very sleepy. **Call your local emergency number.** In the US, that is 911.

## Questions for your clinician

No two plans are the same. For one thing, some put a fever in the yellow zone and some put it in the red. Take these questions to your next visit.

- Which signs put me in each zone?
- What should I do first in the yellow zone?
- What should I do if I have a fever?
- Whom do I call at night or on a weekend?

## Keep it close

Type your plan into this app in the words your clinician used. The app never fills in the steps for you. Put a paper copy on the fridge too, and show it to your family or a neighbor. When your medicines change, ask if the plan should change as well.
`,
  contactReasons: [
    'You have any sign from your yellow zone.',
    'You do not have a plan yet.',
    'A step in your plan is not clear.',
  ],
  relatedToolId: 'actionPlan',
  sourceIds: ['PH', 'NJH2', 'NIH'],
  statementsToVerify: [],
  reviewedOn: null,
};
