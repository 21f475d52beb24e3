import { parseInstant } from '../../../test/createTestServices';
import {
  countDoseStatuses,
  createServicesWithMedication,
  createServicesWithRegimen,
  formatFireTime,
  listDosesOn,
  rebuildAndListReminders,
  setClock,
  takeDoses,
} from '../../../test/doseHelpers';
import {
  CONTINUOUS_OXYGEN,
  RESCUE_INHALER,
} from '../../../test/factories/medications';
import { recordDoses } from '../intakes';
import { syncDoseEvents } from '../syncDoseEvents';

describe('dose status', () => {
  test.each([
    ['07:59', 'upcoming'],
    ['08:00', 'due'],
    ['09:59', 'due'],
    ['10:00', 'missed'],
  ])(
    'at %s an unrecorded 08:00 dose is %s',
    async (localTime, expectedStatus) => {
      const { services } = await createServicesWithMedication();
      setClock(services, `2027-03-01T${localTime}`);
      expect(await countDoseStatuses(services, '2027-03-01')).toEqual({
        [expectedStatus]: 1,
      });
    },
  );

  test('counts the doses of the days when the app was closed', async () => {
    const services = await createServicesWithRegimen();
    setClock(services, '2027-03-15T09:00');
    await takeDoses(services, '08:00');
    setClock(services, '2027-03-23T09:00');
    await syncDoseEvents(services);
    expect(
      await countDoseStatuses(services, '2027-03-15', '2027-03-23'),
    ).toEqual({ taken: 7, missed: 97, due: 7, upcoming: 6 });
  });

  test('a repeated request keeps the first record', async () => {
    const { services } = await createServicesWithMedication();
    const doseIds = await takeDoses(services, '08:00');
    setClock(services, '2027-03-01T08:30');
    await recordDoses(services, { doseIds, status: 'skipped' });
    expect(await listDosesOn(services, '2027-03-01')).toMatchObject([
      { status: 'taken', actedAt: parseInstant('2027-03-01T07:00') },
    ]);
  });

  test('lists doses when the disk is full', async () => {
    const { services } = await createServicesWithMedication();
    services.databaseFile.setIsDiskFull(true);
    setClock(services, '2027-03-05T08:00');
    expect(await countDoseStatuses(services, '2027-03-05')).toEqual({ due: 1 });
  });
});

describe('schedule', () => {
  test('a medication added at 14:00 has no dose for the earlier time', async () => {
    const { services } = await createServicesWithMedication(
      { times: ['08:00', '20:00'] },
      '2027-03-01T14:00',
    );
    expect(
      await listDosesOn(services, '2027-02-28', '2027-03-01'),
    ).toMatchObject([{ localTime: '20:00' }]);
  });

  test('a course has doses on its dates only', async () => {
    const { services } = await createServicesWithMedication({
      startDate: '2027-03-10',
      endDate: '2027-03-14',
    });
    setClock(services, '2027-03-20T09:00');
    await syncDoseEvents(services);
    const doses = await listDosesOn(services, '2027-03-01', '2027-03-31');
    expect(doses.map(dose => dose.localDate.slice(-2))).toEqual([
      '10',
      '11',
      '12',
      '13',
      '14',
    ]);
  });

  test('a stepped course gives each day the dose text of its step', async () => {
    const { services } = await createServicesWithMedication({
      startDate: '2027-03-10',
      endDate: '2027-03-12',
      courseSteps: [
        { doseText: '40 mg', dayCount: 2 },
        { doseText: '20 mg', dayCount: 1 },
      ],
    });
    const doses = await listDosesOn(services, '2027-03-01', '2027-03-31');
    expect(doses.map(dose => dose.doseText)).toEqual([
      '40 mg',
      '40 mg',
      '20 mg',
    ]);
  });

  test('day 0 is Sunday', async () => {
    const { services } = await createServicesWithMedication({ days: [0] });
    expect(
      await listDosesOn(services, '2027-03-01', '2027-03-08'),
    ).toMatchObject([{ localDate: '2027-03-07' }]);
  });

  test.each([RESCUE_INHALER, CONTINUOUS_OXYGEN])(
    'scheduleKind $scheduleKind has no doses',
    async fields => {
      const { services } = await createServicesWithMedication(fields);
      expect(await listDosesOn(services, '2027-03-01', '2027-03-31')).toEqual(
        [],
      );
    },
  );
});

describe('daylight saving', () => {
  test.each([
    ['2027-03-13', '08:00', '13:00'],
    ['2027-03-14', '08:00', '12:00'],
    ['2027-03-14', '02:30', '07:30'],
    ['2027-11-07', '01:30', '05:30'],
  ])(
    'on %s the %s dose occurs once, at %s UTC',
    async (localDate, localTime, expectedUtcTime) => {
      const { services } = await createServicesWithMedication({
        times: [localTime],
      });
      expect(await listDosesOn(services, localDate)).toMatchObject([
        { scheduledAt: Date.parse(`${localDate}T${expectedUtcTime}Z`) },
      ]);
    },
  );
});

describe('time zone change', () => {
  async function openInTimeZone(services, timeZone, localDateTime) {
    global.setTimeZone(timeZone);
    setClock(services, localDateTime);
    await syncDoseEvents(services);
    return services;
  }

  async function travelWest() {
    const services = await createServicesWithRegimen();
    setClock(services, '2027-03-02T12:00');
    await takeDoses(services, '08:00');
    await takeDoses(services, '12:00');
    return openInTimeZone(services, 'America/Los_Angeles', '2027-03-02T11:00');
  }

  async function travelEast(arrivalDateTime) {
    global.setTimeZone('America/Los_Angeles');
    const { services } = await createServicesWithMedication({
      times: ['12:00', '16:00'],
    });
    await rebuildAndListReminders(services);
    return openInTimeZone(services, 'America/New_York', arrivalDateTime);
  }

  test('westward travel keeps the doses and records of the day', async () => {
    expect(await countDoseStatuses(await travelWest(), '2027-03-02')).toEqual({
      taken: 8,
      upcoming: 5,
    });
  });

  test('westward travel does not remind of a taken dose again', async () => {
    const [firstReminder] = await rebuildAndListReminders(await travelWest());
    expect(formatFireTime(firstReminder)).toBe('2027-03-02T16:00');
  });

  test.each(['2027-03-01', '2027-03-02'])(
    'eastward travel marks the jumped dose on %s',
    async localDate => {
      const services = await travelEast(`${localDate}T13:00`);
      expect(await listDosesOn(services, localDate)).toMatchObject([
        { isInTimeZoneGap: true },
        { isInTimeZoneGap: false },
      ]);
    },
  );

  test('eastward travel sends no late reminder', async () => {
    const [firstReminder] = await rebuildAndListReminders(
      await travelEast('2027-03-01T13:00'),
    );
    expect(formatFireTime(firstReminder)).toBe('2027-03-01T16:00');
  });
});
