import { addDays } from '@/scoring/calendar';
import { SAMPLE_TYPES, type SampleType } from '@/scoring/types';

import type { FakeDevice } from '../fakes/fake-device';
import type { ReadBehavior } from '../fakes/FakeHealthSource';
import { DEVICE_FAULTS } from './device-faults';
import { UNWORN_NIGHT, type NightPlan } from './wearer-plan';
import { createRefresh, PREVIEW_DATE, type WearerScenarioOptions } from './wearer-scenario';

export interface NamedScenario extends WearerScenarioOptions {
  isFreshInstall?: boolean;
  deniedTypes?: readonly SampleType[];
  /** Applies from the launch on, after the earlier refreshes. */
  readBehavior?: ReadBehavior;
  applyFault?: (device: FakeDevice) => void | Promise<void>;
}

const NO_HEART_DATA: Partial<NightPlan> = { hrvReadingCount: 0, rhrBpm: null };
const ILL_NIGHT: Partial<NightPlan> = { hrvMs: 38, rhrBpm: 62, sleepMin: 395 };
const SECOND_REFRESH = [createRefresh('07:12'), createRefresh('09:20')];

function isBetween(dayOffset: number, first: number, last: number): boolean {
  return dayOffset >= first && dayOffset <= last;
}

export const SCENARIO_GROUPS = {
  'First launch': {
    onboarding: { isFreshInstall: true },
    'onboarding-no-data': { isFreshInstall: true, deniedTypes: SAMPLE_TYPES },
    'onboarding-slow-read': { isFreshInstall: true, readBehavior: 'hang' },
    // A month that starts with a new watch, and has an illness and a night without the watch.
    'new-wearer': {
      isFreshInstall: true,
      nightCount: 1,
      wearProbability: 1,
      changeNight: (dayOffset) => {
        if (isBetween(dayOffset, 17, 21)) return ILL_NIGHT;
        return dayOffset === 23 ? UNWORN_NIGHT : undefined;
      },
    },
  },
  Scored: {
    typical: {},
    'well-above-baseline': { lastNight: { hrvMs: 61, rhrBpm: 52, sleepMin: 515 } },
    'near-baseline': { lastNight: { hrvMs: 53.4, rhrBpm: 55, sleepMin: 475 } },
    'below-baseline': { lastNight: { hrvMs: 49, rhrBpm: 56, sleepMin: 452 } },
    illness: {
      changeNight: (dayOffset) =>
        isBetween(dayOffset, -5, 0) ? { hrvMs: 45 + dayOffset, rhrBpm: 58 - (dayOffset % 2) } : {},
    },
    'limited-to-zero': { lastNight: { hrvMs: 24, rhrBpm: 71, sleepMin: 255 } },
    'medium-confidence': { nightCount: 21, wearProbability: 1, lastNight: { hrvReadingCount: 1 } },
    'missing-resting-hr': { lastNight: { rhrBpm: null } },
    'missing-hrv': { lastNight: { hrvReadingCount: 0 } },
    'nap-and-other-source': { lastNight: { napMin: 40, hrvSource: 'Ring App' } },
    'score-changed': {
      refreshes: [createRefresh('07:00'), createRefresh('07:12', 0, { sleepTargetMin: 450 })],
    },
  },
  'No score': {
    'baseline-building': {
      nightCount: 13,
      wearProbability: 1,
      changeNight: (dayOffset) => ({
        ...(dayOffset === -4 && { hrvReadingCount: 0 }),
        ...(isBetween(dayOffset, -6, -4) && { sleepMin: 0 }),
      }),
    },
    'missing-all-inputs': { lastNight: UNWORN_NIGHT },
    'missing-hrv-and-resting-hr': { lastNight: NO_HEART_DATA },
    'missing-sleep': { lastNight: { sleepMin: 0, watchOffMinute: -60, hrvReadingCount: 2 } },
    'in-bed-only': { lastNight: { sleepMin: 0 } },
    'evening-nap-only': { lastNight: { napMin: 40 }, refreshes: [createRefresh('05:30')] },
    'sleep-outside-window': {
      lastNight: { sleepMin: 70, afternoonSleepMin: 300 },
      refreshes: [createRefresh('18:10')],
    },
    'insufficient-wear-time': {
      lastNight: { sleepMin: 95, wakeMinute: 40, watchOffMinute: 40, hrvReadingCount: 2 },
    },
    'health-access-needed': { deniedTypes: ['sleep'] },
    'no-watch': { deniedTypes: SAMPLE_TYPES },
  },
  Reading: {
    pending: { refreshes: [createRefresh('04:20')] },
    'first-read': {
      refreshes: [createRefresh('07:12', -1), createRefresh('07:12')],
      readBehavior: 'hang',
    },
    refreshing: { refreshes: SECOND_REFRESH, readBehavior: 'hang' },
    'read-failed': { refreshes: SECOND_REFRESH, readBehavior: 'error' },
    'device-locked': {
      refreshes: [createRefresh('07:12', -1), createRefresh('07:12')],
      readBehavior: 'locked',
    },
  },
  History: {
    'first-score': { nightCount: 15, wearProbability: 1 },
    gaps: { wearProbability: 0.7 },
    'changed-target': {
      refreshes: [createRefresh('13:00', -12), createRefresh('07:12', 0, { sleepTargetMin: 420 })],
    },
    'baseline-reset': {
      refreshes: [createRefresh('07:12', 0, { baselineResetAt: addDays(PREVIEW_DATE, 1) })],
    },
    'baseline-restarted': {
      refreshes: [createRefresh('07:12', 0, { baselineResetAt: addDays(PREVIEW_DATE, -5) })],
    },
  },
  Faults: {
    'notifications-refused': { applyFault: DEVICE_FAULTS.refuseNotifications },
    'export-failure': { applyFault: DEVICE_FAULTS.failExport },
    splash: { applyFault: DEVICE_FAULTS.hangOnOpen },
    'storage-failure': { applyFault: DEVICE_FAULTS.failToOpen },
    'disk-full': { applyFault: DEVICE_FAULTS.fillDisk },
    'damaged-settings': { applyFault: DEVICE_FAULTS.damageSettings },
    'newer-database': { applyFault: DEVICE_FAULTS.upgradeDatabase },
    'deletion-failure': { applyFault: DEVICE_FAULTS.failDeletion },
    'settings-render-error': { applyFault: DEVICE_FAULTS.throwInTimePicker },
  },
} satisfies Record<string, Record<string, NamedScenario>>;

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
export type ScenarioName = KeysOfUnion<(typeof SCENARIO_GROUPS)[keyof typeof SCENARIO_GROUPS]>;

export const DEFAULT_SCENARIO_NAME: ScenarioName = 'typical';

export function getNamedScenario(name: string): NamedScenario {
  const scenarios = new Map<string, NamedScenario>(
    Object.values(SCENARIO_GROUPS).flatMap((group) => Object.entries(group)),
  );
  const scenario = scenarios.get(name);
  if (scenario) return scenario;
  throw new Error(
    `Unknown scenario "${name}". Expected one of: ${[...scenarios.keys()].join(', ')}`,
  );
}
