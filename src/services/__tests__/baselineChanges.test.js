import {
  insertUses,
  insertReadings,
} from '../../../dev/sampleData/bulkInserts';
import { createTestServices } from '../../../test/createTestServices';
import { takeDoses } from '../../../test/doseHelpers';
import { buildBreathingSession } from '../../../test/factories/breathingSessions';
import { addDailyCheckIns } from '../../../test/factories/checkIns';
import {
  addTestMedication,
  RESCUE_INHALER,
} from '../../../test/factories/medications';
import { createReading } from '../../../test/factories/trackers';
import { getBaselineCheckpoint } from '../../database/baselineRepository';
import {
  deleteBreathingSession,
  saveBreathingSession,
} from '../../database/breathingRepository';
import { replaceCheckIns } from '../../database/checkInRepository';
import { deleteMedication } from '../../database/medicationRepository';
import { deleteUse, getUse } from '../../database/medicationUseRepository';
import { deleteReading, saveReading } from '../../database/readingRepository';
import { getInstant, getTrailingRange, listDates } from '../../domain/dates';
import { listBaselineChanges, syncBaselineChanges } from '../baselineChanges';
import { recordDoses } from '../intakes';

const TODAY = '2027-03-02';
const LASTING_CHANGE = [...Array(14).fill(3), ...Array(200).fill(6)];
const EXPECTED_CHANGE = {
  metric: 'breathlessness',
  localDate: TODAY,
  value: 6,
  baseline: 3,
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function addTwoUsesToday({ isRescue }) {
  const medicationId = await addTestMedication(services, {
    ...RESCUE_INHALER,
    isRescue,
  });
  await insertUses(
    services.database,
    ['07:00', '08:00'].map(localTime => ({
      id: localTime,
      medicationId,
      takenAt: getInstant(TODAY, localTime),
      localDate: TODAY,
      localTime,
      medicationName: RESCUE_INHALER.name,
      doseText: RESCUE_INHALER.doseText,
      isRescue,
      supplyUnits: 0,
    })),
  );
}

describe('samples', () => {
  test('counts a day with another kind of entry as 0 rescue uses', async () => {
    await addDailyCheckIns(services, Array(9).fill(3), TODAY);
    await addTwoUsesToday({ isRescue: true });
    expect(await syncBaselineChanges(services, TODAY)).toEqual([
      { metric: 'rescueUses', localDate: TODAY, value: 2, baseline: 0 },
    ]);
  });

  test('treats days without entries as unknown', async () => {
    await addTwoUsesToday({ isRescue: true });
    expect(await syncBaselineChanges(services, TODAY)).toEqual([]);
  });

  test('ignores uses of a medication that is not a rescue medication', async () => {
    await addDailyCheckIns(services, Array(9).fill(3), TODAY);
    await addTwoUsesToday({ isRescue: false });
    expect(await syncBaselineChanges(services, TODAY)).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'compares SpO2 with onOxygen=%s only with the same oxygen use',
    async (onOxygen, expectedCount) => {
      const earlierReadings = listDates(getTrailingRange('2027-03-01', 14)).map(
        localDate =>
          createReading(`${localDate}T08:00`, { spo2: 95, onOxygen: true }),
      );
      await insertReadings(services.database, [
        ...earlierReadings,
        createReading(`${TODAY}T08:00`, { spo2: 90, onOxygen }),
      ]);
      expect(await syncBaselineChanges(services, TODAY)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('checkpoint', () => {
  test('keeps a 200-day change without records older than 30 days', async () => {
    await addDailyCheckIns(services, LASTING_CHANGE, TODAY);
    await syncBaselineChanges(services, TODAY);
    await services.database.runStatement(
      'DELETE FROM checkIns WHERE localDate < ?',
      [getTrailingRange(TODAY, 30).startDate],
    );
    expect(await syncBaselineChanges(services, TODAY)).toEqual([
      EXPECTED_CHANGE,
    ]);
  });

  test('limits the next read to 30 days', async () => {
    await addDailyCheckIns(services, LASTING_CHANGE, TODAY);
    await syncBaselineChanges(services, TODAY);
    const boundDates = [];
    services.databaseFile.setStatementListener((_sql, parameters) =>
      boundDates.push(...parameters),
    );
    await syncBaselineChanges(services, TODAY);
    expect(boundDates.sort()[0]).toBe('2027-02-01');
  });

  test('reports the change when the checkpoint cannot be written', async () => {
    await addDailyCheckIns(services, LASTING_CHANGE, TODAY);
    services.databaseFile.setIsDiskFull(true);
    expect(await syncBaselineChanges(services, TODAY)).toEqual([
      EXPECTED_CHANGE,
    ]);
  });

  test('discards a checkpoint that was written while the clock was ahead', async () => {
    await addDailyCheckIns(services, Array(20).fill(3), '2027-01-01');
    await syncBaselineChanges(services, TODAY);
    await syncBaselineChanges(services, '2027-01-01');
    await addDailyCheckIns(services, Array(60).fill(6), TODAY);
    expect(await syncBaselineChanges(services, TODAY)).toEqual([
      EXPECTED_CHANGE,
    ]);
  });
});

test('listBaselineChanges lists each day of a change inside the range', async () => {
  await addDailyCheckIns(
    services,
    [...Array(14).fill(3), 6, 6, 6, 6, 3],
    TODAY,
  );
  const changes = await listBaselineChanges(
    services,
    getTrailingRange(TODAY, 3),
  );
  expect(changes.map(change => change.localDate)).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
});

describe('an edit before the checkpoint', () => {
  const dates = listDates(getTrailingRange(TODAY, 60));
  const createReadings = (localDates, spo2) =>
    localDates.map(localDate => createReading(`${localDate}T08:00`, { spo2 }));
  // The change starts on the 16th day, and needs all 7 readings of that day's window.
  const readings = [
    ...createReadings(dates.slice(0, 7), 95),
    ...createReadings(dates.slice(15), 90),
  ];

  test('ends a change when a reading is deleted', async () => {
    await insertReadings(services.database, readings);
    expect(await syncBaselineChanges(services, TODAY)).toHaveLength(1);
    await deleteReading(services.database, readings[0].id);
    expect(await syncBaselineChanges(services, TODAY)).toEqual([]);
  });

  test('starts a change when a reading is back-dated', async () => {
    await insertReadings(services.database, readings.slice(1));
    expect(await syncBaselineChanges(services, TODAY)).toEqual([]);
    await saveReading(services.database, readings[0]);
    expect(await syncBaselineChanges(services, TODAY)).toHaveLength(1);
  });

  test('ends a change when check-ins are deleted', async () => {
    await addDailyCheckIns(services, LASTING_CHANGE.slice(0, 60), TODAY);
    expect(await syncBaselineChanges(services, TODAY)).toHaveLength(1);
    await replaceCheckIns(services.database, {
      localDates: dates.slice(0, 14),
      checkIns: [],
    });
    expect(await syncBaselineChanges(services, TODAY)).toEqual([]);
  });
});

describe('checkpoint invalidation', () => {
  const laterDate = '2027-04-01';

  async function expectCheckpointDeletedBy(changeRecords) {
    await syncBaselineChanges(services, laterDate);
    expect(
      await getBaselineCheckpoint(services.database, laterDate),
    ).not.toBeNull();
    await changeRecords();
    expect(
      await getBaselineCheckpoint(services.database, laterDate),
    ).toBeNull();
  }

  test.each([
    ['by itself', use => deleteUse(services.database, use.id)],
    [
      'with its medication',
      use => deleteMedication(services.database, use.medicationId),
    ],
  ])('follows deleting an earlier use %s', async (_, deleteRecord) => {
    await addTwoUsesToday({ isRescue: true });
    const use = await getUse(services.database, '07:00');
    await expectCheckpointDeletedBy(() => deleteRecord(use));
  });

  test('follows clearing the record of an earlier dose', async () => {
    await addTestMedication(services, { times: ['10:00'] });
    const doseIds = await takeDoses(services, '10:00');
    await expectCheckpointDeletedBy(() =>
      recordDoses(services, { doseIds, status: 'due', isCorrection: true }),
    );
  });

  test('follows deleting an earlier dose with its medication', async () => {
    const medicationId = await addTestMedication(services, {
      times: ['10:00'],
    });
    await takeDoses(services, '10:00');
    await expectCheckpointDeletedBy(() =>
      deleteMedication(services.database, medicationId),
    );
  });

  test('follows deleting an earlier breathing session', async () => {
    const session = buildBreathingSession(`${TODAY}T08:00`);
    await saveBreathingSession(services.database, session);
    await expectCheckpointDeletedBy(() =>
      deleteBreathingSession(services.database, session.id),
    );
  });
});
