export const PROFILE_SCHEMA = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    displayName TEXT,
    zip TEXT CHECK (zip GLOB '[0-9][0-9][0-9][0-9][0-9]'),
    useLocation INTEGER NOT NULL CHECK (useLocation IN (0, 1)),
    onboardedAt INTEGER NOT NULL,
    remindersEnabled INTEGER NOT NULL CHECK (remindersEnabled IN (0, 1))
  ) STRICT`,
  // An index on a constant allows one row.
  'CREATE UNIQUE INDEX profileSingleRow ON profile ((1 = 1))',
];
