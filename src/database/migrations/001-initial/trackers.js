export const TRACKER_SCHEMA = [
  `CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    takenAt INTEGER NOT NULL,
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    localTime TEXT NOT NULL CHECK (localTime IS strftime('%H:%M', localTime)),
    spo2 INTEGER CHECK (spo2 BETWEEN 50 AND 100),
    pulse INTEGER CHECK (pulse BETWEEN 30 AND 220),
    o2Flow REAL CHECK (o2Flow BETWEEN 0 AND 15 AND o2Flow * 2 = round(o2Flow * 2)),
    onOxygen INTEGER NOT NULL CHECK (onOxygen IN (0, 1)),
    symptoms TEXT NOT NULL CHECK (json_type(symptoms) = 'array')
  ) STRICT`,
  'CREATE INDEX readingsByDate ON readings (localDate)',
  'CREATE INDEX readingsByInstant ON readings (takenAt)',
  'CREATE INDEX readingsWithFlow ON readings (takenAt) WHERE o2Flow IS NOT NULL',
  `CREATE TABLE sputumEntries (
    id TEXT PRIMARY KEY,
    takenAt INTEGER NOT NULL,
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    localTime TEXT NOT NULL CHECK (localTime IS strftime('%H:%M', localTime)),
    color TEXT NOT NULL CHECK (color IN ('clear', 'white', 'yellow', 'green', 'brown')),
    amount TEXT NOT NULL CHECK (amount IN ('small', 'medium', 'large')),
    thickness TEXT NOT NULL CHECK (thickness IN ('thin', 'thick')),
    blood INTEGER NOT NULL CHECK (blood IN (0, 1))
  ) STRICT`,
  'CREATE INDEX sputumEntriesByDate ON sputumEntries (localDate)',
  'CREATE INDEX sputumEntriesByInstant ON sputumEntries (takenAt)',
  'CREATE INDEX sputumEntriesByColor ON sputumEntries (color, takenAt)',
  `CREATE TABLE quitState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    quitAt INTEGER NOT NULL,
    timeKnown INTEGER NOT NULL CHECK (timeKnown = (localTime IS NOT NULL)),
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    localTime TEXT CHECK (localTime IS strftime('%H:%M', localTime)),
    cigarettesPerDay INTEGER CHECK (cigarettesPerDay BETWEEN 1 AND 200),
    packPrice REAL CHECK (packPrice BETWEEN 1 AND 100)
  ) STRICT`,
];
