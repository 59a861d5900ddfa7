import type { DayActivity, IsoDate } from '@/scoring/types';

import { upsertRows, type Database } from './Database';

const ACTIVITY_COLUMNS = 'activity.date, active_kcal AS activeKcal, worn_hours AS wornHours, blank';

type ActivityRow = Omit<DayActivity, 'blank'> & { blank: number };

export interface MorningAfterRow extends DayActivity {
  nextMorningScore: number | null;
}

/** Both bounds are inclusive, and default to the whole history. Sorted oldest first. */
export async function loadActivity(
  database: Database,
  firstDate: IsoDate = '0000-01-01',
  lastDate: IsoDate = '9999-12-31',
): Promise<DayActivity[]> {
  const rows = await database.getAllAsync<ActivityRow>(
    `SELECT ${ACTIVITY_COLUMNS} FROM activity WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map((row) => ({ ...row, blank: row.blank === 1 }));
}

/** Returns the latest `rowCount` days, newest first, but none before the watch was first worn. */
export async function loadMorningAfterRows(
  database: Database,
  rowCount: number,
): Promise<MorningAfterRow[]> {
  const rows = await database.getAllAsync<ActivityRow & { nextMorningScore: number | null }>(
    `SELECT ${ACTIVITY_COLUMNS}, readings.score AS nextMorningScore
     FROM activity LEFT JOIN readings ON readings.date = date(activity.date, '+1 day')
     WHERE activity.date >= (SELECT date FROM activity WHERE worn_hours > 0 ORDER BY date LIMIT 1)
     ORDER BY activity.date DESC LIMIT ?`,
    [rowCount],
  );
  return rows.map((row) => ({ ...row, blank: row.blank === 1 }));
}

export function saveActivity(database: Database, days: DayActivity[]): Promise<void> {
  return upsertRows(
    database,
    'activity (date, active_kcal, worn_hours, blank)',
    days.map((day) => [day.date, day.activeKcal, day.wornHours, Number(day.blank)]),
  );
}
