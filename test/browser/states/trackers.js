const { clickButton, pickValue } = require('../preview');

const SPO2_LABEL = 'Oxygen level (SpO₂)';

function chooseOption(page, name, role = 'radio') {
  return page.getByRole(role, { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function clickFirst(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function saveQuitDate(page, localDate) {
  await clickFirst(page, /Change details/);
  await pickValue(page, 'Quit date', localDate);
  await clickButton(page, 'Save');
}

async function chooseBloodEntry(page) {
  for (const name of ['Green', 'Medium', 'Thick', 'Yes']) {
    await chooseOption(page, name);
  }
}

async function openWithReadFailure(page, tileName) {
  await page.evaluate(() =>
    window.preview.services.databaseFile.setStatementListener(() => {
      throw new Error('disk I/O error');
    }),
  );
  await clickFirst(page, tileName);
}

function createState(name, screen, { prepare, ...query } = {}) {
  return { name: `trackers-${name}`, query: { screen, ...query }, prepare };
}

module.exports = [
  createState('hub', 'MyCopd', { now: '2027-03-30T14:30' }),
  createState('hub-empty', 'MyCopd', { scenario: 'empty' }),

  createState('readings', 'Readings'),
  createState('readings-30-days', 'Readings', {
    prepare: page => chooseOption(page, '30 days'),
  }),
  createState('readings-list', 'Readings', {
    prepare: page => clickButton(page, 'Show as a list: Oxygen level'),
  }),
  createState('readings-empty', 'Readings', { scenario: 'empty' }),
  createState('readings-error', 'MyCopd', {
    prepare: page => openWithReadFailure(page, /Oxygen & Symptoms/),
  }),
  createState('oximeter-guide', 'OximeterGuide'),

  createState('reading-form', 'ReadingForm'),
  createState('reading-form-range', 'ReadingForm', {
    async prepare(page) {
      await fillField(page, SPO2_LABEL, '101');
      await fillField(page, 'Pulse', '230');
      await chooseOption(page, 'Yes');
      await fillField(page, 'Oxygen flow', '2.3');
    },
  }),
  createState('reading-form-emergency', 'ReadingForm', {
    async prepare(page) {
      await fillField(page, SPO2_LABEL, '85');
      await chooseOption(page, 'No');
      await chooseOption(page, 'Chest pain', 'checkbox');
    },
  }),
  createState('reading-form-edit', 'Readings', {
    prepare: page => clickFirst(page, /pulse \d+/),
  }),

  createState('sputum', 'SputumLog'),
  createState('sputum-list', 'SputumLog', {
    prepare: page => clickButton(page, 'Show as a list: Mucus color'),
  }),
  createState('sputum-empty', 'SputumLog', { scenario: 'empty' }),
  createState('sputum-reminders', 'SputumLog', {
    async prepare(page) {
      await clickButton(page, 'Log mucus');
      await chooseBloodEntry(page);
      await clickButton(page, 'Save');
    },
  }),
  createState('sputum-form', 'SputumForm'),
  createState('sputum-form-blood', 'SputumForm', { prepare: chooseBloodEntry }),

  createState('quit', 'QuitSmoking'),
  createState('quit-empty', 'QuitSmoking', {
    scenario: 'empty',
    now: '2027-03-30T14:30',
  }),
  createState('quit-future', 'QuitSmoking', {
    prepare: page => saveQuitDate(page, '2027-04-05'),
  }),
  createState('quit-finished', 'QuitSmoking', {
    now: '2027-03-30T21:00',
    prepare: page => saveQuitDate(page, '2005-06-01'),
  }),
  createState('quit-clear', 'QuitSmoking', {
    prepare: page => clickFirst(page, /Clear quit date/),
  }),
  createState('quit-form', 'QuitForm', { scenario: 'empty' }),
  createState('quit-form-restart', 'QuitForm', { params: { isRestart: true } }),
];
