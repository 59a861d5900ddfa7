import { SqlJsDatabaseFile } from '@/dev/fakes/SqlJsDatabaseFile';
import { MIGRATIONS } from '@/services/storage/migrations';
import { Storage } from '@/services/storage/Storage';
import { buildDevice, launchApp, launchOnDevice } from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';
import { dumpTables, runQuery } from '@/test/builders/storage';
import { TOMORROW, toMs } from '@/test/builders/time';

import { FaultInjector, injectAtEveryOperation } from './FaultInjector';

let storedBytes;
let oldTables;

beforeAll(async () => {
  const { device, controller } = await launchApp();
  await controller.stop();
  storedBytes = device.databaseFile.exportBytes();
  oldTables = await dumpTables(device.databaseFile);
});

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

/** Launches on a copy of the stored history. Health is locked, so the launch changes no row. */
async function launchWithInjector() {
  const device = await buildDevice({ databaseFile: new SqlJsDatabaseFile(storedBytes) });
  device.notifier.permission = 'granted';
  device.healthSource.readBehavior = 'locked';
  const injector = new FaultInjector(device);
  const { controller } = await launchOnDevice(injector.device);
  return { device, controller, injector };
}

/** A day later, with one night added and one deleted, so that the refresh writes to every table. */
async function refreshTomorrow({ device, controller }) {
  device.clock.nowMs = toMs('08:00', TOMORROW);
  device.healthSource.readBehavior = 'succeed';
  device.healthSource.setSamples(buildBaselineSamples(21, { date: TOMORROW }));
  await controller.requestRefresh();
}

describe('a refresh', () => {
  let expected;

  beforeAll(async () => {
    const app = await launchWithInjector();
    await refreshTomorrow(app);
    await app.controller.stop();
    expected = await dumpResults(app.device);
  });

  async function dumpResults(device) {
    return {
      tables: await dumpTables(device.databaseFile),
      snapshotMornings: device.syncChannel
        .getSnapshot()
        .readings.map(({ json }) => JSON.parse(json)),
      backgroundRefreshMs: device.backgroundScheduler.scheduledMs,
      notifications: device.notifier.getPending(),
    };
  }

  test('that crashes at any operation leaves the old rows or the new ones', async () => {
    const faultCount = await injectAtEveryOperation(async (operationIndex) => {
      const app = await launchWithInjector();
      app.injector.scheduleFault(operationIndex, 'crash');
      await refreshTomorrow(app);
      await app.controller.stop();

      expect([oldTables, expected.tables]).toContainEqual(
        await dumpTables(app.device.databaseFile),
      );
      return app.injector;
    });
    expect(faultCount).toBeGreaterThan(10);
  });

  test('that fails at any operation is completed by the next one', async () => {
    const faultCount = await injectAtEveryOperation(async (operationIndex) => {
      const app = await launchWithInjector();
      app.injector.scheduleFault(operationIndex, 'error');
      await refreshTomorrow(app);
      app.injector.clearFault();
      await app.controller.requestRefresh();

      expect(await dumpResults(app.device)).toEqual(expected);
      return app.injector;
    });
    expect(faultCount).toBeGreaterThan(10);
  });
});

test('a migration that crashes at any statement leaves no schema or the whole one', async () => {
  async function dumpSchema(databaseFile) {
    const [{ user_version: version }] = await runQuery(databaseFile, 'PRAGMA user_version');
    return { version, tables: Object.keys(await dumpTables(databaseFile)) };
  }
  const newSchema = { version: MIGRATIONS.length, tables: Object.keys(oldTables) };

  const faultCount = await injectAtEveryOperation(async (operationIndex) => {
    const device = await buildDevice();
    const injector = new FaultInjector(device);
    injector.scheduleFault(operationIndex, 'crash');
    await Storage.open(injector.device.databaseFile).catch(() => undefined);
    expect([{ version: 0, tables: [] }, newSchema]).toContainEqual(
      await dumpSchema(device.databaseFile),
    );

    await Storage.open(device.databaseFile);
    expect(await dumpSchema(device.databaseFile)).toEqual(newSchema);
    return injector;
  });
  expect(faultCount).toBeGreaterThan(4);
});

describe('Delete all', () => {
  async function deleteWithCrash(operationIndex) {
    const { device, controller, injector } = await launchWithInjector();
    injector.scheduleFault(operationIndex, 'crash');
    const [{ status }] = await Promise.allSettled([controller.deleteAllData()]);
    await controller.stop();
    return { status, injector, ...(await launchOnDevice(device)) };
  }

  test('that crashes at its first operation rejects and keeps everything', async () => {
    const { status, device, controller } = await deleteWithCrash(0);

    expect(status).toBe('rejected');
    expect(controller.store.getState().phase).toBe('ready');
    expect(await dumpTables(device.databaseFile)).toEqual(oldTables);
  });

  test('that crashes at any later operation is completed by the next launch', async () => {
    const faultCount = await injectAtEveryOperation(async (operationIndex) => {
      const { device, controller, injector } = await deleteWithCrash(operationIndex + 1);

      expect(controller.store.getState().phase).toBe('onboarding');
      expect(Object.values(await dumpTables(device.databaseFile)).flat()).toEqual([]);
      expect(await device.keyValueStore.getAllKeys()).toEqual([]);
      expect(device.syncChannel.getSnapshot().readings).toEqual([]);
      expect(device.notifier.getPending()).toEqual([]);
      expect(device.backgroundScheduler.scheduledMs).toBeNull();
      return injector;
    });
    expect(faultCount).toBeGreaterThan(10);
  });
});
