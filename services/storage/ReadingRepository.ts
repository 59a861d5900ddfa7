import type { IsoDate, Morning, MorningReading } from '@/scoring/types';

import { upsertRows, type Database } from './Database';
import { morningSchema, readingSchema } from './schemas';

interface MorningRow {
  reading_json: string;
  night_json: string | null;
}

/** Both bounds are inclusive. The result is sorted oldest first. */
export async function loadMornings(
  database: Database,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<Morning[]> {
  const rows = await database.getAllAsync<MorningRow>(
    'SELECT reading_json, night_json FROM readings WHERE date BETWEEN ? AND ? ORDER BY date',
    [firstDate, lastDate],
  );
  return rows.map(parseMorningRow);
}

export async function loadLatestMorning(database: Database): Promise<Morning | null> {
  const rows = await database.getAllAsync<MorningRow>(
    'SELECT reading_json, night_json FROM readings ORDER BY date DESC LIMIT 1',
    [],
  );
  return rows.length > 0 ? parseMorningRow(rows[0]) : null;
}

export async function loadAllReadings(database: Database): Promise<MorningReading[]> {
  const rows = await database.getAllAsync<Pick<MorningRow, 'reading_json'>>(
    'SELECT reading_json FROM readings ORDER BY date',
    [],
  );
  return rows.map((row) => readingSchema.parse(JSON.parse(row.reading_json)));
}

/** Returns the number of stored mornings, or 0 if none of them has an input value. */
export async function countExportableMornings(database: Database): Promise<number> {
  const [{ row_count }] = await database.getAllAsync<{ row_count: number }>(
    `SELECT CASE WHEN EXISTS (SELECT 1 FROM readings WHERE has_input)
       THEN (SELECT COUNT(*) FROM readings) ELSE 0 END AS row_count`,
    [],
  );
  return row_count;
}

export function saveMornings(database: Database, mornings: Morning[]): Promise<void> {
  return upsertRows(
    database,
    'readings (date, state, score, has_input, reading_json, night_json)',
    mornings.map(({ reading, night }) => [
      reading.date,
      reading.state,
      reading.score,
      Number(reading.inputs.some(({ value }) => value !== null)),
      JSON.stringify(reading),
      night && JSON.stringify(night),
    ]),
  );
}

export async function deletePendingBefore(database: Database, date: IsoDate): Promise<void> {
  const source = "readings WHERE state = 'pending' AND date < ?";
  const rows = await database.getAllAsync(`SELECT date FROM ${source}`, [date]);
  if (rows.length > 0) await database.runAsync(`DELETE FROM ${source}`, [date]);
}

function parseMorningRow(row: MorningRow): Morning {
  return morningSchema.parse({
    reading: JSON.parse(row.reading_json),
    night: row.night_json === null ? null : JSON.parse(row.night_json),
  });
}
