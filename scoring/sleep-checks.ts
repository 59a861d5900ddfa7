import { MS_PER_MINUTE } from './calendar';
import { MIN_WORN_CHECK_HOURS, SHORT_SLEEP_MIN, SLEEP_PERIOD_GAP_MIN } from './constants';
import { sumMinutes } from './intervals';
import type { Interval, NightSummary } from './types';

/** Consecutive sleep intervals. `minutes` excludes the time awake between them. */
export interface SleepPeriod extends Interval {
  minutes: number;
}

export function isSleepOutsideWindow({ sleep, sleepAfterWindowMin }: NightSummary): boolean {
  return sleep !== null && sleepAfterWindowMin > sleep.minutes;
}

export function hasInsufficientWear({ sleep, wornHourCount }: NightSummary): boolean {
  if (sleep === null || wornHourCount === null) return false;
  return sleep.minutes < SHORT_SLEEP_MIN && wornHourCount < MIN_WORN_CHECK_HOURS;
}

/** True if the night has sleep whose duration can be trusted. */
export function hasReliableSleep(night: NightSummary): boolean {
  return night.sleep !== null && !isSleepOutsideWindow(night) && !hasInsufficientWear(night);
}

export function hasOnlyEveningSleep({ sleep, window }: NightSummary): boolean {
  return sleep !== null && sleep.intervals.every(({ end }) => end <= window.midnight);
}

export function hasOnlyInBedSamples({ sleep, hasInBedSample }: NightSummary): boolean {
  return sleep === null && hasInBedSample;
}

/** Returns the sleep period with the most minutes, or the latest of those that tie. */
export function findMainSleep(night: NightSummary): SleepPeriod | null {
  let mainSleep: SleepPeriod | null = null;
  for (const period of listSleepPeriods(night.sleep?.intervals ?? [])) {
    if (mainSleep === null || period.minutes >= mainSleep.minutes) mainSleep = period;
  }
  return mainSleep;
}

/** Returns the minutes of sleep that end both before the main sleep and by midnight. */
export function getEveningNapMin(night: NightSummary): number {
  const mainSleep = findMainSleep(night);
  if (night.sleep === null || mainSleep === null) return 0;
  const latestEnd = Math.min(mainSleep.start, night.window.midnight);
  return sumMinutes(night.sleep.intervals.filter(({ end }) => end <= latestEnd));
}

function listSleepPeriods(intervals: Interval[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  let period: SleepPeriod | null = null;
  for (const { start, end } of intervals) {
    if (period === null || start - period.end >= SLEEP_PERIOD_GAP_MIN * MS_PER_MINUTE) {
      period = { start, end, minutes: 0 };
      periods.push(period);
    }
    period.end = end;
    period.minutes += (end - start) / MS_PER_MINUTE;
  }
  return periods;
}
