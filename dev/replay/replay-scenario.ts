import type { DayActivity, MorningReading } from '@/scoring/types';
import { createAppStore } from '@/services/AppState';
import { RefreshService } from '@/services/refresh/RefreshService';
import { loadActivity } from '@/services/storage/ActivityRepository';
import type { DatabaseFile } from '@/services/storage/Database';
import { loadAllReadings } from '@/services/storage/ReadingRepository';
import { DEFAULT_SETTINGS } from '@/services/storage/settings';
import { loadSettings, saveSettings } from '@/services/storage/SettingsStore';
import { Storage } from '@/services/storage/Storage';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import type { Scenario, ScenarioRefresh } from './scenario';

export interface StoredHistory {
  readings: MorningReading[];
  activity: DayActivity[];
}

/**
 * Returns an onboarded device on which every refresh of `scenario` but the last has run. Its clock
 * and settings are those of the last, which launching the app then runs.
 */
export async function prepareDevice(
  scenario: Scenario,
  databaseFile: DatabaseFile,
): Promise<FakeDevice> {
  const { timeZone, samples, refreshes } = scenario;
  const device = createFakeDevice({
    nowMs: refreshes[0].refreshAt,
    timeZone,
    samples,
    databaseFile,
  });
  await saveSettings(device.keyValueStore, {
    ...DEFAULT_SETTINGS,
    sleepTargetMin: scenario.sleepTargetMin ?? DEFAULT_SETTINGS.sleepTargetMin,
    notBefore: scenario.notBefore ?? DEFAULT_SETTINGS.notBefore,
    onboarded: true,
  });
  for (const [index, refresh] of refreshes.entries()) {
    await applyConditions(device, refresh);
    if (index < refreshes.length - 1) await runRefresh(device);
  }
  return device;
}

export async function replayScenario(
  scenario: Scenario,
  databaseFile: DatabaseFile,
): Promise<StoredHistory> {
  const device = await prepareDevice(scenario, databaseFile);
  await runRefresh(device);
  return loadStoredHistory(device);
}

/** Runs the app's refresh once, with the stored settings. It rejects if storing fails. */
export async function runRefresh(device: FakeDevice): Promise<void> {
  const store = createAppStore(device);
  store.setState({ settings: await loadSettings(device.keyValueStore) });
  const storage = await Storage.open(device.databaseFile);
  await new RefreshService(storage, store, device).requestRefresh();
  await storage.close();

  const { refreshFailure } = store.getState();
  if (refreshFailure === 'storageError' || refreshFailure === 'diskFull') {
    throw new Error(`The refresh at nowMs=${device.clock.nowMs} failed with "${refreshFailure}"`);
  }
}

export async function loadStoredHistory(device: FakeDevice): Promise<StoredHistory> {
  const storage = await Storage.open(device.databaseFile);
  const history = await storage.runExclusively(async (database) => ({
    readings: await loadAllReadings(database),
    activity: await loadActivity(database),
  }));
  await storage.close();
  return history;
}

async function applyConditions(device: FakeDevice, refresh: ScenarioRefresh): Promise<void> {
  device.clock.nowMs = refresh.refreshAt;
  if (refresh.timeZone) device.clock.setTimeZone(refresh.timeZone);
  device.healthSource.readBehavior = refresh.isDeviceLocked ? 'locked' : 'succeed';

  const settings = await loadSettings(device.keyValueStore);
  settings.sleepTargetMin = refresh.sleepTargetMin ?? settings.sleepTargetMin;
  if (refresh.baselineResetAt !== undefined) {
    settings.baselineResetUndo = { baselineResetAt: settings.baselineResetAt };
    settings.baselineResetAt = refresh.baselineResetAt;
  }
  await saveSettings(device.keyValueStore, settings);
}
