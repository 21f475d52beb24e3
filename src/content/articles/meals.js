export const MEALS = {
  id: 'meals',
  topicId: 'nutrition',
  title: 'Eating when you are short of breath',
  summary: 'Ways to make meals less work.',
  keyPoints: [
    'Try four to six small meals a day.',
    'Rest first, sit up tall and take your time.',
    'Eat more at the time of day when you have energy.',
  ],
  body: `
A meal should be one of the good parts of the day. But chewing, swallowing and breathing all at once takes effort. A full stomach can also leave less room to breathe. If meals wear you out, a few small changes may help.

## Eat less, more often

Try four to six small meals in place of three big ones. A small meal can be very simple. Think of an egg on toast, a bowl of oatmeal, or yogurt with fruit.

If you are tired by evening, eat more of your food early in the day.

## At the table

- Rest for a while before you eat.
- Sit upright, with your feet on the floor.
- Take small bites and chew slowly.
- Put your fork down and breathe between bites.
- If you are prescribed oxygen, keep it on while you eat. Keep candles off the table.

There is no prize for finishing first. Let the people you eat with know that you like to take your time.

## Notice what bloats you

Gas and bloating can make it harder to breathe. Fizzy drinks, fried food, beans and cabbage bother some people. You do not need to give them all up. Just notice which ones bother you, and cut back on those.

## Drink through the day

Six to eight glasses of fluid a day is a common goal. **If you have been told to limit fluids, keep to your own limit.** Ask your clinician if you are not sure.

## Save your breath for eating

Cooking can use up your energy before the meal begins. Sit down to chop and stir. Keep the pans you use most within easy reach. On a good day, make extra and freeze it. And when a friend asks how to help, ask for a meal.

Never cook with gas while you wear oxygen.
`,
  contactReasons: [
    'You are often too short of breath to finish a meal.',
    'You have lost your appetite or are losing weight.',
    'You cough or choke when you eat or drink.',
  ],
  relatedToolId: 'foodScanner',
  sourceIds: ['MAYO3', 'CC2', 'HLBC', 'STL', 'ALA5'],
  statementsToVerify: [
    'Four to six small meals, resting first, sitting upright, small bites, eating early and avoiding bloating (secondary source)',
    'Keep prescribed oxygen on at meals (no source)',
    'A full stomach limits breathing, the examples of bloating foods, and reporting choking (general knowledge)',
  ],
  reviewedOn: null,
};
