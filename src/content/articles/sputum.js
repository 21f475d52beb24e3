export const SPUTUM = {
  id: 'sputum',
  topicId: 'copd',
  title: 'Coughing and clearing mucus',
  summary: 'A gentler way to cough, and changes to report.',
  keyPoints: [
    'A change from your usual mucus is worth a call.',
    'Color alone does not tell you the cause.',
    'A huff is a gentle way to move mucus up.',
  ],
  body: `
With COPD, your airways can make extra mucus. You may hear it called phlegm or sputum. It is not a nice thing to look at, but a quick look each day is a useful habit.

## Get to know your usual

Cough into a white tissue in good light. Note the color, how much there is and how thick it is. Your usual may not be the same as someone else's.

More mucus, or a change to yellow or green, can be an early sign of a flare-up. But color alone does not show the cause, or whether you need medicine. Tell your clinician what you see and how you feel.

## Try a huff

A huff is like fogging up a mirror. Ask your care team to watch you try it.

1. Sit with your feet flat, and lean forward a little.
2. Breathe gently for a short while.
3. Take about four slow, deep breaths. Then breathe gently again.
4. Take a medium breath in. With your mouth open, push the air out with your belly.
5. Huff just once or twice. Rest, then cough.

After you cough, sniff in gently. Try not to gasp. Too many huffs in a row can make your chest tight. If you wheeze, huff more softly.

**Stop if you see blood, feel dizzy or have chest pain.** Ask first if you have had surgery, a broken rib or a collapsed lung.

## Drink through the day

Six to eight glasses of fluid a day is a common goal. If you have been told to limit fluids, keep to your own limit.

## If you see blood

Coughing up blood is an emergency sign. So are pink froth and chest pain. Do not wait to see if they pass. **Call your local emergency number.** In the US, that is 911.
`,
  contactReasons: [
    'Your mucus is dark brown. Call now.',
    'Its color, amount or thickness is not your usual.',
    'You have a fever. Call now.',
  ],
  relatedToolId: 'sputumLog',
  sourceIds: ['CC2', 'SPU1', 'NJH2', 'PARK2', 'ESN', 'ACP', 'OUH'],
  statementsToVerify: [
    'The huff sequence, one or two huffs at a time, and not hard enough to wheeze (secondary sources)',
    'Stop for blood, dizziness or chest pain; ask first after surgery, a broken rib or a collapsed lung (no source)',
    'Any coughed-up blood is an emergency, as on Get Help (product choice; one source says to call the clinician now)',
    'Pink froth is an emergency (no source)',
  ],
  reviewedOn: null,
};
