const { clickButton } = require('../preview');

const PREP = { screen: 'AppointmentPrep' };
const CALENDAR = { screen: 'HealthCalendar' };
const PREVIEW = { screen: 'SummaryPreview' };

function clickRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

function failReads(page) {
  return page.evaluate(() =>
    window.preview.services.databaseFile.setStatementListener(() => {
      throw new Error('disk I/O error');
    }),
  );
}

async function openMonthList(page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await clickRadio(page, 'Month');
}

function waitForDetails(page) {
  return page.getByRole('heading', { name: 'Day by day' }).waitFor();
}

module.exports = [
  { name: 'summary-prep', query: PREP },
  { name: 'summary-prep-empty', query: { ...PREP, scenario: 'empty' } },
  {
    name: 'summary-prep-past',
    query: CALENDAR,
    async prepare(page) {
      await clickRadio(page, /March 17/);
      await page.getByRole('button', { name: /Lindqvist/ }).click();
    },
  },
  {
    name: 'summary-prep-deleted',
    query: { ...PREP, params: { appointmentId: 'deleted' } },
  },
  { name: 'summary-form-appointment', query: { screen: 'AppointmentForm' } },
  {
    name: 'summary-form-appointment-past',
    query: { screen: 'AppointmentForm', params: { localDate: '2027-03-22' } },
  },
  {
    name: 'summary-form-appointment-delete',
    query: PREP,
    async prepare(page) {
      await clickButton(page, 'Edit appointment');
      await clickButton(page, 'Delete this appointment');
    },
  },
  {
    name: 'summary-form-question',
    query: { screen: 'QuestionForm' },
    prepare: page => clickRadio(page, 'Can we go over my action plan?'),
  },
  {
    name: 'summary-form-question-edit',
    query: PREP,
    prepare: page => clickButton(page, /^Edit question: Why/),
  },
  { name: 'summary-form-notes', query: { screen: 'PrepNotesForm' } },
  { name: 'summary-calendar', query: CALENDAR },
  { name: 'summary-calendar-empty', query: { ...CALENDAR, scenario: 'empty' } },
  {
    name: 'summary-calendar-exacerbation',
    query: CALENDAR,
    prepare: page => clickRadio(page, /March 8/),
  },
  {
    name: 'summary-calendar-future',
    query: CALENDAR,
    async prepare(page) {
      await clickButton(page, 'Next month');
      await clickRadio(page, 'Friday, April 2. Appointment');
    },
  },
  { name: 'summary-calendar-list', query: CALENDAR, prepare: openMonthList },
  {
    name: 'summary-calendar-error',
    query: CALENDAR,
    async prepare(page) {
      await failReads(page);
      await clickButton(page, 'Previous month');
    },
  },
  { name: 'summary-preview', query: PREVIEW, prepare: waitForDetails },
  {
    name: 'summary-preview-empty',
    query: { ...PREVIEW, scenario: 'empty' },
    prepare: waitForDetails,
  },
  {
    name: 'summary-preview-busy',
    query: PREVIEW,
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.services.printer.createPdf = () => new Promise(() => {});
      });
      await clickButton(page, 'Share PDF');
    },
  },
  {
    name: 'summary-preview-share-failed',
    query: PREVIEW,
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.services.printer.createPdf = () =>
          Promise.reject(new Error('disk is full'));
      });
      await clickButton(page, 'Share PDF');
    },
  },
];
