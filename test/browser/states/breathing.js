const { clickButton } = require('../preview');

const TECHNIQUE_IDS = [
  'pursedLip',
  'controlled',
  'huffCough',
  'paced',
  'seatedMovement',
];
// The second at which each movement's first motion starts, at the default pace and length.
const MOVEMENT_START_SECONDS = {
  shoulders: 8,
  neck: 37,
  chest: 87,
  trunk: 116,
  knees: 166,
  toes: 216,
};
const COUNT_DURATION_MS = 1000;

/** Moves the clock forward and waits for the player's next count. */
async function advanceSession(page, seconds) {
  await page.evaluate(durationMs => {
    const { clock } = window.preview.services;
    clock.setNow(clock.getNow() + durationMs);
  }, seconds * 1000);
  await page.waitForTimeout(COUNT_DURATION_MS);
}

async function stopSession(page) {
  await advanceSession(page, 44);
  await clickButton(page, 'Stop');
}

function createPlayerState(name, techniqueId, seconds) {
  return {
    name: `breathing-player-${name}`,
    query: { screen: 'BreathingPlayer', params: { techniqueId } },
    prepare: page => advanceSession(page, seconds),
  };
}

module.exports = [
  { name: 'breathing-tab', query: { screen: 'Breathe' } },
  {
    name: 'breathing-tab-empty',
    query: { screen: 'Breathe', scenario: 'empty' },
  },
  {
    name: 'breathing-session-form',
    query: { screen: 'Breathe' },
    prepare: page =>
      page
        .getByRole('button', { name: /breaths in/ })
        .first()
        .click(),
  },
  ...TECHNIQUE_IDS.map(techniqueId => ({
    name: `breathing-intro-${techniqueId}`,
    query: { screen: 'TechniqueIntro', params: { techniqueId } },
  })),
  {
    name: 'breathing-positions',
    query: { screen: 'RecoveryPositions' },
  },
  {
    name: 'breathing-sources',
    query: { screen: 'TechniqueIntro' },
    prepare: page => clickButton(page, 'Show sources'),
  },
  { name: 'breathing-rescue', query: { screen: 'RescueBreathing' } },
  {
    name: 'breathing-rescue-paused',
    query: { screen: 'RescueBreathing' },
    prepare: page => clickButton(page, 'Pause'),
  },
  createPlayerState('pursedLip', 'pursedLip', 21),
  createPlayerState('controlled', 'controlled', 9),
  createPlayerState('huff-rest', 'huffCough', 10),
  createPlayerState('huff', 'huffCough', 60),
  createPlayerState('paced', 'paced', 9),
  ...Object.entries(MOVEMENT_START_SECONDS).map(([name, seconds]) =>
    createPlayerState(`move-${name}`, 'seatedMovement', seconds),
  ),
  {
    name: 'breathing-finish-completed',
    query: { screen: 'BreathingPlayer' },
    prepare: page => advanceSession(page, 120),
  },
  {
    name: 'breathing-finish-stopped',
    query: { screen: 'BreathingPlayer' },
    prepare: stopSession,
  },
  {
    name: 'breathing-finish-rescue',
    query: { screen: 'RescueBreathing' },
    prepare: stopSession,
  },
  {
    name: 'breathing-finish-unsaved',
    query: { screen: 'RescueBreathing', storage: 'full' },
    prepare: stopSession,
  },
];
