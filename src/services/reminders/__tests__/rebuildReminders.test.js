import { createTestServices } from '../../../../test/createTestServices';
import {
  createServicesWithMedication,
  createServicesWithRegimen,
  formatFireTime,
  rebuildAndListReminders,
  setClock,
  takeDoses,
} from '../../../../test/doseHelpers';
import { addTestMedication } from '../../../../test/factories/medications';
import { updateProfile } from '../../../database/profileRepository';
import { REOPEN_SENTENCE } from '../../../domain/reminders/planReminders';
import { savePreferences } from '../../preferences';
import { rebuildReminders } from '../rebuildReminders';
import { sendTestReminder } from '../sendTestReminder';

describe('plan', () => {
  test('the full regimen has one reminder for each distinct time of 7 days', async () => {
    expect(
      await rebuildAndListReminders(await createServicesWithRegimen()),
    ).toHaveLength(42);
  });

  test('the reminders of the full regimen cover all 91 doses', async () => {
    const reminders = await rebuildAndListReminders(
      await createServicesWithRegimen(),
    );
    expect(
      new Set(reminders.flatMap(({ payload }) => payload.doseIds)).size,
    ).toBe(91);
  });

  test('keeps the soonest reminders of all kinds within the limit', async () => {
    const services = await createServicesWithRegimen();
    await addTestMedication(services, { times: ['09:00', '13:00', '21:00'] });
    await savePreferences(services, { checkInReminderTime: '10:00' });
    await sendTestReminder(services);
    const fireTimes = (await rebuildAndListReminders(services)).map(
      formatFireTime,
    );
    expect([fireTimes.length, fireTimes.at(-1)]).toEqual([
      50,
      '2027-03-05T21:00',
    ]);
  });

  test('only the last reminder asks the user to open the app', async () => {
    const reminders = await rebuildAndListReminders(
      await createServicesWithRegimen(),
    );
    expect(
      reminders.filter(({ body }) => body.includes(REOPEN_SENTENCE)),
    ).toEqual([reminders.at(-1)]);
  });

  test('schedules nothing without records', async () => {
    expect(await rebuildAndListReminders(await createTestServices())).toEqual(
      [],
    );
  });

  test('schedules nothing when reminderOn is false', async () => {
    const { services } = await createServicesWithMedication({
      reminderOn: false,
    });
    expect(await rebuildAndListReminders(services)).toEqual([]);
  });

  test('cancels everything when remindersEnabled becomes false', async () => {
    const services = await createServicesWithRegimen();
    await rebuildReminders(services);
    await updateProfile(services.database, { remindersEnabled: false });
    expect(await rebuildAndListReminders(services)).toEqual([]);
  });

  test('schedules the first dose of a course that starts after the window', async () => {
    const { services } = await createServicesWithMedication({
      startDate: '2027-03-20',
      endDate: '2027-03-24',
    });
    expect(
      (await rebuildAndListReminders(services)).map(formatFireTime),
    ).toEqual(['2027-03-20T08:00']);
  });

  test('schedules the next weekly dose after one is taken early', async () => {
    const { services } = await createServicesWithMedication({ days: [1] });
    await takeDoses(services, '08:00');
    expect(
      (await rebuildAndListReminders(services)).map(formatFireTime),
    ).toEqual(['2027-03-08T08:00']);
  });

  test('a dose taken early has no reminder', async () => {
    const services = await createServicesWithRegimen();
    await rebuildReminders(services);
    setClock(services, '2027-03-01T11:50');
    await takeDoses(services, '12:00');
    expect(formatFireTime((await rebuildAndListReminders(services))[0])).toBe(
      '2027-03-01T16:00',
    );
  });

  test('a reminder counts only the unrecorded doses of its time', async () => {
    const services = await createServicesWithRegimen();
    await rebuildReminders(services);
    await takeDoses(services, '08:00', 3);
    expect((await rebuildAndListReminders(services))[0].body).toBe(
      '4 doses are due.',
    );
  });

  test('the default text has no name, dose or note', async () => {
    const { services } = await createServicesWithMedication({
      notes: 'with food',
    });
    expect(JSON.stringify(await rebuildAndListReminders(services))).not.toMatch(
      /Prednisone|10 mg|with food/,
    );
  });

  test('showMedicationNames puts the name and dose in the text', async () => {
    const { services } = await createServicesWithMedication();
    await savePreferences(services, { showMedicationNames: true });
    expect((await rebuildAndListReminders(services))[0].body).toBe(
      'Prednisone (10 mg).',
    );
  });

  test('only a reminder for one dose has buttons', async () => {
    const reminders = await rebuildAndListReminders(
      await createServicesWithRegimen(),
    );
    expect(reminders.slice(0, 2)).toMatchObject([
      { hasDoseActions: false },
      { hasDoseActions: true },
    ]);
  });

  test('a day with a check-in has no check-in reminder', async () => {
    const services = await createTestServices({ scenario: 'typical' });
    await savePreferences(services, { checkInReminderTime: '10:00' });
    const reminders = await rebuildAndListReminders(services);
    expect(
      formatFireTime(
        reminders.find(({ payload }) => payload.kind === 'checkIn'),
      ),
    ).toBe('2027-03-03T10:00');
  });

  test('an appointment has its reminder at 18:00 on the day before', async () => {
    const services = await createTestServices();
    await services.database.runStatement(
      "INSERT INTO appointments (id, startsAt, clinicianName, reminderOn) VALUES ('a', '2027-04-15T10:00', 'Dr. Lee', 1)",
    );
    expect(
      (await rebuildAndListReminders(services)).map(formatFireTime),
    ).toEqual(['2027-04-14T18:00']);
  });
});

