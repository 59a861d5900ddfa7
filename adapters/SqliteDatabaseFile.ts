import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { deviceEnvironmentModule } from '@/modules/device-environment';
import type { DatabaseFile } from '@/services/storage/Database';

export const sqliteDatabaseFile: DatabaseFile = {
  async open() {
    await deviceEnvironmentModule.createDirectoryExcludedFromBackup(defaultDatabaseDirectory);
    return openDatabaseAsync('dawnline.db');
  },

  // `deleteDatabaseAsync` leaves the sidecar files, so the whole directory is deleted.
  async delete() {
    const directory = new Directory(`file://${defaultDatabaseDirectory}`);
    if (directory.exists) directory.delete();
  },
};
