import { MS_PER_HOUR, MS_PER_MINUTE } from './calendar';
import {
  AFTER_WINDOW_HOURS,
  RHR_LOOKBACK_HOURS,
  WATCH_SOURCE,
  WEAR_CHECK_END_HOURS,
  WEAR_CHECK_HOURS,
} from './constants';
import { clipIntervals, sliceByEnd, sliceByStart, sumMinutes } from './intervals';
import type { SampleIndex } from './sample-index';
import { roundHalfUp } from './statistics';
import type {
  InputName,
  IsoDate,
  NightHrv,
  NightRhr,
  NightSummary,
  NightWindow,
  Sample,
} from './types';

export function summarizeNight(
  index: SampleIndex,
  date: IsoDate,
  window: NightWindow,
): NightSummary {
  const intervals = clipIntervals(index.asleep, window);
  const afterWindow = { start: window.end, end: window.end + AFTER_WINDOW_HOURS * MS_PER_HOUR };
  return {
    date,
    window,
    hrv: summarizeHrv(index.hrv, window),
    rhr: selectRhr(index.rhr, window),
    sleep: intervals.length > 0 ? { minutes: sumMinutes(intervals), intervals } : null,
    sleepAfterWindowMin: sumMinutes(clipIntervals(index.asleep, afterWindow)),
    hasInBedSample: clipIntervals(index.inBed, window).length > 0,
    wornHourCount: countWornHours(index.heartRate, window),
  };
}

export function getInputValues(night: NightSummary): Record<InputName, number | null> {
  return {
    hrv: night.hrv?.meanMs ?? null,
    rhr: night.rhr?.bpm ?? null,
    sleep: night.sleep?.minutes ?? null,
  };
}

/** Other sources are only a fallback, because some apps write RMSSD into the SDNN type. */
function selectPreferredSource(samples: Sample[]): Sample[] {
  const watchSamples = samples.filter(({ source }) => source === WATCH_SOURCE);
  return watchSamples.length > 0 ? watchSamples : samples;
}

function summarizeHrv(samples: Sample[], window: NightWindow): NightHrv | null {
  const readings = selectPreferredSource(sliceByStart(samples, window));
  if (readings.length === 0) return null;
  return {
    meanMs: readings.reduce((sum, { value }) => sum + value, 0) / readings.length,
    readingTimes: readings.map(({ start }) => start),
    coverageMin: readings.reduce(
      (sum, { start, end }) => sum + Math.max(1, roundHalfUp((end - start) / MS_PER_MINUTE)),
      0,
    ),
    sources: [...new Set(readings.map(({ source }) => source))].sort(),
  };
}

/** A resting HR sample spans most of a day, so its end assigns it to exactly one morning. */
function selectRhr(samples: Sample[], window: NightWindow): NightRhr | null {
  const range = { start: window.start - RHR_LOOKBACK_HOURS * MS_PER_HOUR, end: window.end };
  const latest = selectPreferredSource(sliceByEnd(samples, range)).at(-1);
  return latest ? { bpm: latest.value, start: latest.start, end: latest.end } : null;
}

function countWornHours(heartRateSamples: Sample[], window: NightWindow): number | null {
  const samples = sliceByStart(heartRateSamples, window);
  if (samples.length === 0) return null;
  const end = window.end - WEAR_CHECK_END_HOURS * MS_PER_HOUR;
  const start = end - WEAR_CHECK_HOURS * MS_PER_HOUR;
  const hourIndexes = sliceByStart(samples, { start, end }).map((sample) =>
    Math.floor((sample.start - start) / MS_PER_HOUR),
  );
  return new Set(hourIndexes).size;
}
