import { z } from 'zod/v3';

import type { WakeModel } from '@/scoring/types';

import type { KeyValueStore } from '../dependencies';
import { parseJsonOrNull, wakeModelSchema } from './schemas';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';
import { StorageError } from './StorageFailure';

export const SETTINGS_KEY = 'settings';
export const WAKE_MODEL_KEY = 'wakeModel';
const SETTINGS_VERSION = 1;

const versionSchema = z.object({ version: z.number() });

/** Throws if stored settings are unreadable, because defaults would silently change scores. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  if (json === null) return DEFAULT_SETTINGS;

  const version = parseJsonOrNull(versionSchema, json)?.version;
  if (version !== undefined && version > SETTINGS_VERSION) {
    throw new StorageError(
      'newerVersion',
      `settings.version is ${version}, but this release supports at most ${SETTINGS_VERSION}`,
    );
  }
  const settings = parseJsonOrNull(settingsSchema, json);
  if (settings === null) {
    throw new StorageError('damagedSettings', `"${SETTINGS_KEY}" does not match settingsSchema`);
  }
  return settings;
}

export async function hasStoredSettings(keyValueStore: KeyValueStore): Promise<boolean> {
  return (await keyValueStore.getItem(SETTINGS_KEY)) !== null;
}

export async function saveSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  const json = JSON.stringify({ version: SETTINGS_VERSION, ...settingsSchema.parse(settings) });
  await keyValueStore.setItem(SETTINGS_KEY, json);
}

/** Returns null for an unreadable model, which the next refresh derives again. */
export async function loadWakeModel(keyValueStore: KeyValueStore): Promise<WakeModel | null> {
  return parseJsonOrNull(wakeModelSchema, await keyValueStore.getItem(WAKE_MODEL_KEY));
}

export function saveWakeModel(keyValueStore: KeyValueStore, wakeModel: WakeModel): Promise<void> {
  return saveJsonIfChanged(keyValueStore, WAKE_MODEL_KEY, wakeModel);
}

export async function saveJsonIfChanged(
  keyValueStore: KeyValueStore,
  key: string,
  value: object,
): Promise<void> {
  const json = JSON.stringify(value);
  if (json !== (await keyValueStore.getItem(key))) await keyValueStore.setItem(key, json);
}
