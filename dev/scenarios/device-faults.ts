import { MIGRATIONS } from '@/services/storage/migrations';
import { SETTINGS_KEY } from '@/services/storage/SettingsStore';

import type { FakeDevice } from '../fakes/fake-device';

/** Each function puts one fault into a device before the app launches on it. */
export const DEVICE_FAULTS = {
  refuseNotifications(device: FakeDevice): void {
    device.notifier.permission = 'denied';
  },

  failExport(device: FakeDevice): void {
    device.fileSharer.writeTemporaryFile = () =>
      Promise.reject(new Error('No space left on device'));
  },

  hangOnOpen(device: FakeDevice): void {
    device.databaseFile.open = () => new Promise(() => undefined);
  },

  failToOpen(device: FakeDevice): void {
    failUntilDeleted(device, 'file is not a database');
  },

  fillDisk(device: FakeDevice): void {
    failUntilDeleted(device, 'database or disk is full');
  },

  damageSettings(device: FakeDevice): Promise<void> {
    return device.keyValueStore.setItem(SETTINGS_KEY, '{"version":1,"sleepTar');
  },

  async upgradeDatabase(device: FakeDevice): Promise<void> {
    const database = await device.databaseFile.open();
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await database.closeAsync();
  },

  failDeletion(device: FakeDevice): void {
    device.databaseFile.delete = () => Promise.reject(new Error('Operation not permitted'));
  },

  throwInTimePicker(device: FakeDevice): void {
    device.TimePicker = () => {
      throw new Error('TimePicker throws in the scenario "settings-render-error"');
    };
  },
};

function failUntilDeleted(device: FakeDevice, message: string): void {
  const { databaseFile } = device;
  let isDeleted = false;
  device.databaseFile = {
    open: () => (isDeleted ? databaseFile.open() : Promise.reject(new Error(message))),
    delete: () => {
      isDeleted = true;
      return databaseFile.delete();
    },
  };
}
