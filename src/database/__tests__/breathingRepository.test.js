import { insertBreathingSessions } from '../../../dev/sampleData/bulkInserts';
import { createTestServices } from '../../../test/createTestServices';
import { buildBreathingSession } from '../../../test/factories/breathingSessions';
import {
  listBreathingSessionsByDateRange,
  listRecentBreathingSessions,
  saveBreathingSession,
} from '../breathingRepository';

const sessions = [
  '2027-03-01T23:59',
  '2027-03-02T08:00',
  '2027-03-02T20:00',
  '2027-03-03T00:00',
].map(localDateTime => buildBreathingSession(localDateTime));
let database;

beforeEach(async () => {
  ({ database } = await createTestServices());
  await insertBreathingSessions(database, [...sessions].reverse());
});

test('listBreathingSessionsByDateRange returns an inclusive range, oldest first', async () => {
  const range = { startDate: '2027-03-02', endDate: '2027-03-02' };
  expect(await listBreathingSessionsByDateRange(database, range)).toEqual([
    sessions[1],
    sessions[2],
  ]);
});

test('listRecentBreathingSessions returns at most limit sessions, newest first', async () => {
  expect(await listRecentBreathingSessions(database, 2)).toEqual([
    sessions[3],
    sessions[2],
  ]);
});

test.each([
  { technique: 'unknown' },
  { cycles: -1 },
  { durationSeconds: -1 },
  { localTime: '8:00' },
])('saveBreathingSession rejects %j', async overrides => {
  await expect(
    saveBreathingSession(database, { ...sessions[0], ...overrides }),
  ).rejects.toThrow('CHECK constraint failed');
});
