import { insertExacerbations } from '../../../dev/sampleData/bulkInserts';
import { createTestServices } from '../../../test/createTestServices';
import { buildExacerbation } from '../../../test/factories/checkIns';
import { listExacerbationsByDateRange } from '../exacerbationRepository';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

test.each([
  ['2027-01-20', '2027-01-31', 0],
  ['2027-01-20', '2027-02-01', 1],
  ['2026-06-01', null, 1],
  ['2027-02-28', '2027-03-02', 1],
  ['2027-03-01', null, 0],
])(
  'lists a record from %s to %s in February %i times',
  async (startDate, endDate, expectedCount) => {
    const { database } = await createTestServices();
    await insertExacerbations(database, [
      buildExacerbation({ startDate, endDate }),
    ]);
    expect(await listExacerbationsByDateRange(database, FEBRUARY)).toHaveLength(
      expectedCount,
    );
  },
);
