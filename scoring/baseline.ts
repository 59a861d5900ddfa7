import { toEpochDay } from './calendar';
import { BASELINE_NIGHTS } from './constants';
import { hasReliableSleep } from './sleep-checks';
import { SlidingWindow } from './sliding-window';
import { getSortedMad, getSortedMedian } from './statistics';
import type { Baseline, InputName, IsoDate, NightSummary } from './types';

export type Baselines = Record<InputName, Baseline>;

/** The values of past nights that baselines are computed from. */
export type BaselineHistory = Record<InputName, SlidingWindow>;

export function createBaselineHistory(): BaselineHistory {
  return { hrv: new SlidingWindow(), rhr: new SlidingWindow(), sleep: new SlidingWindow() };
}

/** `night` must be later than every night that `history` already holds. */
export function appendNight(history: BaselineHistory, night: NightSummary): void {
  const epochDay = toEpochDay(night.date);
  if (night.hrv) history.hrv.appendValue(epochDay, night.hrv.meanMs);
  if (night.rhr) history.rhr.appendValue(epochDay, night.rhr.bpm);
  if (night.sleep && hasReliableSleep(night))
    history.sleep.appendValue(epochDay, night.sleep.minutes);
}

/**
 * Uses the `BASELINE_NIGHTS` calendar nights before `date`, but none before `baselineResetAt`.
 * `date` must be later than every night that `history` holds.
 */
export function computeBaselines(
  history: BaselineHistory,
  date: IsoDate,
  baselineResetAt: IsoDate | null,
): Baselines {
  const resetDay = baselineResetAt === null ? -Infinity : toEpochDay(baselineResetAt);
  const startDay = Math.max(toEpochDay(date) - BASELINE_NIGHTS, resetDay);
  return {
    hrv: computeBaseline(history.hrv.getSortedValuesSince(startDay)),
    rhr: computeBaseline(history.rhr.getSortedValuesSince(startDay)),
    sleep: computeBaseline(history.sleep.getSortedValuesSince(startDay)),
  };
}

function computeBaseline(sortedValues: readonly number[]): Baseline {
  if (sortedValues.length === 0) return { median: null, mad: null, nights: 0 };
  return {
    median: getSortedMedian(sortedValues),
    mad: getSortedMad(sortedValues),
    nights: sortedValues.length,
  };
}
