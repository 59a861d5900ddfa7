import { createStore, type StoreApi } from 'zustand/vanilla';

import { toLocalDate } from '@/scoring/calendar';
import type { InputName, IsoDate, Morning, WakeModel } from '@/scoring/types';
import { computeWakeModel } from '@/scoring/wake-model';

import type { AppDependencies, Clock } from './dependencies';
import type { HealthFailure } from './refresh/HealthReader';
import type { NotificationPermission } from './reminder/Notifier';
import { DEFAULT_SETTINGS, type Settings } from './storage/settings';
import type { StorageFailure } from './storage/StorageFailure';

export type RefreshFailure = HealthFailure | StorageFailure;

export interface AppState {
  phase: 'loading' | 'failed' | 'onboarding' | 'ready';
  /** Why `phase` is "failed". */
  launchFailure: StorageFailure | null;
  /** The time of the latest launch, refresh or return to the foreground. */
  nowMs: number;
  today: IsoDate;
  isInForeground: boolean;
  settings: Settings;
  wakeModel: WakeModel;
  /** The stored mornings of the refresh range, oldest first. */
  mornings: Morning[];
  /** The inputs of which the latest successful read found no sample at all. */
  missingInputs: InputName[];
  isRefreshing: boolean;
  refreshFailure: RefreshFailure | null;
  notificationPermission: NotificationPermission;
}

export type AppStore = StoreApi<AppState>;

export function createInitialState({ clock, appLifecycle }: AppDependencies): AppState {
  return {
    phase: 'loading',
    launchFailure: null,
    ...readTime(clock),
    isInForeground: appLifecycle.isInForeground(),
    settings: DEFAULT_SETTINGS,
    wakeModel: computeWakeModel([]),
    mornings: [],
    missingInputs: [],
    isRefreshing: false,
    refreshFailure: null,
    notificationPermission: 'undetermined',
  };
}

export function createAppStore(dependencies: AppDependencies): AppStore {
  return createStore(() => createInitialState(dependencies));
}

export function readTime(clock: Clock): { nowMs: number; today: IsoDate } {
  const nowMs = clock.getNowMs();
  return { nowMs, today: toLocalDate(nowMs, clock.getUtcOffsetMin(nowMs)) };
}

export function findMorning(state: AppState, date: IsoDate): Morning | null {
  return state.mornings.find(({ reading }) => reading.date === date) ?? null;
}

export function hasScoreToday(state: AppState): boolean {
  return findMorning(state, state.today)?.reading.state === 'scored';
}
