export const CAR_TRAVEL = {
  id: 'car-travel',
  topicId: 'travel',
  title: 'Car trips and days out',
  summary: 'How to carry oxygen and pace the day.',
  keyPoints: [
    'Keep oxygen tanks upright, cool and out of the trunk.',
    'No one may smoke in the car.',
    'Plan your stops before you head out.',
  ],
  body: `
A car lets you travel at your own speed. You choose when to leave, when to stop and what to bring. The same few habits work for a long drive or for lunch across town.

## Before you head out

Check the weather and the air quality, both at home and where you are going. On a hot day, travel early or late. On a cold day, wear layers and bring a scarf for your nose and mouth.

Look at your route, too. If it climbs into the mountains, talk with your clinician first. The air is thinner up there.

Keep your rescue inhaler, your action plan and a charged phone next to you.

## Oxygen in the car

- **No smoking or vaping in the car, by anyone.**
- Stand tanks upright, and secure them so they cannot roll.
- Never put them in the trunk.
- Keep them away from heat. Do not leave them in a hot car.
- Open a window a little.

Ask your supplier how long your tanks or batteries last at your flow. Bring enough for the way there, the way back and a traffic jam. For a long trip, set up refills before you leave.

## Pace the day

Load the car the night before, all but your oxygen and medicines. Better still, let someone load it for you. Stop for a rest before you feel tired. Park near the door, and look for places to sit.

When you walk, go slowly and breathe out through pursed lips. Let the others match your pace.

## If you get short of breath

If you are driving, pull over as soon as you can. Sit with your feet flat, lean forward and let your shoulders drop. Follow your action plan.

If you struggle to breathe or talk, do not drive on. **Call your local emergency number.** In the US, that is 911.
`,
  contactReasons: [
    'You use oxygen and are planning a long trip.',
    'Your route takes you high into the mountains.',
    'Outings leave you more short of breath than they used to.',
  ],
  relatedToolId: 'airQuality',
  sourceIds: ['ADAM2', 'STL', 'ALA7', 'ALA9', 'CC3', 'ALA6', 'ADAM1', 'LW3'],
  statementsToVerify: [
    'Tanks ride upright, away from heat and out of the trunk, with a window open and no smoking (secondary sources)',
    'No vaping near oxygen (no source)',
    'Go early or late in heat, and wear layers in cold (secondary source)',
    'The tips on oxygen supply and pulling over (general knowledge)',
  ],
  reviewedOn: null,
};
