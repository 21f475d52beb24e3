export const EXERCISE = {
  id: 'exercise',
  topicId: 'staying-well',
  title: 'Gentle exercise and walking',
  summary: 'Start small, and match your steps to your breath.',
  keyPoints: [
    'Ask your clinician first if you are not active now.',
    'Go at a pace that lets you talk.',
    'Stop if you feel dizzy, sick or in pain.',
  ],
  body: `
Exercise may be the last thing you want when breath is short. But it does not have to mean a gym. A walk down the hall counts. So do a few stretches in your chair.

## Before you begin

If you are not active now, talk with your clinician first. Ask what kind of exercise suits you, and how much.

- Keep your rescue inhaler near you.
- If you use oxygen, use it as prescribed.
- Wait about an hour after a light meal.
- Check the air and the weather before you go outside.

## Start in a chair

Pick a steady chair with no wheels. Sit tall, with your feet flat on the floor. Roll your shoulders. Lift one knee, then the other. Point your toes, then pull them back.

Try about five of each, at least twice a week. Build up slowly. The Breathe & Move tab can guide you.

## Walk with your breath

Breathe in through your nose for two steps. Breathe out through pursed lips for four. If that does not suit you, try one step in and three steps out. What matters is that the breath out is longer.

Plan your rests before you head out. A route with a bench is a good route.

On stairs, hold the rail. Breathe in while you stand still, and climb as you breathe out. **Never hold your breath when you make an effort.**

## Know when to stop

You should be able to talk as you move. If you cannot, stop and rest. Lean forward, let your shoulders drop and breathe out through pursed lips.

Stop if you feel unwell, dizzy, sick or in pain. **For chest pain, or if you struggle to breathe, call your local emergency number.** In the US, that is 911.

Some days you will do less than others. Be proud of what you did, and try again another day.
`,
  contactReasons: [
    'You want to start being more active.',
    'You had to stop because you felt dizzy or unwell.',
    'Your usual walk is getting harder.',
  ],
  relatedToolId: 'seatedMovement',
  sourceIds: ['NIH', 'HSE', 'MLML', 'CC3', 'LIN', 'ANT', 'LW2'],
  statementsToVerify: [
    'Step counts for walking, and the method for stairs (secondary sources)',
    'Shoulder rolls, staying able to talk, no breath holding, and waiting an hour after a meal (secondary source)',
    'Keep oxygen as prescribed during exercise, and chest pain is an emergency (no source)',
  ],
  reviewedOn: null,
};
