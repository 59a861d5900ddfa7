import type { AppDependencies } from './dependencies';
import { StorageError } from './storage/StorageFailure';
import { publishEmptySnapshot } from './sync/SnapshotPublisher';

const DELETION_PENDING_KEY = 'deletionPending';

/** Commits to deleting all data. The data spans several stores, so this one write decides it. */
export async function markDeletionPending({ keyValueStore }: AppDependencies): Promise<void> {
  try {
    await keyValueStore.setItem(DELETION_PENDING_KEY, 'true');
  } catch (error) {
    // AsyncStorage keeps a value in memory after a failed write, and saves it with the next one.
    await keyValueStore.multiRemove([DELETION_PENDING_KEY]).catch(() => undefined);
    throw error;
  }
}

/** Deletes all data if the marker is stored. The database must be closed. */
export async function completePendingDeletion(dependencies: AppDependencies): Promise<void> {
  if ((await dependencies.keyValueStore.getItem(DELETION_PENDING_KEY)) === null) return;
  try {
    await deleteAllData(dependencies);
  } catch (cause) {
    throw new StorageError('deletionIncomplete', 'A step of deleteAllData failed', { cause });
  }
}

/** Every step can be repeated, and the last one removes the marker. */
async function deleteAllData(dependencies: AppDependencies): Promise<void> {
  await dependencies.databaseFile.delete();
  await dependencies.fileSharer.deleteTemporaryFiles();
  await dependencies.notifier.cancel();
  await dependencies.notifier.dismissDelivered();
  await dependencies.backgroundScheduler.cancel();
  await publishEmptySnapshot(dependencies);

  const { keyValueStore } = dependencies;
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key !== DELETION_PENDING_KEY));
  await keyValueStore.multiRemove([DELETION_PENDING_KEY]);
}
