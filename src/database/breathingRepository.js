import { defineSampleTable } from './defineSampleTable';

const sessionTable = defineSampleTable('breathingSessions', {
  booleanColumns: ['completed', 'isRescue'],
});

export function getBreathingSession(database, sessionId) {
  return sessionTable.selectRecord(database, 'WHERE id = ?', [sessionId]);
}

/** Oldest first. */
export function listBreathingSessionsByDateRange(
  database,
  { startDate, endDate },
) {
  return sessionTable.selectRecords(
    database,
    'WHERE localDate BETWEEN ? AND ? ORDER BY localDate, startedAt',
    [startDate, endDate],
  );
}

/** Newest first. */
export function listRecentBreathingSessions(database, limit) {
  return sessionTable.selectRecords(
    database,
    'ORDER BY localDate DESC, startedAt DESC LIMIT ?',
    [limit],
  );
}

export function saveBreathingSession(database, session) {
  return sessionTable.upsertRecord(database, session);
}

export function deleteBreathingSession(database, sessionId) {
  return sessionTable.deleteRecord(database, sessionId);
}
