// Every release must open these files whole. Never regenerate them: add a directory for a new format.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SqlJsDatabaseFile } from '@/dev/fakes/SqlJsDatabaseFile';
import { loadStoredHistory } from '@/dev/replay/replay-scenario';
import { buildDevice, getReading, launchOnDevice } from '@/test/builders/app';
import { dumpTables } from '@/test/builders/storage';
import { toMs } from '@/test/builders/time';
import items from '@/test/fixtures/format-1/key-value-items.json';

const databaseBytes = new Uint8Array(
  readFileSync(join(__dirname, '../fixtures/format-1/dawnline.db')),
);

describe('format 1', () => {
  let app;
  let rows;

  // Health is locked, so everything that the app shows comes from the fixture.
  beforeEach(async () => {
    rows = await dumpTables(new SqlJsDatabaseFile(databaseBytes));
    const device = await buildDevice({
      nowMs: toMs('03:00', '2026-03-11'),
      databaseFile: new SqlJsDatabaseFile(databaseBytes),
      settings: null,
    });
    Object.entries(items).forEach(([key, value]) => device.keyValueStore.items.set(key, value));
    device.healthSource.readBehavior = 'locked';
    app = await launchOnDevice(device);
  });

  test('opens with its settings and its wake model', () => {
    expect(app.controller.store.getState()).toMatchObject({
      phase: 'ready',
      settings: {
        sleepTargetMin: 450,
        notBefore: '06:15',
        baselineResetAt: '2026-03-11',
        baselineResetUndo: { baselineResetAt: null },
        isReminderEnabled: true,
      },
      wakeModel: { recentWakeTimes: Array(14).fill('07:00'), predictedWake: '07:00' },
      missingInputs: [],
    });
  });

  test('keeps every field of every reading', async () => {
    const { readings } = await loadStoredHistory(app.device);

    expect(readings).toHaveLength(91);
    expect(readings).toMatchObject(rows.readings.map((row) => JSON.parse(row.reading_json)));
  });

  test('keeps every field of every night in the refresh range', () => {
    const nights = app.controller.store.getState().mornings.map(({ night }) => night);

    expect(nights).toMatchObject(rows.readings.slice(1).map((row) => JSON.parse(row.night_json)));
  });

  test('keeps the activity', async () => {
    const { activity } = await loadStoredHistory(app.device);

    expect(activity).toHaveLength(91);
    expect(activity).toContainEqual({
      date: '2026-03-09',
      activeKcal: 405,
      wornHours: 24,
      blank: false,
    });
  });

  test('keeps its last score after a read that finds nothing', async () => {
    app.device.healthSource.setSamples([]);
    app.device.healthSource.readBehavior = 'succeed';
    await app.controller.requestRefresh();

    expect(app.controller.store.getState().refreshFailure).toBeNull();
    expect(getReading(app, '2026-03-10')).toMatchObject({ score: 66, isFrozen: true });
  });
});
