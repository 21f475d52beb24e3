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
    clinicianPhone TEXT,
    emergencyNumber TEXT,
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
];
