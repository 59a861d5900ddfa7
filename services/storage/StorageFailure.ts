export type StorageFailure =
  'damagedSettings' | 'newerVersion' | 'diskFull' | 'deletionIncomplete' | 'storageError';

export class StorageError extends Error {
  override name = 'StorageError';

  constructor(
    readonly failure: StorageFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError. Native errors arrive as text only. */
const DISK_FULL_PATTERN = /disk is full|no space left|out of space|Code=640/i;

export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof StorageError) return error.failure;
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'storageError';
}
