import { SqlJsDatabaseFile } from '@/dev/fakes/SqlJsDatabaseFile';
import { addDays } from '@/scoring/calendar';
import { DEFAULT_SETTINGS } from '@/services/storage/settings';
import { SETTINGS_KEY, WAKE_MODEL_KEY } from '@/services/storage/SettingsStore';
import { getReading, launchApp, refreshAt, relaunchApp } from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';
import { dumpTables, runQuery } from '@/test/builders/storage';
import { TODAY, toMs } from '@/test/builders/time';

const OUT_OF_SPACE_ERROR = new Error(
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640',
);

async function dumpDevice({ databaseFile, keyValueStore }) {
  return { tables: await dumpTables(databaseFile), items: new Map(keyValueStore.items) };
}

/** Stores a history, applies `damageDevice`, and launches a day later. */
async function launchAfterDamage(damageDevice, options = {}) {
  const app = await launchApp(options);
  await damageDevice(app.device);
  const damagedData = await dumpDevice(app.device);
  app.device.clock.nowMs = toMs('08:00', addDays(TODAY, 1));
  return { ...(await relaunchApp(app)), damagedData };
}

function storeSettings(json) {
  return ({ keyValueStore }) => keyValueStore.setItem(SETTINGS_KEY, json);
}

function runStatement(sql) {
  return ({ databaseFile }) => runQuery(databaseFile, sql);
}

describe('a failed launch', () => {
  const invalidSettings = JSON.stringify({ version: 1, ...DEFAULT_SETTINGS, sleepTargetMin: 5 });

  test.each([
    ['truncated settings', 'damagedSettings', storeSettings('{"version":1,"sleepTar')],
    ['a setting out of range', 'damagedSettings', storeSettings(invalidSettings)],
    ['lost settings', 'damagedSettings', ({ keyValueStore }) => keyValueStore.items.clear()],
    ['newer settings', 'newerVersion', storeSettings('{"version":99}')],
    ['a newer database', 'newerVersion', runStatement('PRAGMA user_version = 99')],
    ['a damaged row', 'storageError', runStatement("UPDATE readings SET night_json = '{'")],
  ])('with %s reports "%s" and changes nothing', async (_, launchFailure, damageDevice) => {
    const { device, controller, damagedData } = await launchAfterDamage(damageDevice);
    await controller.requestRefresh();

    expect(controller.store.getState()).toMatchObject({ phase: 'failed', launchFailure });
    expect(await dumpDevice(device)).toEqual(damagedData);
  });

  test('with a file that is no database reports "storageError"', async () => {
    const databaseFile = new SqlJsDatabaseFile(new Uint8Array(4096).fill(7));
    const { controller } = await launchApp({ databaseFile });

    expect(controller.store.getState().launchFailure).toBe('storageError');
  });

  test('still allows Delete all', async () => {
    const { controller } = await launchAfterDamage(runStatement('PRAGMA user_version = 99'));
    await controller.deleteAllData();

    expect(controller.store.getState()).toMatchObject({ phase: 'onboarding', launchFailure: null });
  });
});

describe('replacing damaged settings', () => {
  test('returns to onboarding and keeps the history', async () => {
    const { device, controller, damagedData } = await launchAfterDamage(storeSettings('{'));
    await controller.replaceDamagedSettings();

    expect(controller.store.getState().phase).toBe('onboarding');
    expect(await dumpTables(device.databaseFile)).toEqual(damagedData.tables);
  });

  test('keeps the baseline reset', async () => {
    const settings = { baselineResetAt: addDays(TODAY, -3) };
    const { controller } = await launchAfterDamage(storeSettings('{'), { settings });
    await controller.replaceDamagedSettings();

    expect(controller.store.getState().settings).toMatchObject(settings);
  });
});

test('a damaged wake model is derived again', async () => {
  const { device } = await launchAfterDamage(({ keyValueStore }) =>
    keyValueStore.setItem(WAKE_MODEL_KEY, '{"predictedWake":"25:00"}'),
  );
  expect(JSON.parse(device.keyValueStore.items.get(WAKE_MODEL_KEY)).predictedWake).toBe('07:00');
});

describe('a full disk', () => {
  const laterDate = addDays(TODAY, 20);

  /** SQLite raises a limit that is too low to the current page count, so the file cannot grow. */
  async function refreshWithFullDisk() {
    const app = await launchApp({ samples: buildBaselineSamples(40, { date: laterDate }) });
    const tables = await dumpTables(app.device.databaseFile);
    await runQuery(app.device.databaseFile, 'PRAGMA max_page_count = 1');
    await refreshAt(app, toMs('08:00', laterDate));
    return { ...app, tables };
  }

  test('is reported by a refresh, which changes no row', async () => {
    const { device, controller, tables } = await refreshWithFullDisk();

    expect(controller.store.getState()).toMatchObject({
      refreshFailure: 'diskFull',
      isRefreshing: false,
    });
    expect(await dumpTables(device.databaseFile)).toEqual(tables);
  });

  test('does not affect a refresh after space is freed', async () => {
    const app = await refreshWithFullDisk();
    await runQuery(app.device.databaseFile, 'PRAGMA max_page_count = 100000');
    await app.controller.requestRefresh();

    expect(getReading(app, laterDate).score).toBe(62);
  });

  test('is reported by the first launch', async () => {
    const databaseFile = new SqlJsDatabaseFile();
    await runQuery(databaseFile, 'PRAGMA max_page_count = 1');
    const { controller } = await launchApp({ databaseFile });

    expect(controller.store.getState().launchFailure).toBe('diskFull');
  });

  test('rejects a change of settings, and keeps the old value', async () => {
    const { device, controller } = await launchApp();
    jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(OUT_OF_SPACE_ERROR);

    await expect(controller.updateSettings({ sleepTargetMin: 420 })).rejects.toThrow('Code=640');
    expect(controller.store.getState().settings.sleepTargetMin).toBe(480);
  });

  test('that rejects Delete all does not make a later launch delete the data', async () => {
    const app = await launchApp();
    const { keyValueStore } = app.device;
    // AsyncStorage keeps the value in memory when it cannot write its file.
    jest.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
      keyValueStore.items.set(key, value);
      throw OUT_OF_SPACE_ERROR;
    });

    await expect(app.controller.deleteAllData()).rejects.toThrow('Code=640');
    expect((await relaunchApp(app)).controller.store.getState().phase).toBe('ready');
  });
});