describe('scheduler calls', () => {
  async function createScheduledRegimen(options) {
    const services = await createServicesWithRegimen(options);
    await rebuildReminders(services);
    return {
      services,
      scheduleSpy: jest.spyOn(services.scheduler, 'scheduleReminder'),
    };
  }

  test('at 08:00:01 the first pending reminder is at 12:00', async () => {
    const { services } = await createScheduledRegimen();
    setClock(services, '2027-03-01T08:00:01');
    expect(formatFireTime((await rebuildAndListReminders(services))[0])).toBe(
      '2027-03-01T12:00',
    );
  });

  test('keeps the displayed reminder of due doses', async () => {
    const { services } = await createScheduledRegimen();
    setClock(services, '2027-03-01T08:00:01');
    await rebuildReminders(services);
    expect(
      services.scheduler.getDisplayedReminders().map(formatFireTime),
    ).toEqual(['2027-03-01T08:00']);
  });

  test('keeps a reminder that the system has not delivered yet', async () => {
    const { services } = await createScheduledRegimen();
    services.clock.setNow(Date.parse('2027-03-01T08:05'));
    expect(formatFireTime((await rebuildAndListReminders(services))[0])).toBe(
      '2027-03-01T08:00',
    );
  });

  test('removes a displayed reminder once its doses are recorded', async () => {
    const { services } = await createScheduledRegimen();
    setClock(services, '2027-03-01T08:05');
    await takeDoses(services, '08:00');
    await rebuildReminders(services);
    expect(services.scheduler.getDisplayedReminders()).toEqual([]);
  });

  test('concurrent rebuilds schedule a changed reminder once', async () => {
    const { services, scheduleSpy } = await createScheduledRegimen();
    await takeDoses(services, '08:00', 1);
    await Promise.all([rebuildReminders(services), rebuildReminders(services)]);
    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  test('a cold start schedules every reminder again', async () => {
    const { services, scheduleSpy } = await createScheduledRegimen();
    await rebuildReminders({
      ...services,
      scheduler: { ...services.scheduler },
    });
    expect(scheduleSpy).toHaveBeenCalledTimes(42);
  });

  test('granting exact alarms schedules every reminder again', async () => {
    const { services, scheduleSpy } = await createScheduledRegimen({
      notificationStatus: 'exactAlarmsDenied',
    });
    services.scheduler.setPermissionStatus('granted');
    await rebuildReminders(services);
    expect(scheduleSpy).toHaveBeenCalledTimes(42);
  });

  test('queues reminders without the exact alarm permission', async () => {
    const { services } = await createScheduledRegimen({
      notificationStatus: 'exactAlarmsDenied',
    });
    expect(services.scheduler.getPendingReminders()).toHaveLength(42);
  });
});
