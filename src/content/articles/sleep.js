export const SLEEP = {
  id: 'sleep',
  topicId: 'staying-well',
  title: 'Sleeping better at night',
  summary: 'Why nights can be hard, and what to try.',
  keyPoints: [
    'Raise your head if lying flat is hard.',
    'Ask before you take any sleep aid.',
    'A change in your sleep is worth a call.',
  ],
  body: `
If your nights are broken, you are far from alone. More than three in four people with COPD have symptoms at night. Lying flat can make it harder to breathe. Oxygen levels may dip during sleep. Some medicines can keep you awake, too.

## Find your position

Try these two, and see which one suits you.

- **On your side.** Raise your head on pillows, and put one more between your legs.
- **On your back.** Raise your head, and put a pillow under your knees.

## Set up for a good night

- Go to bed and get up at about the same time each day.
- Keep your bedroom cool and dark.
- Skip coffee, tea and cola late in the day.
- Try not to nap late in the day.

Before you lie down, put your rescue inhaler, your phone and a lamp within reach. If you are prescribed oxygen at night, use it just as you were told.

## Be careful with sleep aids

**Some sleep aids can weaken your breathing.** That includes some you can buy off the shelf. Ask your clinician or pharmacist before you take any of them.

If you think one of your medicines keeps you awake, do not stop it on your own. Ask what can be done.

## Ask about sleep apnea

With sleep apnea, breathing stops and starts during the night. Tell your clinician if you snore loudly, wake up gasping or feel sleepy all day. A partner may notice it before you do.

## If you wake up short of breath

Sit up and put your feet on the floor. Lean forward, let your shoulders drop and breathe out through pursed lips. Follow your action plan.

If you struggle to breathe or talk, or have chest pain, **call your local emergency number.** Do not wait for morning.
`,
  contactReasons: [
    'Your breathing or cough wakes you more than usual.',
    'You wake with a headache.',
    'You are thinking of taking a sleep aid.',
  ],
  relatedToolId: 'recoveryPositions',
  sourceIds: ['SF1', 'SF2', 'CC3', 'NJH2', 'NHLBI1', 'ACEP'],
  statementsToVerify: [
    'The description and signs of sleep apnea (general knowledge)',
  ],
  reviewedOn: null,
};
