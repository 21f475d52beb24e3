export const CHECK_IN_SCHEMA = [
  `CREATE TABLE checkIns (
    id TEXT PRIMARY KEY,
    localDate TEXT NOT NULL UNIQUE CHECK (localDate IS date(localDate)),
    breathlessness INTEGER NOT NULL CHECK (breathlessness BETWEEN 0 AND 10),
    sputumChange TEXT NOT NULL CHECK (sputumChange IN ('none', 'some', 'lots')),
    energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
    sleep INTEGER NOT NULL CHECK (sleep BETWEEN 1 AND 5),
    note TEXT,
    zone TEXT NOT NULL CHECK (zone IN ('green', 'yellow', 'red')),
    peakZone TEXT NOT NULL CHECK (peakZone IN ('green', 'yellow', 'red'))
  ) STRICT`,
  `CREATE TABLE actionPlan (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    zones TEXT NOT NULL CHECK (json_type(zones) = 'object'),
    clinicianPhone TEXT CHECK (clinicianPhone GLOB '*[0-9]*[0-9]*'),
    emergencyNumber TEXT CHECK (emergencyNumber GLOB '*[0-9]*[0-9]*'),
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE emergencyInfo (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fullName TEXT,
    allergies TEXT,
    oxygenPrescription TEXT,
    contacts TEXT NOT NULL CHECK (json_type(contacts) = 'array'),
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE exacerbations (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    tookSteroids INTEGER NOT NULL CHECK (tookSteroids IN (0, 1)),
    tookAntibiotics INTEGER NOT NULL CHECK (tookAntibiotics IN (0, 1)),
    hadEmergencyVisit INTEGER NOT NULL CHECK (hadEmergencyVisit IN (0, 1)),
    hadHospitalStay INTEGER NOT NULL CHECK (hadHospitalStay IN (0, 1)),
    note TEXT
  ) STRICT`,
  'CREATE INDEX exacerbationsByDate ON exacerbations (startDate)',
  `CREATE INDEX exacerbationsByEndDate ON exacerbations (ifnull(endDate, '9999-12-31'))`,
  `CREATE TABLE baselineResets (
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    metric TEXT NOT NULL CHECK (metric IN ('breathlessness', 'rescueUses', 'spo2RoomAir', 'spo2OnOxygen')),
    value INTEGER NOT NULL CHECK (value >= 0),
    PRIMARY KEY (localDate, metric)
  ) STRICT`,
  // Each metric's column holds its frozen baseline at the start of localDate, or NULL.
  `CREATE TABLE baselineCheckpoints (
    localDate TEXT PRIMARY KEY CHECK (localDate IS date(localDate)),
    breathlessness REAL CHECK (breathlessness BETWEEN 0 AND 10),
    rescueUses REAL CHECK (rescueUses >= 0),
    spo2RoomAir REAL CHECK (spo2RoomAir BETWEEN 50 AND 100),
    spo2OnOxygen REAL CHECK (spo2OnOxygen BETWEEN 50 AND 100)
  ) STRICT`,
];
