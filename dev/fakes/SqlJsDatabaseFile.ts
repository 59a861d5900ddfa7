import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, DatabaseFile, SqlValue } from '@/services/storage/Database';

/** An in-memory SQLite database for Node. Like a file, it keeps committed data after a close. */
export class SqlJsDatabaseFile implements DatabaseFile {
  private database: SqlJsDatabase | null = null;

  /** `initialBytes` is the content of a SQLite file. */
  constructor(private initialBytes?: Uint8Array) {}

  exportBytes(): Uint8Array | undefined {
    return this.database?.export() ?? this.initialBytes;
  }

  async open(): Promise<Database> {
    const { Database } = await initSqlJs();
    this.database ??= new Database(this.initialBytes?.slice());
    return new SqlJsConnection(this.database);
  }

  async delete(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.initialBytes = undefined;
  }
}

class SqlJsConnection implements Database {
  private isClosed = false;

  constructor(private readonly database: SqlJsDatabase) {}

  async execAsync(sql: string): Promise<void> {
    this.getOpenDatabase().exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<void> {
    this.getOpenDatabase().run(sql, parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.getOpenDatabase().prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Closing a connection discards its open transaction, if it has one. */
  async closeAsync(): Promise<void> {
    this.getOpenDatabase().exec('SAVEPOINT closing; ROLLBACK');
    this.isClosed = true;
  }

  private getOpenDatabase(): SqlJsDatabase {
    if (this.isClosed) throw new Error('The database connection is closed');
    return this.database;
  }
}
