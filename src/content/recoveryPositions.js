/** Body positions for a spell of breathlessness. */
export const RECOVERY_GUIDANCE =
  'Pick the position that is easiest for you. Let your neck and shoulders go loose. Breathe out slowly through pursed lips.';

/** The positions share one source, and are reviewed together. */
export const RECOVERY_REFERENCES = {
  reviewedOn: null,
  sourceIds: ['CC3'],
  statementsToVerify: [],
};

export const RECOVERY_POSITIONS = [
  {
    id: 'seatedForward',
    title: 'Sit and lean forward',
    steps: [
      'Put your feet flat on the floor.',
      'Lean forward and rest your elbows on your knees.',
    ],
  },
  {
    id: 'seatedAtTable',
    title: 'Sit at a table',
    steps: [
      'Lay your arms on the table.',
      'Rest your head on your arms or on a pillow.',
    ],
  },
  {
    id: 'standingAtWall',
    title: 'Stand against a wall',
    steps: [
      'Lean your hips on the wall, with your feet apart.',
      'Rest your hands on your thighs.',
    ],
  },
  {
    id: 'standingWithSupport',
    title: 'Stand and lean on something',
    steps: [
      'Find steady furniture a bit lower than your shoulders.',
      'Rest your forearms on top of it.',
    ],
  },
  {
    id: 'lyingOnSide',
    title: 'Lie on your side',
    steps: ['Raise your head on pillows.', 'Put a pillow between your legs.'],
  },
  {
    id: 'lyingOnBack',
    title: 'Lie on your back',
    steps: ['Raise your head on pillows.', 'Put a pillow under your knees.'],
  },
].map(position => ({ ...position, ...RECOVERY_REFERENCES }));
