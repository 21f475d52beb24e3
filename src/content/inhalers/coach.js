/** The coach's text that is the same for every device. */

export const COACH_TITLE = 'Inhaler & Spacer Coach';

export const COACH_ENDING = {
  title: 'Check with your clinician or pharmacist.',
  text: 'Those are all the steps. Bring your inhaler to your next visit and ask them to watch you use it.',
};

export const LEAFLET_NOTE =
  'Your leaflet and your care team come first. Take only the dose you were prescribed.';

/** By the `kind` of a step's timer. */
export const TIMER_FINISH_MESSAGES = {
  shake: 'Stop shaking.',
  hold: 'Now breathe out.',
  wait: 'The wait is over.',
};
