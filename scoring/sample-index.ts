import { VALID_RANGES } from './constants';
import { compareStarts, mergeIntervals } from './intervals';
import type { Interval, Sample, SampleType } from './types';

/** The samples that scoring may use, valid and sorted. It has no field for active energy. */
export interface SampleIndex {
  /** Without duplicates; sorted by start, end and value. */
  hrv: Sample[];
  /** Sorted by end, value and start. */
  rhr: Sample[];
  /** Sorted by start. */
  heartRate: Sample[];
  asleep: Interval[];
  inBed: Interval[];
}

export function isValidSample({ type, start, end, value }: Sample): boolean {
  if (!Number.isFinite(value) || !(end >= start)) return false;
  if (type !== 'hrv' && type !== 'rhr') return true;
  return value >= VALID_RANGES[type].min && value <= VALID_RANGES[type].max;
}

export function selectValidSamples(samples: Sample[], type: SampleType): Sample[] {
  return samples.filter((sample) => sample.type === type && isValidSample(sample));
}

function removeDuplicates(samples: Sample[]): Sample[] {
  const entries = samples.map((sample): [string, Sample] => [
    `${sample.start}|${sample.end}|${sample.value}|${sample.source}`,
    sample,
  ]);
  return [...new Map(entries).values()];
}

/** The result does not depend on the order of `samples`, or on duplicates among them. */
export function createSampleIndex(samples: Sample[]): SampleIndex {
  const sleep = selectValidSamples(samples, 'sleep');
  return {
    hrv: removeDuplicates(selectValidSamples(samples, 'hrv')).sort(
      (first, second) =>
        first.start - second.start || first.end - second.end || first.value - second.value,
    ),
    rhr: selectValidSamples(samples, 'rhr').sort(
      (first, second) =>
        first.end - second.end || first.value - second.value || first.start - second.start,
    ),
    heartRate: selectValidSamples(samples, 'heartRate').sort(compareStarts),
    asleep: mergeIntervals(sleep.filter(({ stage }) => stage?.startsWith('asleep'))),
    inBed: mergeIntervals(sleep.filter(({ stage }) => stage === 'inBed')),
  };
}
