export const TRIP_PLANNING = {
  id: 'trip-planning',
  topicId: 'travel',
  title: 'Planning and packing for travel',
  summary: 'What to ask, what to book and what to bring.',
  keyPoints: [
    'Talk with your clinician before you book.',
    'Keep your medicines and your plan with you.',
    'Leave room in each day to rest.',
  ],
  body: `
A wedding, a new grandchild, a week by the sea. There are many good reasons to go. Travel with COPD takes more planning, so start early and take it one step at a time.

## See your clinician first

A visit before you go matters most if any of these is true.

- You use oxygen, even just part of the time.
- You were in the hospital not long ago.
- You get short of breath when you walk 150 feet or less.
- You are going somewhere high up, like the mountains.

Say where you are going and how you will get there. Ask what to do if you feel worse while you are away.

## Call ahead

Ask for a smoke-free room on the ground floor or near an elevator. Find out where the nearest hospital and drugstore are. Check what your health plan covers away from home. If you are going abroad, look up the emergency number there.

If you use oxygen, call your supplier as soon as you have dates. You will need oxygen on the way and once you arrive.

## Pack a bag that stays with you

- Bring all your medicines, with extra in case of delays.
- Keep your rescue inhaler where you can reach it.
- Pack your medicine list and your action plan.
- Add phone numbers for your care team.
- If you use oxygen, bring the prescription and a letter from your clinician.

Use a bag with wheels, and let others do the lifting.

## While you are there

Plan one main thing a day, and rest before you get tired. Check the weather and the air quality each morning. Wash your hands often. Show the people with you where you keep your plan.

If you will cross time zones, ask your pharmacist how to time your medicines. The reminders in this app follow the clock on your phone.
`,
  contactReasons: [
    'You plan to fly or go somewhere high up.',
    'Your breathing is not your usual before you leave.',
    'You feel worse while you are away. Do not wait until you get home.',
  ],
  relatedToolId: 'emergencySheet',
  sourceIds: ['ADAM2', 'ALA7', 'HLBC', 'NJH2'],
  statementsToVerify: [
    'Keep medicines in the bag that stays with you (no source)',
    'The booking and packing tips, and asking a pharmacist about time zones (general knowledge)',
  ],
  reviewedOn: null,
};
