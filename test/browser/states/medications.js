const { clickButton, pickValue } = require('../preview');

const LIST = { screen: 'Medications' };
const FORM = { screen: 'MedicationForm', scenario: 'empty' };

/** Returns a `prepare` function that opens a medication and then presses each button. */
function openMedication(name, ...buttonNames) {
  return async page => {
    await clickButton(page, 'Show past medications');
    for (const buttonName of [new RegExp(`^${name}`), ...buttonNames]) {
      await clickButton(page, buttonName);
    }
  };
}

async function enterDuplicateTimes(page) {
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await pickValue(page, 'Time 1', '08:00');
  await clickButton(page, 'Add another time');
  await pickValue(page, 'Time 2', '08:00');
  await page.getByRole('switch', { name: 'Every day' }).click();
}

module.exports = [
  { name: 'medications-empty', query: { ...LIST, scenario: 'empty' } },
  {
    name: 'medications-long-name',
    query: { ...LIST, scenario: 'one-month' },
    prepare: page => clickButton(page, /^Methylprednisolone/),
  },
  { name: 'medications-list', query: LIST },
  ...['undetermined', 'denied', 'channelBlocked', 'exactAlarmsDenied'].map(
    notifications => ({
      name: `medications-permission-${notifications}`,
      query: { ...LIST, notifications },
    }),
  ),
  {
    name: 'medications-detail',
    query: LIST,
    prepare: openMedication('Symbicort'),
  },
  {
    name: 'medications-detail-rescue',
    query: LIST,
    prepare: openMedication('Albuterol'),
  },
  {
    name: 'medications-detail-course',
    query: LIST,
    prepare: openMedication('Prednisone'),
  },
  {
    name: 'medications-detail-paused',
    query: LIST,
    prepare: openMedication('Home oxygen', 'Pause'),
  },
  { name: 'medications-detail-missing', query: { screen: 'MedicationDetail' } },
  {
    name: 'medications-delete',
    query: LIST,
    prepare: openMedication('Spiriva', 'Delete'),
  },
  {
    name: 'medications-supply',
    query: LIST,
    prepare: openMedication('Albuterol', 'Correct count'),
  },
  {
    name: 'medications-supply-refill',
    query: LIST,
    prepare: openMedication('Symbicort', 'I refilled it'),
  },
  {
    name: 'medications-correct-dose',
    query: LIST,
    prepare: openMedication('Spiriva', /^Yesterday/),
  },
  {
    name: 'medications-correct-use',
    query: LIST,
    prepare: openMedication('Albuterol', /^Today/),
  },
  { name: 'medications-form-blank', query: FORM },
  {
    name: 'medications-form-errors',
    query: FORM,
    prepare: enterDuplicateTimes,
  },
  {
    name: 'medications-form-picker',
    query: FORM,
    prepare: page => clickButton(page, /^Time 1/),
  },
  {
    name: 'medications-form-edit',
    query: LIST,
    prepare: openMedication('Symbicort', 'Edit'),
  },
  {
    name: 'medications-form-steps',
    query: LIST,
    prepare: openMedication('Prednisone', 'Edit'),
  },
  {
    name: 'medications-form-failure',
    query: { ...LIST, storage: 'full' },
    prepare: openMedication('Albuterol', 'Edit', 'Save'),
  },
];
