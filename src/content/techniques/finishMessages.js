/** The finish screen's text. It never judges how the user's breathing is. */
const PRACTICE_ADVICE =
  'Rest a moment before you stand up. Contact your clinician if your breathing has changed.';

export const FINISH_MESSAGES = {
  completed: { pose: 'cheer', heading: 'Well done', advice: PRACTICE_ADVICE },
  stopped: {
    pose: 'wave',
    heading: 'Session stopped',
    advice: PRACTICE_ADVICE,
  },
  rescue: {
    pose: 'idle',
    heading: 'Still short of breath?',
    advice:
      'If so, follow your action plan and get help. Contact your clinician if this is new or happens more often.',
  },
};
