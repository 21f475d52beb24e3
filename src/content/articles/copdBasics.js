export const COPD_BASICS = {
  id: 'copd-basics',
  topicId: 'copd',
  title: 'What is COPD?',
  summary: 'What happens in your lungs, and what can help.',
  keyPoints: [
    'COPD makes it harder to move air in and out of your lungs.',
    'There is no cure, but care can help you do more.',
    'No one can catch it from you.',
  ],
  body: `
COPD is short for chronic obstructive pulmonary disease. That is a long name for a simple idea. Chronic means that it lasts. Obstructive means that air flow is partly blocked. Pulmonary means that it is in the lungs.

If the news is fresh, it can be a lot to take in. You do not have to learn it all today.

## Inside your lungs

Picture a tree turned upside down. Your windpipe is the trunk, and your airways are the branches. At the tips are tiny air sacs. They fill and empty like small balloons.

COPD covers two kinds of damage.

- **Emphysema.** The air sacs get floppy, or their walls break down. They no longer spring back to push air out.
- **Chronic bronchitis.** The airway walls get thick and make extra mucus. That leaves less room for air.

This is why you may cough, wheeze or run out of breath.

## What causes it

Smoking is the main cause, but it is not the only one. Fumes, dust and smoke from other people can harm the lungs too. Some people are born with too little of a protein called alpha-1, which raises their risk.

Whatever the cause, you deserve good care. What counts now is what you do next.

## How it is found

A breathing test called spirometry confirms COPD. You blow hard into a tube, and a machine measures the air. Ask your clinician to go over your results with you.

## What can help

Damage that is already there does not go away. Still, there is a lot you can do.

- If you smoke, get help to quit. It is the best way to slow COPD.
- Take your medicines as prescribed.
- Ask which vaccines are due.
- Ask how to stay active.
- Make an action plan with your clinician.

Pick one of these to start with. Small steps count.
`,
  contactReasons: [
    'Your breathing, cough or mucus is not your usual.',
    'Daily tasks are getting harder.',
    'You have questions about your tests or your care.',
  ],
  relatedToolId: 'actionPlan',
  sourceIds: ['NIH', 'NJH2', 'NFID'],
  statementsToVerify: [
    'The plain descriptions of the name, the airways and spirometry (general knowledge)',
  ],
  reviewedOn: null,
};
