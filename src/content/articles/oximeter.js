export const OXIMETER = {
  id: 'oximeter',
  topicId: 'oxygen',
  title: 'Checking oxygen with a pulse oximeter',
  summary: 'How to take a reading, and what it can miss.',
  keyPoints: [
    'A reading is an estimate. How you feel counts too.',
    'It can read too high on darker skin or after smoking.',
    'Ask your clinician for your own target.',
  ],
  body: `
A pulse oximeter is a small clip for your finger. It shines a light through the skin to estimate the oxygen in your blood. The screen shows two numbers. The one marked SpO2 is your oxygen level. The other is your pulse. Take care not to mix them up.

## Take a good reading

1. Sit down and rest for a few minutes.
2. Warm your hands if they are cold.
3. Choose a finger with no nail polish.
4. Put the clip on and keep your hand still.
5. Wait for the number to hold steady.

Write down the number and the time. If you were on oxygen, note your flow too.

## What can throw it off

A reading is often about two points higher or lower than the true level. Cold hands, poor blood flow and thick skin can add to the error. Small home devices and phone apps are less reliable when oxygen is low.

**On darker skin, it tends to read too high.** That means it can miss low oxygen. It can also read too high after smoking.

There is one more limit. It cannot tell if carbon dioxide is building up in your blood. That is the gas you breathe out.

## Your own numbers

With COPD, there is no one target for all. Ask your clinician what range is right for you, and at what number to call. Add the answers to your action plan.

Do not change your oxygen flow because of a reading, unless your clinician has told you to.

## Trust how you feel

Never let a number talk you out of getting help. **Call your local emergency number** if you struggle to breathe, have chest pain, are confused, or have blue or gray lips. Do this no matter what the screen says. Call if a low reading stays low, too.
`,
  contactReasons: [
    'Your reading is below the number your clinician gave you.',
    'Your readings are lower than your usual.',
    'You feel worse, even if the number has not changed.',
  ],
  relatedToolId: 'readings',
  sourceIds: ['ATS4', 'OXI', 'NHLBI1', 'ACEP', 'FDA3', 'FDA4', 'ATS3', 'SJO'],
  statementsToVerify: [
    'Sit still, warm hands, no polish, and weigh symptoms with the number (secondary source)',
    'Rest first, wait for a steady number, and note the time and flow (no source)',
    'An error of about two points, its causes, and high readings after smoking (secondary sources)',
    'Readings tend to be high on darker skin (secondary source)',
    'A low reading that stays low is an emergency (product choice)',
  ],
  reviewedOn: null,
};
