import { range } from 'd3-array';

import { SqlJsDatabaseFile } from '@/dev/fakes/SqlJsDatabaseFile';
import { addDays } from '@/scoring/calendar';
import { buildReading, summarizeSamples } from '@/test/builders/mornings';
import { buildHourlySamples, buildHrv } from '@/test/builders/samples';
import { TODAY, toMs, YESTERDAY } from '@/test/builders/time';

import { loadMorningAfterRows, saveActivity } from '../ActivityRepository';
import { runInTransaction } from '../Database';
import { migrateDatabase } from '../migrations';
import { loadAllReadings, loadMornings, saveMornings } from '../ReadingRepository';
import { updateSampleCache } from '../SampleCache';

const QUOTED_TEXT = `Sam's "Ring"'); DROP TABLE readings; -- \\ 💤`;

let database;

beforeEach(async () => {
  database = await new SqlJsDatabaseFile().open();
  await migrateDatabase(database);
});

function saveReading(overrides) {
  return saveMornings(database, [{ reading: buildReading(overrides), night: null }]);
}

describe('readings', () => {
  test('a date has one reading', async () => {
    await saveReading({ score: 50 });
    await saveReading({ score: 70 });

    expect(await loadAllReadings(database)).toMatchObject([{ score: 70 }]);
  });

  test('text with quotes is stored as text', async () => {
    const morning = {
      reading: buildReading({ notes: [QUOTED_TEXT] }),
      night: summarizeSamples([buildHrv(toMs('01:00'), 50, { source: QUOTED_TEXT })]),
    };
    await saveMornings(database, [morning]);

    expect(await loadMornings(database, TODAY, TODAY)).toEqual([morning]);
  });
});

describe('sample cache', () => {
  function loadCache() {
    return database.getAllAsync('SELECT id, source FROM samples', []);
  }

  test('text with quotes is stored as text, and can be deleted', async () => {
    const fields = { id: QUOTED_TEXT, source: QUOTED_TEXT };
    await updateSampleCache(database, [buildHrv(toMs('01:00'), 50, fields)]);
    expect(await loadCache()).toEqual([fields]);

    await updateSampleCache(database, []);
    expect(await loadCache()).toEqual([]);
  });

  test('holds no invalid sample and no hourly statistics', async () => {
    const heartRate = buildHourlySamples('heartRate', toMs('01:00'), 1);
    await updateSampleCache(database, [buildHrv(toMs('01:00'), NaN), ...heartRate]);

    expect(await loadCache()).toEqual([]);
  });

  test("takes more samples than SQLite's parameter limit allows in one statement", async () => {
    await updateSampleCache(
      database,
      range(5000).map((start) => buildHrv(start)),
    );

    expect(await loadCache()).toHaveLength(5000);
  });
});

describe('Morning After rows', () => {
  beforeEach(() =>
    saveActivity(database, [
      { date: addDays(TODAY, -3), activeKcal: null, wornHours: 0, blank: true },
      { date: addDays(TODAY, -2), activeKcal: null, wornHours: 6, blank: true },
      { date: YESTERDAY, activeKcal: 480, wornHours: 22, blank: false },
    ]),
  );

  test("pair each day since the first wear with the next morning's score, newest first", async () => {
    await saveReading({ date: TODAY, score: 71 });

    expect(await loadMorningAfterRows(database, 10)).toMatchObject([
      { date: YESTERDAY, activeKcal: 480, blank: false, nextMorningScore: 71 },
      { date: addDays(TODAY, -2), activeKcal: null, blank: true, nextMorningScore: null },
    ]);
  });

  test('are limited to rowCount', async () => {
    expect(await loadMorningAfterRows(database, 1)).toMatchObject([{ date: YESTERDAY }]);
  });
});

describe('runInTransaction', () => {
  async function saveAndFail() {
    await saveReading({ date: YESTERDAY });
    throw new Error('The task failed');
  }

  test('rolls back a failed task', async () => {
    await expect(runInTransaction(database, saveAndFail)).rejects.toThrow('The task failed');
    expect(await loadAllReadings(database)).toEqual([]);
  });

  test('ends a transaction that a failed ROLLBACK left open', async () => {
    await database.execAsync('BEGIN');
    await saveReading({ date: YESTERDAY });
    await expect(runInTransaction(database, () => saveReading())).rejects.toThrow('transaction');
    await runInTransaction(database, () => saveReading());

    expect(await loadAllReadings(database)).toMatchObject([{ date: TODAY }]);
  });
});
