import { createFakeDevice, type FakeDevice } from '@/dev/fakes/fake-device';
import type { TimedSample } from '@/dev/fakes/FakeHealthSource';
import { SqlJsDatabaseFile } from '@/dev/fakes/SqlJsDatabaseFile';
import { loadStoredHistory } from '@/dev/replay/replay-scenario';
import type { IsoDate, MorningReading } from '@/scoring/types';
import { AppController } from '@/services/AppController';
import type { DatabaseFile } from '@/services/storage/Database';
import { DEFAULT_SETTINGS, type Settings } from '@/services/storage/settings';
import { saveSettings } from '@/services/storage/SettingsStore';

import { getMorning } from './mornings';
import { buildHistorySamples } from './samples';
import { TIME_ZONE, TODAY, toMs } from './time';

export interface DeviceOptions {
  nowMs?: number;
  timeZone?: string;
  samples?: TimedSample[];
  databaseFile?: DatabaseFile;
  /** Null stores none, as on a fresh install. */
  settings?: Partial<Settings> | null;
}

export interface RunningApp {
  device: FakeDevice;
  controller: AppController;
}

const controllers: AppController[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(controllers.splice(0).map((controller) => controller.stop()));
  jest.useRealTimers();
});

/** By default, an onboarded phone at 08:00 whose first refresh scores 62. */
export async function buildDevice(options: DeviceOptions = {}): Promise<FakeDevice> {
  const device = createFakeDevice({
    nowMs: options.nowMs ?? toMs('08:00'),
    timeZone: options.timeZone ?? TIME_ZONE,
    samples: options.samples ?? buildHistorySamples(),
    databaseFile: options.databaseFile ?? new SqlJsDatabaseFile(),
  });
  if (options.settings !== null) {
    const settings = { ...DEFAULT_SETTINGS, onboarded: true, ...options.settings };
    await saveSettings(device.keyValueStore, settings);
  }
  return device;
}

/** The controller is stopped after the test. */
export function createController(device: FakeDevice): AppController {
  const controller = new AppController(device);
  controllers.push(controller);
  return controller;
}

/** Launches the app on `device`, and waits for the refresh that the launch starts. */
export async function launchOnDevice(device: FakeDevice): Promise<RunningApp> {
  const controller = createController(device);
  await controller.start();
  await flushPromises();
  return { device, controller };
}

export async function launchApp(options: DeviceOptions = {}): Promise<RunningApp> {
  return launchOnDevice(await buildDevice(options));
}

export async function relaunchApp({ device, controller }: RunningApp): Promise<RunningApp> {
  await controller.stop();
  return launchOnDevice(device);
}

export async function refreshAt({ device, controller }: RunningApp, nowMs: number): Promise<void> {
  device.clock.nowMs = nowMs;
  await controller.requestRefresh();
}

/** Returns the reading that screens show for `date`. */
export function getReading({ controller }: RunningApp, date: IsoDate = TODAY): MorningReading {
  return getMorning(controller.store.getState().mornings, date).reading;
}

export async function loadReadings({ device }: RunningApp): Promise<MorningReading[]> {
  return (await loadStoredHistory(device)).readings;
}

/** The stand-ins do no I/O, so all work that waits for no timer ends within one event loop turn. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Fakes only `setTimeout`, so that `flushPromises` keeps working. */
export function enableFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'Date'] });
}

/** Moves the clock and the fake timers forward together. */
export async function advanceClockTo({ device }: RunningApp, nowMs: number): Promise<void> {
  const elapsedMs = nowMs - device.clock.nowMs;
  device.clock.nowMs = nowMs;
  jest.advanceTimersByTime(elapsedMs);
  await flushPromises();
}
