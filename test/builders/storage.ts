import type { FakeDevice } from '@/dev/fakes/fake-device';
import { toCanonicalString } from '@/scoring/canonical-string';
import type { UnhashedMorning } from '@/scoring/types';
import type { DatabaseFile } from '@/services/storage/Database';
import type { OpaqueReading } from '@/services/sync/SyncChannel';

export async function runQuery<Row>(databaseFile: DatabaseFile, sql: string): Promise<Row[]> {
  const database = await databaseFile.open();
  const rows = await database.getAllAsync<Row>(sql, []);
  await database.closeAsync();
  return rows;
}

/** Returns the committed rows of every table, by table name. */
export async function dumpTables(databaseFile: DatabaseFile): Promise<Record<string, unknown[]>> {
  const tables = await runQuery<{ name: string }>(
    databaseFile,
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rowsByTable[name] = await runQuery(databaseFile, `SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}

/** Returns `morning` as the watch sends it. */
export async function buildWatchReading(
  morning: UnhashedMorning,
  { computeSha256 }: FakeDevice,
): Promise<OpaqueReading> {
  const hash = await computeSha256(toCanonicalString(morning));
  const reading = { ...morning.reading, computedOn: 'watch', hash };
  return { date: reading.date, hash, json: JSON.stringify({ ...morning, reading }) };
}
