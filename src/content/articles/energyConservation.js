export const ENERGY_CONSERVATION = {
  id: 'energy-conservation',
  topicId: 'staying-well',
  title: 'Saving your energy',
  summary: 'Spend less on chores, and more on what you love.',
  keyPoints: [
    'Rest before you get tired.',
    'Sit down for any task that you can.',
    'Spread heavy jobs through the week.',
  ],
  body: `
Think of your energy as cash in your pocket. You get a certain amount each day. If it all goes on the laundry, there is none left for a visit with a friend. Saving energy is not being lazy. It is choosing how to spend it.

## Five habits

1. **Pick what matters.** Do that first. Some jobs can wait, and some can go to someone else.
2. **Plan ahead.** Spread heavy jobs through the week. Gather what you need before you start.
3. **Pace yourself.** Go slow and steady. Rest before you are tired, not after.
4. **Mind your position.** Try not to bend low or reach high.
5. **Purse your lips.** Breathe in through your nose. Breathe out slowly, as if to cool hot soup.

## Washing and dressing

Lay out your clothes first, then sit down to dress. Loose clothes and slip-on shoes take less effort. A shower seat and a sponge with a long handle cut down on standing and bending. A thick robe can dry you while you rest.

## In the kitchen

Sit to chop, mix and do dishes. Store the things you use most between waist and shoulder height. Slide a pot along the counter, so you do not have to lift it.

## Around the house

Let wheels do the work. A small cart can move laundry, dishes or groceries in one trip. Put a chair wherever you tend to need a rest.

Breathe out during the hard part of a task, such as when you stand up or lift. Do not hold your breath.

## Let people help

It can be hard to ask. But friends and family often want to help and do not know how. Give them one clear job, like taking out the trash each week. Then spend what you saved on something you enjoy.
`,
  contactReasons: [
    'You are more tired than usual.',
    'Washing or dressing is getting harder.',
    'You need more help at home.',
  ],
  relatedToolId: 'pacedBreathing',
  sourceIds: ['ALA7', 'HLBC', 'MLP1', 'LW2'],
  statementsToVerify: [
    'Breathe out on effort, and never hold the breath (secondary source)',
    'The tips on clothes and bathing aids (general knowledge)',
  ],
  reviewedOn: null,
};
