import {
  countDoseStatuses,
  createServicesWithMedication,
  formatFireTime,
  listDosesOn,
  rebuildAndListReminders,
  setClock,
  takeDoses,
} from '../../../test/doseHelpers';
import { expectAtomicOperation } from '../../../test/expectAtomicOperation';
import { deleteMedication } from '../../database/medicationRepository';
import { changeMedication } from '../medications';

/** Returns a daily 08:00 medication whose dose of 03-01 is taken, and a function that changes it. */
async function createTakenMedication() {
  const { services, medicationId } = await createServicesWithMedication();
  setClock(services, '2027-03-01T08:00');
  await takeDoses(services, '08:00');
  function changeAt(localDateTime, changes) {
    setClock(services, localDateTime);
    return changeMedication(services, medicationId, changes);
  }
  return { services, medicationId, changeAt };
}

describe('changing times', () => {
  test('moving a taken dose adds no second dose that day', async () => {
    const { services, changeAt } = await createTakenMedication();
    await changeAt('2027-03-01T09:00', { times: ['10:00'] });
    expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
      taken: 1,
    });
  });

  test("moving a taken dose moves the next day's reminder", async () => {
    const { services, changeAt } = await createTakenMedication();
    await changeAt('2027-03-01T09:00', { times: ['10:00'] });
    const [firstReminder] = await rebuildAndListReminders(services);
    expect(formatFireTime(firstReminder)).toBe('2027-03-02T10:00');
  });

  test.each([
    ['moves a due dose', '09:00', ['10:00'], ['10:00']],
    ['keeps a missed dose in its slot', '11:00', ['12:00'], ['08:00']],
    [
      'adds a dose for a later extra time',
      '09:00',
      ['08:00', '20:00'],
      ['08:00', '20:00'],
    ],
    [
      'adds no dose for an earlier extra time',
      '09:00',
      ['05:00', '08:00'],
      ['08:00'],
    ],
    [
      'creates no missed dose by moving a time into the past',
      '07:00',
      ['04:00'],
      [],
    ],
  ])('%s', async (_, editTime, times, expectedTimes) => {
    const { services, changeAt } = await createTakenMedication();
    await changeAt(`2027-03-02T${editTime}`, { times });
    expect(
      (await listDosesOn(services, '2027-03-02')).map(dose => dose.localTime),
    ).toEqual(expectedTimes);
  });
});

test('a new dose text leaves earlier days unchanged', async () => {
  const { services, changeAt } = await createTakenMedication();
  await changeAt('2027-03-23T07:00', { doseText: '20 mg' });
  expect(await listDosesOn(services, '2027-03-22', '2027-03-23')).toMatchObject(
    [{ doseText: '10 mg' }, { doseText: '20 mg' }],
  );
});

test('a new name leaves earlier days unchanged', async () => {
  const { services, changeAt } = await createTakenMedication();
  await changeAt('2027-03-02T07:00', { name: 'Medrol' });
  expect(await listDosesOn(services, '2027-03-01', '2027-03-02')).toMatchObject(
    [{ medicationName: 'Prednisone' }, { medicationName: 'Medrol' }],
  );
});

describe('pausing', () => {
  test('leaves no doses between the pause and the resume', async () => {
    const { services, changeAt } = await createTakenMedication();
    await changeAt('2027-03-10T07:00', { pausedAt: 1 });
    await changeAt('2027-03-15T07:00', { pausedAt: null });
    expect(
      await listDosesOn(services, '2027-03-10', '2027-03-15'),
    ).toMatchObject([{ localDate: '2027-03-15' }]);
  });

  test('cancels the reminders', async () => {
    const { services, changeAt } = await createTakenMedication();
    await rebuildAndListReminders(services);
    await changeAt('2027-03-02T07:00', { pausedAt: 1 });
    expect(await rebuildAndListReminders(services)).toEqual([]);
  });

  test('keeps a dose that was already due', async () => {
    const { services, changeAt } = await createTakenMedication();
    await changeAt('2027-03-02T08:30', { pausedAt: 1 });
    expect(await countDoseStatuses(services, '2027-03-02')).toEqual({ due: 1 });
  });
});

test('archiving keeps history and removes open doses', async () => {
  const { services, changeAt } = await createTakenMedication();
  await changeAt('2027-03-03T08:30', { archived: true });
  expect(await countDoseStatuses(services, '2027-03-01', '2027-03-31')).toEqual(
    { taken: 1, missed: 1 },
  );
});

test('erasing removes the history', async () => {
  const { services, medicationId } = await createTakenMedication();
  await deleteMedication(services.database, medicationId);
  expect(await listDosesOn(services, '2027-03-01', '2027-03-31')).toEqual([]);
});

test('a failure at any statement of an edit leaves the data unchanged', async () => {
  const { services, changeAt } = await createTakenMedication();
  await expectAtomicOperation(services, () =>
    changeAt('2027-03-05T07:00', { times: ['09:00', '21:00'] }),
  );
});
