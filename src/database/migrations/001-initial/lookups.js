export const LOOKUP_SCHEMA = [
  `CREATE TABLE foodProducts (
    barcode TEXT PRIMARY KEY,
    name TEXT,
    brand TEXT,
    energyKcal100g REAL,
    salt100g REAL,
    satFat100g REAL,
    protein100g REAL,
    fetchedAt INTEGER NOT NULL
  ) STRICT`,
];
