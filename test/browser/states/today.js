const { clickButton } = require('../preview');

const TODAY = { screen: 'Today' };
const FULL_REGIMEN = { ...TODAY, scenario: 'one-month' };

function changeTimeZone(page) {
  return page.evaluate(() => {
    const { clock } = window.preview.services;
    clock.getTimeZone = () => 'America/Toronto';
    clock.setNow(clock.getNow());
  });
}

async function openGroupReminder(page) {
  await page.waitForFunction(
    () => window.preview.services.scheduler.getPendingReminders().length > 0,
  );
  await page.evaluate(() => {
    const { clock, scheduler } = window.preview.services;
    const { id, firesAt } = scheduler
      .getPendingReminders()
      .find(({ payload }) => payload.doseIds?.length > 1);
    clock.setNow(firesAt);
    scheduler.fireDueReminders();
    scheduler.pressReminder(id, 'press');
    scheduler.cancelAllReminders();
  });
}

module.exports = [
  { name: 'today-empty', query: { ...TODAY, scenario: 'empty' } },
  { name: 'today-sunrise', query: TODAY },
  { name: 'today-day', query: { ...TODAY, now: '2027-03-30T13:30' } },
  { name: 'today-night', query: { ...TODAY, now: '2027-03-30T21:00' } },
  { name: 'today-regimen', query: FULL_REGIMEN },
  {
    name: 'today-taken',
    query: TODAY,
    prepare: page => clickButton(page, 'All taken, 8:00 AM'),
  },
  {
    name: 'today-skipped',
    query: TODAY,
    prepare: page => clickButton(page, 'Skip, Roflumilast, 12:30 PM'),
  },
  {
    name: 'today-missed',
    query: { ...TODAY, notifications: 'denied' },
    async prepare(page) {
      await page.evaluate(() =>
        window.preview.services.clock.setNow(Date.parse('2027-03-30T15:00')),
      );
      await page.getByRole('button', { name: /2 missed/ }).click();
    },
  },
  {
    name: 'today-time-zone',
    query: { ...TODAY, scenario: 'empty' },
    prepare: changeTimeZone,
  },
  {
    name: 'today-save-failure',
    query: { ...TODAY, storage: 'full' },
    prepare: page => clickButton(page, 'All taken, 8:00 AM'),
  },
  {
    name: 'today-reminder-group',
    query: FULL_REGIMEN,
    prepare: openGroupReminder,
  },
  { name: 'today-reminder-passed', query: { screen: 'DueDoses' } },
];
