import pLimit from 'p-limit';

import { computeWakeModel } from '@/scoring/wake-model';

import { readTime, type AppStore } from '../AppState';
import type { AppDependencies } from '../dependencies';
import { updateReminders } from '../reminder/ReminderService';
import type { Database } from '../storage/Database';
import { findMissingInputs } from '../storage/SampleCache';
import { saveWakeModel } from '../storage/SettingsStore';
import type { Storage } from '../storage/Storage';
import { classifyStorageError } from '../storage/StorageFailure';
import { publishSnapshot } from '../sync/SnapshotPublisher';
import { loadWatchMornings } from '../sync/WatchReadings';
import { getNextBackgroundRefreshMs } from './BackgroundSchedule';
import { readHealth, type HealthRead } from './HealthReader';
import { commitRefresh } from './RefreshTransaction';

/** Runs refreshes one at a time. After `storage` is closed, it writes and publishes nothing. */
export class RefreshService {
  private readonly runSerially = pLimit(1);
  private queuedRefresh: Promise<void> | null = null;
  private backgroundRefreshMs: number | null = null;

  constructor(
    private readonly storage: Storage,
    private readonly store: AppStore,
    private readonly dependencies: AppDependencies,
  ) {}

  /**
   * Resolves after a refresh that started later than this call. Requests that arrive during a
   * refresh share the next one. It never rejects: a failure is reported in the store.
   */
  requestRefresh(): Promise<void> {
    this.queuedRefresh ??= this.runSerially(() => {
      this.queuedRefresh = null;
      return this.runRefresh();
    });
    return this.queuedRefresh;
  }

  private async runRefresh(): Promise<void> {
    if (this.storage.isClosed) return;
    const time = readTime(this.dependencies.clock);
    this.store.setState({ ...time, isRefreshing: true, refreshFailure: null });
    const read = await readHealth(time.today, this.dependencies);
    try {
      await this.storage.runExclusively(async (database) => {
        await this.storeResults(database, read, time.nowMs);
        await this.publishResults();
      });
    } catch (error) {
      if (this.storage.isClosed) return;
      this.store.setState({ isRefreshing: false, refreshFailure: classifyStorageError(error) });
    }
  }

  private async storeResults(database: Database, read: HealthRead, nowMs: number): Promise<void> {
    const watchMornings = await loadWatchMornings(this.dependencies.syncChannel);
    const { settings } = this.store.getState();
    const mornings = await commitRefresh(
      database,
      { samples: read.samples, watchMornings, settings, nowMs },
      this.dependencies,
    );
    this.store.setState({
      mornings,
      wakeModel: computeWakeModel(mornings.flatMap(({ night }) => night ?? [])),
      missingInputs: await findMissingInputs(database),
      isRefreshing: false,
      refreshFailure: read.failure,
    });
  }

  /** Each step derives from stored data, so the next refresh repeats one that failed. */
  private async publishResults(): Promise<void> {
    const state = this.store.getState();
    const results = await Promise.allSettled([
      saveWakeModel(this.dependencies.keyValueStore, state.wakeModel),
      publishSnapshot(state, this.dependencies),
      updateReminders(this.store, this.dependencies),
      this.scheduleBackgroundRefresh(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') console.warn('Publishing a refresh failed:', result.reason);
    }
  }

  private async scheduleBackgroundRefresh(): Promise<void> {
    const { clock, backgroundScheduler } = this.dependencies;
    const timeMs = getNextBackgroundRefreshMs(this.store.getState(), clock.getUtcOffsetMin);
    if (timeMs === this.backgroundRefreshMs) return;
    await backgroundScheduler.scheduleAt(timeMs);
    this.backgroundRefreshMs = timeMs;
  }
}
