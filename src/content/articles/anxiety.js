export const ANXIETY = {
  id: 'anxiety',
  topicId: 'staying-well',
  title: 'Anxiety, worry and low mood',
  summary: 'How feelings and breath affect each other.',
  keyPoints: [
    'Worry and breathlessness can feed each other.',
    'Never assume that being short of breath is only nerves.',
    'Your mood is part of your health. Ask for help with it.',
  ],
  body: `
Not getting enough air is scary. Fear can make you breathe faster, and that can leave you more short of breath. Then the fear grows. Many people with COPD know this loop well. It is not a weakness, and it is not all in your head.

## In the moment

1. Stop what you are doing, and sit if you can.
2. Lean forward with your elbows on your knees.
3. Let your neck and shoulders go loose.
4. Breathe in through your nose for a count of two.
5. Breathe out through pursed lips for a count of four. Do not force it.

Follow your action plan as well. Practice these steps when you are calm, so they come more easily when you need them.

**Never assume that it is only nerves.** Call your local emergency number if you struggle to breathe or talk, or if your treatment is not working. Call for chest pain, confusion, or blue or gray lips too.

## When your world gets smaller

It is tempting to skip anything that might leave you short of breath. But doing less tends to make both the worry and the breathing worse. Try one small thing you have missed. Sit on the porch, or call an old friend.

## When you feel low

Anxiety and depression are more common with COPD, and they are often missed. You may lose interest in things, pull away from people or feel that there is no point.

Tell your clinician, even if they do not ask. You could say, "I have not felt like myself lately." Ask what help there is. Pulmonary rehab also teaches ways to cope.

## If you need to talk now

If you have thoughts of ending your life or hurting yourself, **call or text 988** in the US. Someone is there day and night. If you are in danger now, call your local emergency number.
`,
  contactReasons: [
    'Worry or low mood has lasted for weeks.',
    'Your feelings get in the way of daily life.',
    'You are short of breath more often than usual.',
  ],
  relatedToolId: 'pursedLipBreathing',
  sourceIds: ['ALA8', 'MLP1', 'CC3', 'MLP3', 'NHLBI1', 'ACEP'],
  statementsToVerify: [
    'The crisis line: call or text 988 (no source)',
    'Practice pursed-lip breathing when calm (no source)',
    'The examples of low mood (general knowledge)',
  ],
  reviewedOn: null,
};
