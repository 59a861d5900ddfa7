import { isValidSample } from '@/scoring/sample-index';
import { INPUT_NAMES, type InputName, type Sample, type SampleType } from '@/scoring/types';

import { upsertRows, type Database } from './Database';

const CACHED_TYPES: readonly SampleType[] = INPUT_NAMES;

/**
 * Makes the cache equal to the valid HRV, resting HR and sleep samples among `samples`. HealthKit
 * samples are immutable, so comparing identifiers finds every difference.
 */
export async function updateSampleCache(database: Database, samples: Sample[]): Promise<void> {
  const [{ ids }] = await database.getAllAsync<{ ids: string }>(
    'SELECT json_group_array(id) AS ids FROM samples',
    [],
  );
  const cachedIds = new Set<string>(JSON.parse(ids));
  const current = samples.filter(
    (sample) => CACHED_TYPES.includes(sample.type) && isValidSample(sample),
  );
  const currentIds = new Set(current.map(({ id }) => id));

  const removedIds = [...cachedIds].filter((id) => !currentIds.has(id));
  if (removedIds.length > 0) {
    await database.runAsync('DELETE FROM samples WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(removedIds),
    ]);
  }
  await upsertRows(
    database,
    'samples (id, type, start_ms, end_ms, value, source, stage)',
    current
      .filter(({ id }) => !cachedIds.has(id))
      .map(({ id, type, start, end, value, source, stage }) => [
        id,
        type,
        start,
        end,
        value,
        source,
        stage ?? null,
      ]),
  );
}

/**
 * Returns the inputs without a cached sample. Before the first successful read, which is the first
 * to store activity, it returns none.
 */
export async function findMissingInputs(database: Database): Promise<InputName[]> {
  const rows = await database.getAllAsync<{ input: InputName }>(
    `SELECT inputs.value AS input FROM json_each(?) AS inputs
     WHERE EXISTS (SELECT 1 FROM activity)
       AND NOT EXISTS (SELECT 1 FROM samples WHERE samples.type = inputs.value)`,
    [JSON.stringify(INPUT_NAMES)],
  );
  return rows.map(({ input }) => input);
}
