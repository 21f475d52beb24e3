export const SMOKE_AND_WEATHER = {
  id: 'smoke-and-weather',
  topicId: 'staying-well',
  title: 'Smoke, weather and air quality',
  summary: 'Plan for cold days, hot days and wildfires.',
  keyPoints: [
    'Check the air and the weather before you go out.',
    'In the cold, wear a loose scarf over your nose and mouth.',
    'When there is smoke, keep one room as clean as you can.',
  ],
  body: `
Your lungs may feel a change in the weather before you see it. Cold, heat and smoke can each make breathing harder. A quick check in the morning helps you plan the day.

## Read the air

The Air Quality Index, or AQI, is a score for outdoor air. The higher it is, the dirtier the air.

- **From 101 to 150,** the air is unhealthy for people with lung disease. Keep outdoor effort short and light.
- **From 151 to 200,** it is unhealthy for all. Avoid long or hard effort outside.
- **Above 200,** stay indoors.

You may notice symptoms at lower numbers, so go by how you feel too. The AQI colors are not the same as the zones in your action plan.

## Cold days

Cold, dry air can bother your airways. Wrap a scarf loosely over your nose and mouth, and breathe in through your nose. Dress in layers. Move your exercise indoors.

## Hot days

More people with COPD end up in the hospital when it is hot. Summer also brings more ozone, a gas in smog. Go out early or late in the day. Use air conditioning, or spend time in a cool place like a library.

## Wildfire smoke

- Stay in one room, with the windows and doors closed.
- Run an air cleaner there if you have one.
- Set your air conditioner to recirculate, so it does not pull smoke in.
- Do not burn candles, fry food or vacuum.
- Ask your clinician before you wear a tight mask, such as an N95.

Get ready before fire season. Keep several days of medicine on hand. Plan where you would go, and who would take you. If you are told to leave, go right away.

If you struggle to breathe or talk, **call your local emergency number.**
`,
  contactReasons: [
    'You cough, wheeze or feel short of breath more than usual.',
    'You need your rescue inhaler more often.',
    'You cannot keep your home cool or free of smoke.',
  ],
  relatedToolId: 'airQuality',
  sourceIds: ['ALA9', 'EPA', 'LW3', 'CDC3', 'WSF'],
  statementsToVerify: [
    'Stay indoors above 200 (EPA says to avoid outdoor activity above 200, and to stay in above 300)',
    'The tips for heat, nose breathing, layers and indoor exercise (secondary source)',
    'The wildfire smoke steps, and asking before wearing a respirator (secondary sources)',
  ],
  reviewedOn: null,
};
