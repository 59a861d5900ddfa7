import { range } from 'd3-array';

import type { TimedSample } from '@/dev/fakes/FakeHealthSource';
import { listDates, MS_PER_HOUR, MS_PER_MINUTE } from '@/scoring/calendar';
import { WATCH_SOURCE } from '@/scoring/constants';
import type { IsoDate, SampleType } from '@/scoring/types';

import { TODAY, toMs, YESTERDAY } from './time';

type Overrides = Partial<TimedSample>;

/** The medians of `buildBaselineSamples`. Every MAD is 0, so each z-score uses its minimum MAD. */
export const BASELINE = { hrv: 50, rhr: 55, sleep: 480 };

function buildSample(type: SampleType, start: number, end: number, rest: Overrides): TimedSample {
  const sample = { type, start, end, value: 1, source: WATCH_SOURCE, ...rest };
  return { id: [type, start, sample.end, sample.value, sample.source].join(), ...sample };
}

export function buildHrv(start: number, value = BASELINE.hrv, rest: Overrides = {}): TimedSample {
  return buildSample('hrv', start, start + MS_PER_MINUTE, { value, ...rest });
}

export function buildRhr(end: number, value = BASELINE.rhr, rest: Overrides = {}): TimedSample {
  return buildSample('rhr', end - 20 * MS_PER_HOUR, end, { value, ...rest });
}

export function buildSleep(start: number, end: number, rest: Overrides = {}): TimedSample {
  const value = (end - start) / MS_PER_MINUTE;
  return buildSample('sleep', start, end, { value, stage: 'asleepCore', ...rest });
}

/** Returns one sample for each of `hourCount` consecutive hours. */
export function buildHourlySamples(
  type: 'heartRate' | 'activeEnergy',
  firstStart: number,
  hourCount: number,
  value = 60,
): TimedSample[] {
  return range(hourCount).map((index) => {
    const start = firstStart + index * MS_PER_HOUR;
    return buildSample(type, start, start + MS_PER_MINUTE, { value });
  });
}

export interface NightOptions {
  date?: IsoDate;
  /** One hourly reading for each value, from 01:00. */
  hrv?: number[];
  /** Ends at 21:00 on the day before. */
  rhr?: number | null;
  sleepMin?: number;
  wakeTime?: string;
}

/** By default, last night with every input at `BASELINE`. */
export function buildNightSamples({
  date = TODAY,
  hrv = [BASELINE.hrv, BASELINE.hrv, BASELINE.hrv],
  rhr = BASELINE.rhr,
  sleepMin = BASELINE.sleep,
  wakeTime = '07:00',
}: NightOptions = {}): TimedSample[] {
  const midnightMs = toMs('00:00', date);
  const wakeMs = toMs(wakeTime, date);
  return [
    ...hrv.map((value, index) => buildHrv(midnightMs + (index + 1) * MS_PER_HOUR, value)),
    ...(rhr === null ? [] : [buildRhr(midnightMs - 3 * MS_PER_HOUR, rhr)]),
    ...(sleepMin === 0 ? [] : [buildSleep(wakeMs - sleepMin * MS_PER_MINUTE, wakeMs)]),
  ];
}

/** Returns `nightCount` equal nights that end with `options.date`, by default yesterday. */
export function buildBaselineSamples(nightCount = 20, options: NightOptions = {}): TimedSample[] {
  return listDates(options.date ?? YESTERDAY, nightCount).flatMap((date) =>
    buildNightSamples({ ...options, date }),
  );
}

/** Returns 20 baseline nights and last night. */
export function buildHistorySamples(lastNight: NightOptions = {}): TimedSample[] {
  return [...buildBaselineSamples(), ...buildNightSamples(lastNight)];
}
