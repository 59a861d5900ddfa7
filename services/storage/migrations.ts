import { runInTransaction, type Database } from './Database';
import { StorageError } from './StorageFailure';

/** The entry at index n migrates `user_version` n to n + 1. A released entry never changes. */
export const MIGRATIONS = [
  `CREATE TABLE readings (
     date TEXT PRIMARY KEY NOT NULL,
     state TEXT NOT NULL,
     score INTEGER,
     has_input INTEGER NOT NULL,
     reading_json TEXT NOT NULL,
     night_json TEXT
   );
   CREATE INDEX pending_readings ON readings (date) WHERE state = 'pending';
   CREATE TABLE activity (
     date TEXT PRIMARY KEY NOT NULL,
     active_kcal REAL,
     worn_hours INTEGER NOT NULL,
     blank INTEGER NOT NULL
   );
   CREATE TABLE samples (
     id TEXT PRIMARY KEY NOT NULL,
     type TEXT NOT NULL,
     start_ms INTEGER NOT NULL,
     end_ms INTEGER NOT NULL,
     value REAL NOT NULL,
     source TEXT NOT NULL,
     stage TEXT
   );
   CREATE INDEX samples_by_type ON samples (type);`,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new StorageError(
      'newerVersion',
      `user_version is ${version}, but this release supports at most ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runInTransaction(database, async () => {
      await database.execAsync(MIGRATIONS[index]);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
