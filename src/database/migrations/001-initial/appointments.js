export const APPOINTMENT_SCHEMA = [
  // startsAt is a wall-clock time, so a time zone change never moves an appointment.
  `CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    startsAt TEXT NOT NULL CHECK (startsAt IS strftime('%Y-%m-%dT%H:%M', startsAt)),
    clinicianName TEXT NOT NULL CHECK (clinicianName <> ''),
    location TEXT,
    questions TEXT NOT NULL DEFAULT '[]' CHECK (json_type(questions) = 'array'),
    notes TEXT,
    reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1))
  ) STRICT`,
  'CREATE INDEX appointmentsByStart ON appointments (startsAt)',
  // Questions and notes that are written while no appointment is upcoming.
  `CREATE TABLE unscheduledPrep (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    questions TEXT NOT NULL DEFAULT '[]' CHECK (json_type(questions) = 'array'),
    notes TEXT
  ) STRICT`,
];
