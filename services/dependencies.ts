import type { ComponentType } from 'react';

import type { GetUtcOffsetMin } from '@/scoring/calendar';
import type { TimeOfDay } from '@/scoring/types';

import type { HealthSource } from './refresh/HealthSource';
import type { Notifier } from './reminder/Notifier';
import type { DatabaseFile } from './storage/Database';
import type { SyncChannel } from './sync/SyncChannel';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  getUtcOffsetMin: GetUtcOffsetMin;
}

/**
 * The part of AsyncStorage that the app uses. `clear` is absent, because it deletes the directory
 * that carries the exclusion from iCloud backup.
 */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Replaces the pending request. iOS may run it later than `timeMs`, or never. */
  scheduleAt(timeMs: number): Promise<void>;
  /** Removes the pending request and ends Health background delivery. */
  cancel(): Promise<void>;
  /** The background task lasts until the promise from `onWake` settles. */
  subscribe(onWake: () => Promise<void>): Unsubscribe;
}

export interface FileSharer {
  /** Returns the URI of the new file. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Resolves when the share sheet closes, also when the wearer cancels it. */
  shareCsvFile(uri: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
  playError(): void;
  playSelection(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface TimePickerProps {
  value: TimeOfDay;
  maximumValue: TimeOfDay;
  display: 'compact' | 'spinner';
  accessibilityLabel: string;
  onChange: (value: TimeOfDay) => void;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface AppDependencies {
  healthSource: HealthSource;
  clock: Clock;
  databaseFile: DatabaseFile;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  syncChannel: SyncChannel;
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  fileSharer: FileSharer;
  haptics: Haptics;
  /** Returns the digest of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
  openSystemSettings(): Promise<void>;
  /** Shows a destructive confirmation, and resolves to true if the wearer confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
}
