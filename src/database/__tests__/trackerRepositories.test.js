import {
  createReading,
  createSputumEntry,
  createTrackerServices,
} from '../../../test/factories/trackers';
import { getInstant } from '../../domain/dates';
import {
  getLatestFlow,
  getLatestReading,
  getReadingPage,
  listReadingsByDateRange,
} from '../readingRepository';
import {
  getPrecedingColorRun,
  getSputumPage,
  listSputumEntriesByDateRange,
} from '../sputumRepository';

const RANGE = { startDate: '2027-03-02', endDate: '2027-03-03' };

test('listReadingsByDateRange includes both end dates', async () => {
  const readings = ['01T23:59', '02T00:00', '03T23:59', '04T00:00'].map(
    dayAndTime => createReading(`2027-03-${dayAndTime}`),
  );
  const { database } = await createTrackerServices({ readings });
  expect(await listReadingsByDateRange(database, RANGE)).toEqual(
    readings.slice(1, 3),
  );
});

test('getLatestReading returns the later insert of one minute', async () => {
  const readings = ['first', 'second'].map(id =>
    createReading('2027-03-02T08:00', { id }),
  );
  const { database } = await createTrackerServices({ readings });
  expect(await getLatestReading(database)).toEqual(readings[1]);
});

describe('getPrecedingColorRun', () => {
  /** Stores `colors` at 08:00 on consecutive days from March 1. */
  async function createDatabase(colors) {
    const sputumEntries = colors.map((color, index) =>
      createSputumEntry(`2027-03-0${index + 1}T08:00`, { color }),
    );
    return (await createTrackerServices({ sputumEntries })).database;
  }

  test('returns null before the first entry', async () => {
    const database = await createDatabase(['green']);
    expect(
      await getPrecedingColorRun(database, {
        id: null,
        takenAt: getInstant('2027-03-01'),
      }),
    ).toBeNull();
  });

  test('starts the run after the last entry of another color', async () => {
    const database = await createDatabase(['green', 'white', 'green', 'green']);
    expect(
      await getPrecedingColorRun(database, {
        id: null,
        takenAt: getInstant('2027-03-09'),
      }),
    ).toEqual({ color: 'green', startDate: '2027-03-03' });
  });

  test('ignores entries after a back-dated takenAt', async () => {
    const database = await createDatabase(['white', 'green']);
    expect(
      await getPrecedingColorRun(database, {
        id: null,
        takenAt: getInstant('2027-03-02'),
      }),
    ).toEqual({ color: 'white', startDate: '2027-03-01' });
  });

  test('ignores the stored row of an entry that moves later', async () => {
    const database = await createDatabase(['green', 'white', 'green']);
    expect(
      await getPrecedingColorRun(database, {
        id: '2027-03-02T08:00',
        takenAt: getInstant('2027-03-09'),
      }),
    ).toEqual({ color: 'green', startDate: '2027-03-01' });
  });

  test('orders the entries of one minute by insertion', async () => {
    const sputumEntries = ['white', 'green'].map(color =>
      createSputumEntry('2027-03-02T08:00', { id: color, color }),
    );
    const { database } = await createTrackerServices({ sputumEntries });
    expect(await getPrecedingColorRun(database, sputumEntries[0])).toBeNull();
    expect(
      await getPrecedingColorRun(database, sputumEntries[1]),
    ).toMatchObject({ color: 'white' });
  });
});

test.each([
  ['listReadingsByDateRange', listReadingsByDateRange, RANGE],
  ['listSputumEntriesByDateRange', listSputumEntriesByDateRange, RANGE],
  ['getReadingPage', getReadingPage, { offset: 0, limit: 5 }],
  ['getSputumPage', getSputumPage, { offset: 0, limit: 5 }],
  ['getLatestFlow', getLatestFlow, null],
  [
    'getPrecedingColorRun',
    getPrecedingColorRun,
    { id: null, takenAt: getInstant('2027-03-09') },
  ],
])('%s reads only through indexes', async (_name, runQuery, argument) => {
  const { database, databaseFile } = await createTrackerServices({
    sputumEntries: [createSputumEntry('2027-03-02T08:00')],
  });
  const statements = [];
  databaseFile.setStatementListener((sql, parameters) =>
    statements.push({ sql, parameters }),
  );
  await runQuery(database, argument);
  databaseFile.setStatementListener(null);

  const plans = await Promise.all(
    statements.map(({ sql, parameters }) =>
      database.getAllRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const tableReads = plans
    .flat()
    .map(row => row.detail)
    .filter(detail => /^(SCAN|SEARCH)/.test(detail));
  expect(tableReads).not.toHaveLength(0);
  expect(tableReads.filter(detail => !detail.includes('INDEX'))).toEqual([]);
});
