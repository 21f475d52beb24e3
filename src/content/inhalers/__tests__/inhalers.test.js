import { findInhalerDevice, INHALER_DEVICES } from '..';
import { getSource } from '../../sources';
import { TIMER_FINISH_MESSAGES } from '../coach';

const DOSE_PATTERN =
  /\b(\d+|two|three|four) (puffs?|inhalations?|doses?|capsules?|mg|mcg)\b|\b(a|per) day\b/i;

function listStepIds(deviceId) {
  return findInhalerDevice(deviceId).steps.map(step => step.id);
}

function findStep(deviceId, stepId) {
  return findInhalerDevice(deviceId).steps.find(step => step.id === stepId);
}

describe.each(INHALER_DEVICES)('$id', device => {
  const { steps } = device;
  const topics = Object.values(device.topics);

  it('has unique step ids', () => {
    expect(new Set(listStepIds(device.id)).size).toBe(steps.length);
  });

  it('cites a source in every step and topic', () => {
    expect(
      [...steps, ...topics].filter(item => !item.sourceIds?.length),
    ).toEqual([]);
  });

  it('resolves every source id', () => {
    expect(() => device.sourceIds.map(getSource)).not.toThrow();
  });

  it('has at most two sentences in a step', () => {
    expect(steps.filter(step => step.text.match(/[.?]/g).length > 2)).toEqual(
      [],
    );
  });

  it('states no dose', () => {
    expect(JSON.stringify([steps, topics])).not.toMatch(DOSE_PATTERN);
  });

  it('covers priming, mistakes, cleaning and safety', () => {
    expect(Object.keys(device.topics)).toEqual([
      'priming',
      'mistakes',
      'cleaning',
      'safety',
    ]);
  });

  it('orders the breath as exhale, inhale, hold', () => {
    expect(listStepIds(device.id).join()).toMatch(/exhale,(seal,)?inhale,hold/);
  });

  it('allows a hold shorter than its timer', () => {
    expect(findStep(device.id, 'hold').text).toContain(
      'as long as is comfortable',
    );
  });

  it('has a finish message for every timer', () => {
    const timerKinds = steps.flatMap(step => step.timer?.kind ?? []);
    expect(Object.keys(TIMER_FINISH_MESSAGES)).toEqual(
      expect.arrayContaining(timerKinds),
    );
  });
});

it.each([
  ['meteredDose', /slow/],
  ['meteredDoseSpacer', /slow/],
  ['softMist', /slow/],
  ['capsule', /rattle/],
  ['diskus', /quick, deep/],
  ['ellipta', /long, steady, deep/],
  ['flexhaler', /strong/],
  ['pressair', /strong/],
  ['otherMultiDose', /strong/],
])('describes the inhalation of %s as %s', (deviceId, expectedPattern) => {
  expect(findStep(deviceId, 'inhale').text).toMatch(expectedPattern);
});

it('has a shake step only for the metered-dose devices', () => {
  const devices = INHALER_DEVICES.filter(({ id }) => findStep(id, 'shake'));
  expect(devices.map(({ id }) => id)).toEqual([
    'meteredDose',
    'meteredDoseSpacer',
  ]);
});

it('omits the rinse step only for devices without a steroid product', () => {
  const devices = INHALER_DEVICES.filter(({ id }) => !findStep(id, 'rinse'));
  expect(devices.map(({ id }) => id)).toEqual([
    'softMist',
    'capsule',
    'pressair',
  ]);
});

it('inhales twice from a capsule after one piercing', () => {
  expect(listStepIds('capsule').join()).toContain(
    'pierce,exhale,inhale,hold,exhaleAgain,inhaleAgain,holdAgain,discard',
  );
});
