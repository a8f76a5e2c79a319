/** The schema. Append a migration to change it; never edit one that has been released. */
import { UserError } from '@/domain/errors';
import { runTransaction } from './transaction';

// Text lengths are validated in domain/fields.js, because SQLite counts code points.
const CREATE_TABLES = `
  CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    sortOrder INTEGER NOT NULL,
    tone TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE stores (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    nameKey TEXT NOT NULL UNIQUE,
    isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
    hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
    tone TEXT NOT NULL,
    useOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE recipients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    groupId TEXT REFERENCES groups ON DELETE SET NULL,
    budgetCents INTEGER CHECK (budgetCents BETWEEN 0 AND 99999999),
    photoName TEXT,
    contactRef TEXT,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recipientsByGroup ON recipients (groupId);

  CREATE TABLE gifts (
    id TEXT PRIMARY KEY,
    recipientId TEXT NOT NULL REFERENCES recipients ON DELETE CASCADE,
    seasonYear INTEGER NOT NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    status TEXT NOT NULL CHECK (status IN ('todo', 'purchased', 'shipping', 'received', 'wrapped')),
    priceCents INTEGER CHECK (priceCents BETWEEN 0 AND 99999999),
    storeId TEXT REFERENCES stores ON DELETE SET NULL,
    link TEXT,
    notes TEXT NOT NULL,
    photoName TEXT,
    statusChangedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX giftsByRecipient ON gifts (recipientId);
  CREATE INDEX giftsByStore ON gifts (storeId);

  CREATE TABLE pastBudgets (
    id TEXT PRIMARY KEY,
    recipientId TEXT NOT NULL REFERENCES recipients ON DELETE CASCADE,
    seasonYear INTEGER NOT NULL,
    budgetCents INTEGER NOT NULL CHECK (budgetCents BETWEEN 0 AND 99999999),
    UNIQUE (recipientId, seasonYear)
  ) STRICT;

  CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'settings'),
    lockEnabled INTEGER NOT NULL CHECK (lockEnabled IN (0, 1)),
    biometricEnabled INTEGER NOT NULL CHECK (biometricEnabled IN (0, 1)),
    currencySymbol TEXT NOT NULL,
    lastStoreId TEXT REFERENCES stores ON DELETE SET NULL,
    seasonYear INTEGER NOT NULL,
    lastBackupAt TEXT
  ) STRICT;

  CREATE TABLE uiState (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
`;

export const MIGRATIONS = [CREATE_TABLES];

/**
 * Applies the pending `migrations`, each in one transaction with its `user_version`.
 * @throws {UserError} If the database is newer than `migrations`. It is left untouched.
 */
export async function applyMigrations(connection, migrations = MIGRATIONS) {
  const [{ user_version: version }] = await connection.selectAll('PRAGMA user_version');
  if (version > migrations.length) {
    throw new UserError(
      'Your lists were saved by a newer version of Garland. Update the app to open them.',
    );
  }
  for (let index = version; index < migrations.length; index += 1) {
    await runTransaction(connection, () =>
      connection.execute(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
