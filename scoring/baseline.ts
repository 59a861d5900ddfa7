import { bisectLeft } from 'd3-array';

import { toEpochDay } from './calendar';
import { BASELINE_NIGHTS } from './constants';
import { hasReliableSleep } from './sleep-checks';
import { getSortedMedian } from './statistics';
import type { Baseline, InputName, IsoDate, NightSummary } from './types';

export type Baselines = Record<InputName, Baseline>;

/** One input's values. `values[index]` belongs to `epochDays[index]`, which ascends. */
interface InputSeries {
  epochDays: number[];
  values: number[];
}

/** The values of past nights that baselines are computed from. */
export type BaselineHistory = Record<InputName, InputSeries>;

export function createBaselineHistory(): BaselineHistory {
  return {
    hrv: { epochDays: [], values: [] },
    rhr: { epochDays: [], values: [] },
    sleep: { epochDays: [], values: [] },
  };
}

/** `night` must be later than every night that `history` already holds. */
export function appendNight(history: BaselineHistory, night: NightSummary): void {
  const epochDay = toEpochDay(night.date);
  if (night.hrv) appendValue(history.hrv, epochDay, night.hrv.meanMs);
  if (night.rhr) appendValue(history.rhr, epochDay, night.rhr.bpm);
  if (night.sleep && hasReliableSleep(night)) {
    appendValue(history.sleep, epochDay, night.sleep.minutes);
  }
}

/** Uses the `BASELINE_NIGHTS` calendar nights before `date`, but none before `baselineResetAt`. */
export function computeBaselines(
  history: BaselineHistory,
  date: IsoDate,
  baselineResetAt: IsoDate | null,
): Baselines {
  const endDay = toEpochDay(date);
  const resetDay = baselineResetAt === null ? -Infinity : toEpochDay(baselineResetAt);
  const startDay = Math.max(endDay - BASELINE_NIGHTS, resetDay);
  return {
    hrv: computeBaseline(history.hrv, startDay, endDay),
    rhr: computeBaseline(history.rhr, startDay, endDay),
    sleep: computeBaseline(history.sleep, startDay, endDay),
  };
}

function appendValue(series: InputSeries, epochDay: number, value: number): void {
  series.epochDays.push(epochDay);
  series.values.push(value);
}

function computeBaseline(series: InputSeries, startDay: number, endDay: number): Baseline {
  const values = new Float64Array(
    series.values.slice(
      bisectLeft(series.epochDays, startDay),
      bisectLeft(series.epochDays, endDay),
    ),
  ).sort();
  if (values.length === 0) return { median: null, mad: null, nights: 0 };
  const median = getSortedMedian(values);
  const deviations = values.map((value) => Math.abs(value - median)).sort();
  return { median, mad: getSortedMedian(deviations), nights: values.length };
}
