export const BREATHING_SCHEMA = [
  `CREATE TABLE breathingSessions (
    id TEXT PRIMARY KEY,
    technique TEXT NOT NULL
      CHECK (technique IN ('pursedLip', 'controlled', 'huffCough', 'paced', 'seatedMovement')),
    startedAt INTEGER NOT NULL,
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    localTime TEXT NOT NULL CHECK (localTime IS strftime('%H:%M', localTime)),
    durationSeconds INTEGER NOT NULL CHECK (durationSeconds >= 0),
    cycles INTEGER NOT NULL CHECK (cycles >= 0),
    completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
    isRescue INTEGER NOT NULL DEFAULT 0 CHECK (isRescue IN (0, 1))
  ) STRICT`,
  'CREATE INDEX breathingSessionsByDate ON breathingSessions (localDate, startedAt)',
];
