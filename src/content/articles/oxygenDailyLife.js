export const OXYGEN_DAILY_LIFE = {
  id: 'oxygen-daily-life',
  topicId: 'oxygen',
  title: 'Living with oxygen day to day',
  summary: 'Comfort, going out and a plan for power outages.',
  keyPoints: [
    'Tell your care team about a dry nose or sore skin.',
    'Check your supply before you go out.',
    'Have a backup that works with no power.',
  ],
  body: `
At first, the tubing and the hum of the machine can seem to take over the house. With time, they can become part of your routine. A bit of planning helps you get there.

## Comfort

Oxygen can dry out your nose or make it bleed. The tube can rub your skin sore. Some people feel tired or wake with a headache.

Do not just put up with these, and do not stop your oxygen because of them. Tell your clinician. For dry skin or lips, use only products that are water-based. **Never use petroleum jelly.** It is a fire risk near oxygen.

## Get to know your supplier

Tape their phone number to your machine. Then ask them these questions.

- How do I clean my gear, and when do I replace the tubing?
- How long does a tank or battery last at my flow?
- What does each alarm mean?
- Whom do I call at night?

## Going out

You may feel shy about wearing oxygen in public. Try a short trip with a friend first. Check your tank or battery before you leave, and allow for delays. Never turn your flow down to make it last.

Look out for flames and smokers while you are out. Even a candle on a table counts.

## If the power goes out

A home concentrator stops when the power does. Make your plan now, while the lights are on.

- Keep a backup tank, and practice switching to it.
- Tell your power company and fire department that you use oxygen.
- Keep a flashlight by your bed. Never use candles.
- Choose a place with power where you could go, and someone to take you.

In an outage, switch to your backup and call your supplier early. If you are about to run out, or you struggle to breathe, **call your local emergency number.**
`,
  contactReasons: [
    'You have nosebleeds or sore skin.',
    'You wake with headaches or feel more tired than usual.',
    'Your gear is too heavy or hard to use.',
  ],
  relatedToolId: 'emergencySheet',
  sourceIds: ['NHLBI2', 'STL', 'FDA3'],
  statementsToVerify: [
    'Never turn the flow down or stop oxygen unprompted (secondary source)',
    'Keep a backup tank, and tell the power company and fire department (no source)',
    'The other steps for a power outage, and an emergency call when oxygen is about to run out (general knowledge)',
  ],
  reviewedOn: null,
};
