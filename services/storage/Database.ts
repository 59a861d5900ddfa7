export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open(): Promise<Database>;
  /** Deletes the file and its sidecar files, if they exist. The database must be closed. */
  delete(): Promise<void>;
}

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/**
 * Used in place of `withTransactionAsync`, which hides "database or disk is full" behind the error
 * of its own ROLLBACK, because SQLite has already rolled back.
 */
export async function runInTransaction(
  database: Database,
  task: () => Promise<void>,
): Promise<void> {
  try {
    // BEGIN fails if an earlier ROLLBACK did, and the ROLLBACK below then ends that transaction.
    await database.execAsync('BEGIN');
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** `target` is a table name and its column list. Values are always bound, never interpolated. */
export async function upsertRows(
  database: Database,
  target: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    const placeholders = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await database.runAsync(
      `INSERT OR REPLACE INTO ${target} VALUES ${placeholders}`,
      batch.flat(),
    );
  }
}
