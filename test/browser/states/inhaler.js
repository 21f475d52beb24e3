const { clickButton } = require('../preview');

// Longer than the step player's repeat-tap window.
const TAP_INTERVAL_MS = 550;

function createQuery(screen, deviceId, topicId) {
  return { scenario: 'empty', screen, params: { deviceId, topicId } };
}

/** A step of `deviceId`, with its timer at `elapsedSeconds` when that is given. */
function createStepState(name, deviceId, stepIndex, elapsedSeconds) {
  return {
    name,
    query: createQuery('InhalerSteps', deviceId),
    async prepare(page) {
      for (let index = 0; index < stepIndex; index += 1) {
        await clickButton(page, 'Next');
        await page.waitForTimeout(TAP_INTERVAL_MS);
      }
      if (elapsedSeconds) {
        await clickButton(page, 'Start timer');
        await page.evaluate(seconds => {
          const { clock } = window.preview.services;
          return clock.setNow(clock.getNow() + seconds * 1000);
        }, elapsedSeconds);
      }
    },
  };
}

module.exports = [
  {
    name: 'inhaler-device-field',
    query: createQuery('MedicationForm'),
    async prepare(page) {
      for (const name of ['Inhaler', 'Dry-powder multi-dose', 'Ellipta']) {
        await page.getByRole('radio', { name, exact: true }).click();
      }
    },
  },
  { name: 'inhaler-chooser', query: { screen: 'InhalerCoach' } },
  { name: 'inhaler-chooser-empty', query: createQuery('InhalerCoach') },
  {
    name: 'inhaler-chooser-powder',
    query: createQuery('InhalerCoach', 'multiDose'),
  },
  {
    name: 'inhaler-overview',
    query: createQuery('InhalerCoach', 'meteredDoseSpacer'),
  },
  createStepState('inhaler-step', 'meteredDoseSpacer', 2),
  createStepState('inhaler-step-hold', 'diskus', 4),
  createStepState('inhaler-step-hold-finished', 'ellipta', 4, 4),
  createStepState('inhaler-step-wait-running', 'meteredDose', 6, 20),
  {
    name: 'inhaler-step-narrated',
    query: createQuery('InhalerCoach', 'capsule'),
    prepare: page => clickButton(page, 'With voice'),
  },
  createStepState('inhaler-ending', 'ellipta', 7),
  {
    name: 'inhaler-topic-priming',
    query: createQuery('InhalerTopic', 'softMist', 'priming'),
  },
  {
    name: 'inhaler-topic-mistakes',
    query: createQuery('InhalerTopic', 'pressair', 'mistakes'),
  },
  {
    name: 'inhaler-topic-cleaning',
    query: createQuery('InhalerTopic', 'meteredDose', 'cleaning'),
  },
  {
    name: 'inhaler-topic-safety',
    query: createQuery('InhalerTopic', 'flexhaler', 'safety'),
  },
  { name: 'inhaler-sources', query: createQuery('InhalerSources', 'ellipta') },
];
