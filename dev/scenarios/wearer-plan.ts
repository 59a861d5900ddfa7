import { randomLcg, randomNormal } from 'd3-random';

import { listDates } from '@/scoring/calendar';
import { WATCH_SOURCE } from '@/scoring/constants';
import { clampValue } from '@/scoring/statistics';
import type { IsoDate } from '@/scoring/types';

/** What happened in the night that ends on `date`, and on the day before it. */
export interface NightPlan {
  date: IsoDate;
  /** Seeds the samples' timing and noise. */
  seed: number;
  hrvMs: number;
  hrvReadingCount: number;
  hrvSource: string;
  rhrBpm: number | null;
  /** Minutes after local midnight. */
  wakeMinute: number;
  sleepMin: number;
  napMin: number;
  /** Sleep that starts at 12:30. */
  afternoonSleepMin: number;
  /** When the watch was taken off for the night, in minutes after local midnight. */
  watchOffMinute: number | null;
  /** The hours worn on the day before `date`, counted back from midnight. */
  dayWornHours: number;
  dayActiveKcal: number;
}

export interface WearerOptions {
  /** An integer. */
  seed: number;
  lastDate: IsoDate;
  nightCount: number;
  /** The share of nights on which the watch is worn. */
  wearProbability?: number;
}

/** The changes that make a plan a night without the watch. */
export const UNWORN_NIGHT: Partial<NightPlan> = {
  hrvReadingCount: 0,
  rhrBpm: null,
  sleepMin: 0,
  napMin: 0,
  watchOffMinute: -6 * 60,
  dayWornHours: 8,
};

/** HRV and resting HR follow one slowly changing recovery level, as a real wearer's do. */
export function planWearer(options: WearerOptions): NightPlan[] {
  const { seed, lastDate, nightCount, wearProbability = 0.96 } = options;
  const getUniform = randomLcg(seed);
  const getNormal = randomNormal.source(getUniform)();
  let recovery = 0;
  return listDates(lastDate, nightCount).map((date) => {
    recovery = 0.6 * recovery + 0.8 * getNormal();
    const plan: NightPlan = {
      date,
      seed: Math.floor(getUniform() * 2 ** 31),
      hrvMs: 52 * Math.exp(0.1 * recovery + 0.07 * getNormal()),
      hrvReadingCount: 4 + Math.floor(getUniform() * 5),
      hrvSource: WATCH_SOURCE,
      rhrBpm: Math.round(55 - 1.2 * recovery + 2 * getNormal()),
      wakeMinute: Math.round(clampValue(6.5 * 60 + 18 * getNormal(), 330, 420)),
      sleepMin: Math.round(clampValue(452 + 8 * recovery + 32 * getNormal(), 300, 560)),
      napMin: getUniform() < 0.05 ? 35 : 0,
      afternoonSleepMin: 0,
      watchOffMinute: null,
      dayWornHours: 24,
      dayActiveKcal: 540 * Math.exp(0.35 * getNormal()),
    };
    return getUniform() < wearProbability ? plan : { ...plan, ...UNWORN_NIGHT };
  });
}
