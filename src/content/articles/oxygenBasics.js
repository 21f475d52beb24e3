export const OXYGEN_BASICS = {
  id: 'oxygen-basics',
  topicId: 'oxygen',
  title: 'How oxygen therapy works',
  summary: 'Who it is for, and why your prescription matters.',
  keyPoints: [
    'Oxygen is a medicine, and it needs a prescription.',
    'Too much and too little can both do harm.',
    'Never change your flow on your own.',
  ],
  body: `
Every part of your body runs on oxygen. Your lungs take it from the air and pass it to your blood. With COPD, the lungs sometimes cannot pass on enough. Oxygen therapy adds more to the air you breathe.

## Who it is for

Not everyone with COPD needs it. It is advised for people whose blood oxygen is very low at rest. It is not usually advised when the resting level is only somewhat low.

Feeling short of breath is not the same as having low oxygen. You can have one without the other. That is why your clinician goes by tests.

## How it reaches you

Most people wear a soft tube with two short prongs that sit in the nose. It is called a cannula. The oxygen comes from a tank or from a concentrator. That is a machine that draws oxygen from the air in the room.

Your supplier will show you how yours works. It helps to have a friend there to listen too.

## Treat it like a medicine

Your prescription sets a flow and says when to use it. For many people, that means most of the day and night. Keep to it, even when you feel well.

**Never turn the flow up or down unless your clinician tells you to.** More is not always better. In some people, too much oxygen weakens the urge to breathe. If you feel that you need more, call.

## Questions for your clinician

- What is my flow at rest, when I am active and when I sleep?
- How many hours a day should I use it?
- What oxygen level should I aim for?
- At what level should I call you?

Starting oxygen is a big change, and it can stir up mixed feelings. Give yourself time. Tell your care team what gets in the way, so they can help.
`,
  contactReasons: [
    'You feel that you need more oxygen than prescribed.',
    'You are more tired than usual, or wake with headaches.',
    'You find it hard to use your oxygen as prescribed.',
  ],
  relatedToolId: 'readings',
  sourceIds: ['ATS1', 'FDA1', 'NHLBI2', 'FDA3'],
  statementsToVerify: [
    'Never change the flow unless told to (secondary source)',
    'Breathlessness and low oxygen can each occur alone (general knowledge)',
    'The descriptions of a cannula and a concentrator (general knowledge)',
  ],
  reviewedOn: null,
};
