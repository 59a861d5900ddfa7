import { clearBackgroundTypes } from '@kingstinct/react-native-healthkit';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MS_PER_MINUTE } from '@/scoring/calendar';
import type { BackgroundScheduler } from '@/services/dependencies';

const TASK_NAME = 'morning-refresh';
const MIN_INTERVAL_MIN = 15;

/** Defines the background task, so it must be called in the entry point's module scope. */
export function createBackgroundTaskScheduler(): BackgroundScheduler {
  const listeners = new Set<() => Promise<void>>();
  defineTask(TASK_NAME, async () => {
    await Promise.all([...listeners].map((onWake) => onWake()));
    return BackgroundTaskResult.Success;
  });

  return {
    // The library takes a delay instead of a time, and ignores a task that is already registered.
    async scheduleAt(timeMs) {
      const delayMin = Math.ceil((timeMs - Date.now()) / MS_PER_MINUTE);
      await unregisterTaskAsync(TASK_NAME);
      await registerTaskAsync(TASK_NAME, { minimumInterval: Math.max(MIN_INTERVAL_MIN, delayMin) });
    },

    async cancel() {
      await unregisterTaskAsync(TASK_NAME);
      await clearBackgroundTypes();
    },

    subscribe(onWake) {
      listeners.add(onWake);
      return () => listeners.delete(onWake);
    },
  };
}
