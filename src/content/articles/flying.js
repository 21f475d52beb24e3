export const FLYING = {
  id: 'flying',
  topicId: 'travel',
  title: 'Flying with COPD',
  summary: 'Airline rules, oxygen and the day of your flight.',
  keyPoints: [
    'You may need oxygen in the air, even if you do not at home.',
    'You cannot bring your own oxygen tanks on a plane.',
    'Tell the airline two weeks ahead.',
  ],
  body: `
The air in a plane is thinner than on the ground, so each breath brings in less oxygen. Some people who need no oxygen at home do need it in flight. See your clinician before you book, and ask if that could be you.

## What you can bring

Your own oxygen tanks are not allowed on a flight. That goes for both gas and liquid.

You can bring a portable oxygen concentrator if it meets the rules of the FAA, the US agency in charge of flying. Newer models have a label that says so. Some older ones are approved with no label. Ask your airline and your supplier about yours.

## Before you fly

1. **Call the airline.** Do it two weeks ahead if you can, and no later than 48 hours before. Ask what forms they need.
2. **Get your papers.** Bring your oxygen prescription and a letter from your clinician.
3. **Count your batteries.** Many airlines want enough for one and a half times the flight. For a four-hour flight, that is six hours. Check the rule for yours.
4. **Plan for time on the ground.** Airlines do not supply oxygen in the airport or during a layover.

Ask the airline how to pack spare batteries, and which sizes they allow. You can ask for a wheelchair to the gate, too. It saves your breath for the trip.

## On the day

Get to the airport two hours early, so you do not have to rush. Charge each battery in full before you leave home. Keep your medicines and spare batteries in your carry-on bag. Keep your rescue inhaler at your seat.

Use the oxygen setting your clinician gave you for the flight. Do not change it on your own. **If you feel unwell in the air, tell the crew right away.**
`,
  contactReasons: [
    'You are thinking about a flight.',
    'You were in the hospital not long ago.',
    'Your breathing changes before or after you fly.',
  ],
  relatedToolId: 'appointmentPrep',
  sourceIds: ['ADAM2', 'FAA', 'ALA6', 'POC1', 'POC2'],
  statementsToVerify: [
    'Some people need oxygen only in flight (secondary source)',
    'Personal oxygen tanks are barred, and concentrators that meet FAA criteria are accepted (secondary sources)',
    'Batteries for 150% of the flight time (secondary source)',
    'Medicines and spare batteries go in the carry-on bag (no source)',
    'Cabin air is thinner, wheelchair help is offered, and tell the crew if unwell (general knowledge)',
  ],
  reviewedOn: null,
};
