import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { AppDependencies } from '@/services/dependencies';
import type { DatabaseFile } from '@/services/storage/Database';
import { RecordingNotifier } from '@/test/fakes/RecordingNotifier';

import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeClock } from './FakeClock';
import { FakeHealthSource, type TimedSample } from './FakeHealthSource';
import { FakeLifecycle } from './FakeLifecycle';
import { MemoryFileSharer } from './MemoryFileSharer';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemorySyncChannel } from './MemorySyncChannel';

/** `AppDependencies` whose stand-ins can be controlled and inspected. */
export interface FakeDevice extends AppDependencies {
  clock: FakeClock;
  healthSource: FakeHealthSource;
  keyValueStore: MemoryKeyValueStore;
  notifier: RecordingNotifier;
  syncChannel: MemorySyncChannel;
  appLifecycle: FakeLifecycle;
  backgroundScheduler: FakeBackgroundScheduler;
  fileSharer: MemoryFileSharer;
}

export interface FakeDeviceOptions {
  nowMs: number;
  timeZone: string;
  samples: TimedSample[];
  databaseFile: DatabaseFile;
}

/** The device has no stored data. Its confirmations are refused, and its time picker is empty. */
export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const clock = new FakeClock(options.nowMs, options.timeZone);
  return {
    clock,
    healthSource: new FakeHealthSource(options.samples, clock),
    databaseFile: options.databaseFile,
    keyValueStore: new MemoryKeyValueStore(),
    notifier: new RecordingNotifier(clock.getNowMs),
    syncChannel: new MemorySyncChannel(),
    appLifecycle: new FakeLifecycle(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    fileSharer: new MemoryFileSharer(),
    haptics: { playSuccess() {}, playError() {}, playSelection() {} },
    computeSha256: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
    openSystemSettings: async () => undefined,
    requestConfirmation: async () => false,
    TimePicker: () => null,
  };
}
