import {
  countDoseStatuses,
  createServicesWithMedication,
  formatFireTime,
  rebuildAndListReminders,
  setClock,
} from '../../../../test/doseHelpers';
import { buildSupply } from '../../../../test/factories/medications';
import { getMedication } from '../../../database/medicationRepository';
import { changeMedication } from '../../medications';
import { handleReminderEvent } from '../handleReminderEvent';

async function displayReminder() {
  const { services, medicationId } = await createServicesWithMedication({
    supply: buildSupply(),
  });
  const [{ id: reminderId, payload }] = await rebuildAndListReminders(services);
  setClock(services, '2027-03-01T08:00');
  return {
    services,
    medicationId,
    sendEvent: type =>
      handleReminderEvent(services, { type, reminderId, payload }),
  };
}

test('taken records the dose', async () => {
  const { services, sendEvent } = await displayReminder();
  await sendEvent('taken');
  expect(await countDoseStatuses(services, '2027-03-01')).toEqual({ taken: 1 });
});

test('a repeated taken event lowers the supply once', async () => {
  const { services, medicationId, sendEvent } = await displayReminder();
  await Promise.all([sendEvent('taken'), sendEvent('taken')]);
  expect(
    (await getMedication(services.database, medicationId)).supply.count,
  ).toBe(118);
});

test.each([
  [['snooze'], ['2027-03-01T08:10']],
  [['snooze', 'snooze'], ['2027-03-01T08:10']],
  [['snooze', 'taken'], []],
  [['taken', 'snooze'], []],
])(
  'the events %j leave the reminders %j on that day',
  async (eventTypes, expectedTimes) => {
    const { services, sendEvent } = await displayReminder();
    for (const type of eventTypes) {
      await sendEvent(type);
    }
    const fireTimes = services.scheduler
      .getPendingReminders()
      .map(formatFireTime);
    expect(fireTimes.filter(time => time.startsWith('2027-03-01'))).toEqual(
      expectedTimes,
    );
  },
);

test('delivered tops up the queue', async () => {
  const { services, sendEvent } = await displayReminder();
  await sendEvent('delivered');
  expect(formatFireTime(services.scheduler.getPendingReminders().at(-1))).toBe(
    '2027-03-08T08:00',
  );
});

test('archiving cancels pending, snoozed and displayed reminders', async () => {
  const { services, medicationId, sendEvent } = await displayReminder();
  await sendEvent('snooze');
  await changeMedication(services, medicationId, { archived: true });
  expect([
    ...(await rebuildAndListReminders(services)),
    ...services.scheduler.getDisplayedReminders(),
  ]).toEqual([]);
});
