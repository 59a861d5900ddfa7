import pLimit from 'p-limit';

import type { Database, DatabaseFile } from './Database';
import { migrateDatabase } from './migrations';

/**
 * The open database and the queue for all access to stored data. The queue keeps other queries out
 * of a transaction, and keeps late work from writing after Delete all.
 */
export class Storage {
  private readonly runSerially = pLimit(1);
  private closing: Promise<void> | null = null;

  private constructor(private readonly database: Database) {}

  static async open(databaseFile: DatabaseFile): Promise<Storage> {
    const database = await databaseFile.open();
    try {
      await migrateDatabase(database);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return new Storage(database);
  }

  get isClosed(): boolean {
    return this.closing !== null;
  }

  /** Rejects without calling `task` if `close` is called before its turn. */
  runExclusively<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return this.runSerially(() => {
      if (this.isClosed) throw new Error('Storage is closed, so the task was not run');
      return task(this.database);
    });
  }

  /** Waits for the running task. A later call does nothing, also after a failure. */
  async close(): Promise<void> {
    if (this.closing) return this.closing.catch(() => undefined);
    this.closing = this.runSerially(() => this.database.closeAsync());
    return this.closing;
  }
}
