import {
  clearBackgroundTypes,
  disableAllBackgroundDelivery,
} from '@kingstinct/react-native-healthkit';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MS_PER_MINUTE } from '@/scoring/calendar';
import type { BackgroundScheduler } from '@/services/dependencies';

const TASK_NAME = 'morning-refresh';
const MIN_INTERVAL_MIN = 15;
/** Long enough for the library to report the end of the task to iOS. */
const COMPLETION_DELAY_MS = 500;

/**
 * Defines the background task, so it must be called in the entry point's module scope.
 *
 * expo-task-manager never completes a task that is registered again while it runs, so a request
 * that is made during the task is deferred until after it.
 */
export function createBackgroundTaskScheduler(): BackgroundScheduler {
  const listeners = new Set<() => Promise<void>>();
  let isTaskRunning = false;
  let deferredTimeMs: number | null = null;

  async function applyDeferredRequest(): Promise<void> {
    const timeMs = deferredTimeMs;
    isTaskRunning = false;
    deferredTimeMs = null;
    if (timeMs !== null) await registerTaskAt(timeMs);
  }

  defineTask(TASK_NAME, async () => {
    isTaskRunning = true;
    await Promise.all([...listeners].map((onWake) => onWake()));
    setTimeout(() => {
      applyDeferredRequest().catch((error: unknown) =>
        console.warn(`Registering "${TASK_NAME}" failed:`, error),
      );
    }, COMPLETION_DELAY_MS);
    return BackgroundTaskResult.Success;
  });

  return {
    async scheduleAt(timeMs) {
      if (isTaskRunning) deferredTimeMs = timeMs;
      else await registerTaskAt(timeMs);
    },

    async cancel() {
      deferredTimeMs = null;
      await unregisterTaskAsync(TASK_NAME);
      await clearBackgroundTypes();
      // It fails where Health is unavailable, which leaves no delivery to end.
      await disableAllBackgroundDelivery().catch(() => false);
    },

    subscribe(onWake) {
      listeners.add(onWake);
      return () => listeners.delete(onWake);
    },
  };
}

/** The library takes a delay instead of a time, and ignores a task that is already registered. */
async function registerTaskAt(timeMs: number): Promise<void> {
  const delayMin = Math.ceil((timeMs - Date.now()) / MS_PER_MINUTE);
  await unregisterTaskAsync(TASK_NAME);
  await registerTaskAsync(TASK_NAME, { minimumInterval: Math.max(MIN_INTERVAL_MIN, delayMin) });
}
