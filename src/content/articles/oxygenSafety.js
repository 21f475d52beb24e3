export const OXYGEN_SAFETY = {
  id: 'oxygen-safety',
  topicId: 'oxygen',
  title: 'Oxygen safety at home',
  summary: 'Simple rules that help prevent fires and falls.',
  keyPoints: [
    'No one may smoke or vape near oxygen.',
    'Stay 10 feet from flames and heat.',
    'Keep oil and grease off your skin and your gear.',
  ],
  body: `
Oxygen feeds fire. Near it, a small spark can turn into a big flame very fast. A few firm house rules protect you and the people you live with. Go over them as a family.

## No smoking, ever

**Never smoke or vape while you use oxygen.** Do not let anyone else do so in the room. Put up a sign at your door, so guests know before they come in.

If you still smoke, be open with your care team. They need to know, and they can help you quit.

## Stay away from flames and heat

- Keep 10 feet from candles, fireplaces, grills and heaters.
- Do not cook with gas while you wear oxygen.
- Keep oxygen away from hair dryers, electric razors and electric blankets.
- Do not use aerosol cans near it, such as hair spray.

## Skip oily products

Oil and grease burn easily. Do not use petroleum jelly or oily lotions. If your nose or lips are dry, choose a product that is water-based. Your pharmacist can help you find one.

## Store it well

- Keep tanks upright and secured, so they cannot tip.
- Never store them in a closet or a car trunk.
- Put a concentrator out in the open, with its vents clear.
- Plug it right into the wall. Do not use an extension cord.
- Turn the oxygen off when it is not in use.

Long tubing is easy to trip on. Look to see where it lies before you stand up, and remind your guests too.

## Be ready for a fire

Check that your smoke alarms work. Keep a fire extinguisher where you can reach it. Tell your fire department that there is oxygen in your home.

If a fire starts, get out first. Then **call your local emergency number.** In the US, that is 911.
`,
  contactReasons: [
    'You or someone at home needs help to stop smoking.',
    'You have tripped on your tubing.',
    'You cannot use your oxygen as prescribed.',
  ],
  relatedToolId: 'emergencySheet',
  sourceIds: ['STL', 'ADAM1', 'FDA3'],
  statementsToVerify: [
    'No smoking, signs, alarms, an extinguisher, appliances to avoid, and no storage in closets or trunks (secondary source)',
    '10 feet from both flames and heat (sources give 5, 6 and 10 feet)',
    'A concentrator stands in the open with clear vents (secondary source)',
    'No vaping, no extension cord, and telling the fire department (no source)',
    'In a fire, get out and then call (general knowledge)',
  ],
  reviewedOn: null,
};
