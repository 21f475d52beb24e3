const { clickButton } = require('../preview');

const EMPTY = { scenario: 'empty' };
const MILD_ANSWERS = ['3, Moderate', 'No change', 'Good', 'Well'];
const YELLOW_ANSWERS = ['6, Strong', 'Lots of change', 'Low', 'Poorly'];
const RED_ANSWERS = ['8, Very strong', 'Some change', 'Low', 'Poorly'];

function createState(name, screen, query, ...steps) {
  return {
    name: `checkin-${name}`,
    query: { screen, ...query },
    async prepare(page) {
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

const pressButton = name => page => clickButton(page, name);
const pressRadio = name => page =>
  page.getByRole('radio', { name, exact: true }).click();
const enterText = (label, text) => page => page.getByLabel(label).fill(text);
const answerQuestions = answers => async page => {
  for (const name of answers) {
    const option = page.getByRole('radio', { name, exact: true });
    await option.click();
    await option.waitFor({ state: 'detached' });
  }
};
const saveCheckIn = answers => async page => {
  await answerQuestions(answers)(page);
  await clickButton(page, 'Save');
};
const failReads = page =>
  page.evaluate(() =>
    window.preview.services.databaseFile.setStatementListener(() => {
      throw new Error('disk I/O error');
    }),
  );

module.exports = [
  createState('question-1', 'CheckIn', EMPTY),
  createState(
    'question-1-selected',
    'CheckIn',
    EMPTY,
    answerQuestions(MILD_ANSWERS.slice(0, 1)),
    pressButton('Back'),
  ),
  ...[1, 2, 3].map(answerCount =>
    createState(
      `question-${answerCount + 1}`,
      'CheckIn',
      EMPTY,
      answerQuestions(MILD_ANSWERS.slice(0, answerCount)),
    ),
  ),
  createState('review', 'CheckIn', EMPTY, answerQuestions(MILD_ANSWERS)),
  createState(
    'review-second',
    'CheckIn',
    { params: { localDate: '2027-03-07' } },
    answerQuestions(MILD_ANSWERS),
  ),
  createState(
    'review-failed',
    'CheckIn',
    { ...EMPTY, storage: 'full' },
    saveCheckIn(MILD_ANSWERS),
  ),
  createState('result-green', 'CheckInResult'),
  createState('result-yellow', 'CheckIn', {}, saveCheckIn(YELLOW_ANSWERS)),
  createState('result-red', 'CheckIn', {}, saveCheckIn(RED_ANSWERS)),
  createState('result-red-no-plan', 'CheckIn', EMPTY, saveCheckIn(RED_ANSWERS)),
  createState('result-past', 'CheckInResult', {
    params: { localDate: '2027-03-07' },
  }),
  createState('result-missing', 'CheckInResult', EMPTY),
  createState(
    'result-delete',
    'CheckInResult',
    {},
    pressButton('Delete this check-in'),
  ),
  createState(
    'today-reminder',
    'CheckIn',
    {},
    saveCheckIn(YELLOW_ANSWERS),
    pressButton('Back to Today'),
  ),
  createState(
    'today-baseline-reset',
    'Today',
    {},
    pressButton('This is my new usual'),
  ),
  createState('help', 'GetHelp'),
  createState('help-empty', 'GetHelp', EMPTY),
  createState(
    'help-no-database',
    'Today',
    { storage: 'unreadable' },
    pressButton('Get help'),
  ),
  createState('plan', 'ActionPlan'),
  createState('plan-empty', 'ActionPlan', EMPTY),
  createState('plan-form', 'ActionPlanForm'),
  createState(
    'plan-form-invalid',
    'ActionPlanForm',
    { ...EMPTY, params: { section: 'phones' } },
    enterText('Clinician’s phone', 'Dr. Lee'),
  ),
  createState('exacerbations', 'Exacerbations'),
  createState('exacerbations-empty', 'Exacerbations', EMPTY),
  createState(
    'exacerbations-add',
    'ExacerbationForm',
    EMPTY,
    pressRadio('Not yet'),
  ),
  createState(
    'exacerbations-edit',
    'Exacerbations',
    {},
    pressButton(/March 6 to 10/),
  ),
  createState('sheet', 'EmergencySheet'),
  createState('sheet-empty', 'EmergencySheet', EMPTY),
  createState(
    'sheet-error',
    'GetHelp',
    {},
    failReads,
    pressButton('Show my emergency sheet'),
  ),
  createState('sheet-form', 'EmergencyInfoForm'),
];
