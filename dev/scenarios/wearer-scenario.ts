import { addDays, toEpochDay, toTimestamp } from '@/scoring/calendar';
import type { TimeOfDay } from '@/scoring/types';

import { createOffsetLookup } from '../fakes/FakeClock';
import type { Scenario, ScenarioRefresh } from '../replay/scenario';
import { planWearer, type NightPlan } from './wearer-plan';
import { generateSamples } from './wearer-samples';

export const PREVIEW_DATE = '2026-03-10';
export const PREVIEW_TIME_ZONE = 'Europe/Berlin';
const SEED = 11;
/** Nights after `PREVIEW_DATE`, which appear as the clock advances. */
const FUTURE_NIGHT_COUNT = 45;

const DEFAULT_LAST_NIGHT: Partial<NightPlan> = {
  hrvMs: 60,
  hrvReadingCount: 5,
  rhrBpm: 54,
  sleepMin: 438,
  napMin: 0,
  wakeMinute: 405,
  watchOffMinute: null,
  dayWornHours: 24,
};

export interface WearerScenarioOptions {
  /** Nights with data, up to and including last night. */
  nightCount?: number;
  wearProbability?: number;
  lastNight?: Partial<NightPlan>;
  /** Changes the night that is `dayOffset` days after `PREVIEW_DATE`. */
  changeNight?: (dayOffset: number, plan: NightPlan) => Partial<NightPlan> | undefined;
  refreshes?: ScenarioRefresh[];
}

export function createRefresh(
  time: TimeOfDay,
  dayOffset = 0,
  conditions: Omit<ScenarioRefresh, 'refreshAt'> = {},
): ScenarioRefresh {
  const date = addDays(PREVIEW_DATE, dayOffset);
  return {
    refreshAt: toTimestamp(date, time, createOffsetLookup(PREVIEW_TIME_ZONE)),
    ...conditions,
  };
}

/** A generated wearer on the morning of `PREVIEW_DATE`. */
export function createWearerScenario(options: WearerScenarioOptions = {}): Scenario {
  const { nightCount = 100, wearProbability, lastNight, changeNight } = options;
  const plans = planWearer({
    seed: SEED,
    lastDate: addDays(PREVIEW_DATE, FUTURE_NIGHT_COUNT),
    nightCount: nightCount + FUTURE_NIGHT_COUNT,
    wearProbability,
  }).map((plan) => {
    const dayOffset = toEpochDay(plan.date) - toEpochDay(PREVIEW_DATE);
    const lastNightChanges = dayOffset === 0 && { ...DEFAULT_LAST_NIGHT, ...lastNight };
    return { ...plan, ...lastNightChanges, ...changeNight?.(dayOffset, plan) };
  });
  return {
    timeZone: PREVIEW_TIME_ZONE,
    samples: generateSamples(plans, PREVIEW_TIME_ZONE),
    refreshes: options.refreshes ?? [createRefresh('07:12')],
  };
}
