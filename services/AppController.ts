import pLimit from 'p-limit';

import { addDays } from '@/scoring/calendar';
import type { IsoDate } from '@/scoring/types';

import { createAppStore, createInitialState, readTime, type AppStore } from './AppState';
import { completePendingDeletion, markDeletionPending } from './DataDeletion';
import type { AppDependencies, Unsubscribe } from './dependencies';
import { exportHistory } from './ExportService';
import { RefreshService } from './refresh/RefreshService';
import { getRecentRange } from './refresh/RefreshTransaction';
import { subscribeToRefreshTriggers } from './refresh/RefreshTriggers';
import { updateReminders } from './reminder/ReminderService';
import { loadMorningAfterRows, type MorningAfterRow } from './storage/ActivityRepository';
import type { Database } from './storage/Database';
import {
  countExportableMornings,
  loadLatestMorning,
  loadMornings,
} from './storage/ReadingRepository';
import { findMissingInputs } from './storage/SampleCache';
import { DEFAULT_SETTINGS, type Settings } from './storage/settings';
import {
  hasStoredSettings,
  loadSettings,
  loadWakeModel,
  saveSettings,
} from './storage/SettingsStore';
import { Storage } from './storage/Storage';
import { classifyStorageError, StorageError } from './storage/StorageFailure';

/** Owns the app's state and its open storage. Screens reach every service through it. */
export class AppController {
  readonly store: AppStore;
  /** Orders the calls that open or close the storage and subscribe to the refresh triggers. */
  private readonly runSerially = pLimit(1);
  private storage: Storage | null = null;
  private refreshService: RefreshService | null = null;
  private unsubscribeFromTriggers: Unsubscribe | null = null;

  constructor(readonly dependencies: AppDependencies) {
    this.store = createAppStore(dependencies);
  }

  /** Shows the stored results, and starts a refresh without waiting for it. Never rejects. */
  start(): Promise<void> {
    return this.runSerially(async () => {
      try {
        await this.closeStorage();
        await this.openStorage();
      } catch (error) {
        this.store.setState({
          ...createInitialState(this.dependencies),
          phase: 'failed',
          launchFailure: classifyStorageError(error),
        });
      }
    });
  }

  stop(): Promise<void> {
    return this.runSerially(() => this.closeStorage());
  }

  /** Does nothing before onboarding is complete, or after a failed launch. */
  async requestRefresh(): Promise<void> {
    await this.refreshService?.requestRefresh();
  }

  /** Stays in the onboarding phase until the first refresh has ended. */
  async completeOnboarding(choices: Partial<Settings>): Promise<void> {
    await this.runSerially(async () => {
      await this.storeSettings({ ...choices, onboarded: true });
      this.enableRefreshes();
    });
    await this.requestRefresh();
    this.store.setState({ phase: 'ready' });
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.storeSettings(changes);
    void this.requestRefresh();
  }

  /** The baseline restarts with the coming night, so today's score stays. */
  async resetBaseline(): Promise<void> {
    const tomorrow = addDays(readTime(this.dependencies.clock).today, 1);
    const { baselineResetAt } = this.store.getState().settings;
    // A second reset on the same day would overwrite the value that undo restores.
    if (baselineResetAt === tomorrow) return;
    await this.updateSettings({
      baselineResetAt: tomorrow,
      baselineResetUndo: { baselineResetAt },
    });
  }

  undoBaselineReset(): Promise<void> {
    const { baselineResetUndo } = this.store.getState().settings;
    return this.updateSettings({ ...baselineResetUndo, baselineResetUndo: null });
  }

  async setReminderEnabled(isReminderEnabled: boolean): Promise<void> {
    if (isReminderEnabled) await this.dependencies.notifier.requestPermission();
    await this.storeSettings({ isReminderEnabled });
    await this.runWithStorage(() => updateReminders(this.store, this.dependencies));
  }

  /** Cancels the reminder of `date`. */
  markScoreSeen(date: IsoDate): Promise<void> {
    return this.runWithStorage(() => updateReminders(this.store, this.dependencies, date));
  }

  loadMorningAfterRows(rowCount: number): Promise<MorningAfterRow[]> {
    return this.runWithStorage((database) => loadMorningAfterRows(database, rowCount));
  }

  countExportableMornings(): Promise<number> {
    return this.runWithStorage(countExportableMornings);
  }

  async exportHistory(): Promise<void> {
    await exportHistory(this.getStorage(), this.dependencies);
  }

  /** Rejects only if nothing was deleted. After the marker is stored, every launch completes it. */
  async deleteAllData(): Promise<void> {
    await markDeletionPending(this.dependencies);
    await this.start();
  }

  /** Replaces unreadable settings. The history stays, and supplies the baseline reset date. */
  async replaceDamagedSettings(): Promise<void> {
    const latest = await this.runWithStorage(loadLatestMorning);
    const baselineResetAt = latest?.reading.baselineResetAt ?? null;
    await saveSettings(this.dependencies.keyValueStore, { ...DEFAULT_SETTINGS, baselineResetAt });
    await this.start();
  }

  private async openStorage(): Promise<void> {
    await completePendingDeletion(this.dependencies);
    this.storage = await Storage.open(this.dependencies.databaseFile);
    await this.runWithStorage((database) => this.loadState(database));
    if (this.store.getState().phase !== 'ready') return;
    this.enableRefreshes();
    void this.requestRefresh();
  }

  private async closeStorage(): Promise<void> {
    this.unsubscribeFromTriggers?.();
    this.unsubscribeFromTriggers = null;
    this.refreshService = null;
    await this.storage?.close();
  }

  private async loadState(database: Database): Promise<void> {
    const { keyValueStore } = this.dependencies;
    const initialState = createInitialState(this.dependencies);
    const { firstDate, lastDate } = getRecentRange(initialState.today);
    const settings = await loadSettings(keyValueStore);
    // AsyncStorage replaces an unreadable file with an empty one, without reporting an error.
    if (!(await hasStoredSettings(keyValueStore)) && (await loadLatestMorning(database))) {
      throw new StorageError('damagedSettings', 'Readings are stored, but settings are not');
    }
    this.store.setState({
      ...initialState,
      phase: settings.onboarded ? 'ready' : 'onboarding',
      settings,
      wakeModel: (await loadWakeModel(keyValueStore)) ?? initialState.wakeModel,
      mornings: await loadMornings(database, firstDate, lastDate),
      missingInputs: await findMissingInputs(database),
    });
  }

  private enableRefreshes(): void {
    this.refreshService ??= new RefreshService(this.getStorage(), this.store, this.dependencies);
    this.unsubscribeFromTriggers ??= subscribeToRefreshTriggers(
      () => this.requestRefresh(),
      this.store,
      this.dependencies,
    );
  }

  private storeSettings(changes: Partial<Settings>): Promise<void> {
    return this.runWithStorage(async () => {
      const settings = { ...this.store.getState().settings, ...changes };
      await saveSettings(this.dependencies.keyValueStore, settings);
      this.store.setState({ settings });
    });
  }

  private async runWithStorage<Result>(
    task: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    return this.getStorage().runExclusively(task);
  }

  private getStorage(): Storage {
    if (this.storage === null) throw new Error('storage is null: start() has not opened it');
    return this.storage;
  }
}
