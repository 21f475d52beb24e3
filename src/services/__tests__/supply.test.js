import {
  createServicesWithMedication,
  formatFireTime,
  rebuildAndListReminders,
  setClock,
  takeDoses,
} from '../../../test/doseHelpers';
import {
  buildMedication,
  buildSupply,
  RESCUE_INHALER,
} from '../../../test/factories/medications';
import { getMedication } from '../../database/medicationRepository';
import { countDaysLeft, isSupplyLow } from '../../domain/supply';
import { logUse, recordDoses, removeUse } from '../intakes';
import { changeMedication } from '../medications';

const TWICE_DAILY = { times: ['08:00', '20:00'] };

async function createSuppliedMedication(supplyOverrides, fields = TWICE_DAILY) {
  const { services, medicationId } = await createServicesWithMedication({
    ...fields,
    supply: buildSupply(supplyOverrides),
  });
  return {
    services,
    medicationId,
    getCount: async () =>
      (await getMedication(services.database, medicationId)).supply.count,
    listReminderTimes: async () =>
      (await rebuildAndListReminders(services))
        .filter(({ payload }) => payload.kind === 'supply')
        .map(formatFireTime),
  };
}

describe('days left', () => {
  test('120 puffs at 2 puffs twice a day last 30 days', () => {
    expect(
      countDaysLeft(buildMedication({ ...TWICE_DAILY, supply: buildSupply() })),
    ).toBe(30);
  });

  test('counts only the weekdays of the schedule', () => {
    expect(
      countDaysLeft(
        buildMedication({
          days: [1, 3, 5],
          supply: buildSupply({ count: 12, unitsPerDose: 1 }),
        }),
      ),
    ).toBe(28);
  });

  test.each([
    [32, false],
    [28, true],
    [-2, true],
  ])('isSupplyLow for a count of %d is %s', (count, expected) => {
    expect(
      isSupplyLow(
        buildMedication({ ...TWICE_DAILY, supply: buildSupply({ count }) }),
        '2027-03-02',
      ),
    ).toBe(expected);
  });

  test('a supply that covers the rest of a course is not low', () => {
    const course = buildMedication({
      startDate: '2027-03-01',
      endDate: '2027-03-05',
      supply: buildSupply({ count: 8 }),
    });
    expect(isSupplyLow(course, '2027-03-02')).toBe(false);
  });
});

describe('count', () => {
  test('a taken dose lowers it by unitsPerDose', async () => {
    const { services, getCount } = await createSuppliedMedication();
    await takeDoses(services, '08:00');
    expect(await getCount()).toBe(118);
  });

  test.each(['due', 'skipped'])(
    'correcting a taken dose to %s restores it',
    async status => {
      const { services, getCount } = await createSuppliedMedication({
        count: 1,
      });
      await recordDoses(services, {
        doseIds: await takeDoses(services, '08:00'),
        status,
        isCorrection: true,
      });
      expect(await getCount()).toBe(1);
    },
  );

  test('undoing a dose from before the last count leaves it unchanged', async () => {
    const { services, medicationId, getCount } =
      await createSuppliedMedication();
    const doseIds = await takeDoses(services, '08:00');
    setClock(services, '2027-03-01T09:00');
    await changeMedication(services, medicationId, {
      supply: buildSupply({ count: 60, countedAt: services.clock.getNow() }),
    });
    await recordDoses(services, { doseIds, status: 'due', isCorrection: true });
    expect(await getCount()).toBe(60);
  });

  test('a use lowers it by unitsPerDose', async () => {
    const { services, medicationId, getCount } = await createSuppliedMedication(
      {},
      RESCUE_INHALER,
    );
    await logUse(services, medicationId);
    expect(await getCount()).toBe(118);
  });

  test('removing a use restores it', async () => {
    const { services, medicationId, getCount } = await createSuppliedMedication(
      {},
      RESCUE_INHALER,
    );
    await removeUse(services, (await logUse(services, medicationId)).id);
    expect(await getCount()).toBe(120);
  });
});

describe('reminder', () => {
  test('is set when 7 days are left', async () => {
    const { services, listReminderTimes } = await createSuppliedMedication({
      count: 32,
    });
    await takeDoses(services, '08:00');
    expect(await listReminderTimes()).toEqual(['2027-03-01T10:00']);
  });

  test('is not repeated while the supply stays low', async () => {
    const { services, listReminderTimes } = await createSuppliedMedication({
      count: 30,
    });
    setClock(services, '2027-03-02T08:00');
    await takeDoses(services, '08:00');
    expect(await listReminderTimes()).toEqual([]);
  });

  test('is cancelled by a refill', async () => {
    const { services, medicationId, listReminderTimes } =
      await createSuppliedMedication({ count: 30 });
    await listReminderTimes();
    await changeMedication(services, medicationId, { supply: buildSupply() });
    expect(await listReminderTimes()).toEqual([]);
  });

  test('is set when an as-needed supply reaches lowCount', async () => {
    const { services, medicationId, listReminderTimes } =
      await createSuppliedMedication(
        { count: 42, lowCount: 40 },
        RESCUE_INHALER,
      );
    await logUse(services, medicationId);
    expect(await listReminderTimes()).toEqual(['2027-03-01T10:00']);
  });

  test('is set 7 days before discardDate', async () => {
    const { listReminderTimes } = await createSuppliedMedication({
      discardDate: '2027-04-08',
    });
    expect(await listReminderTimes()).toEqual(['2027-04-01T10:00']);
  });
});
