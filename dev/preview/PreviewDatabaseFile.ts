import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseFile } from '@/services/storage/Database';

/** An in-memory expo-sqlite database that, like a file, keeps its data until it is deleted. */
export class PreviewDatabaseFile implements DatabaseFile {
  private database: SQLiteDatabase | null = null;

  async open(): Promise<Database> {
    this.database ??= await openDatabaseAsync(':memory:', { useNewConnection: true });
    const { database } = this;
    return {
      execAsync: (sql) => database.execAsync(sql),
      runAsync: (sql, parameters) => database.runAsync(sql, parameters),
      getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
      closeAsync: async () => undefined,
    };
  }

  async delete(): Promise<void> {
    await this.database?.closeAsync();
    this.database = null;
  }
}
