import { group, max, mean, sum } from 'd3-array';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/scoring/calendar';
import { sliceByStart } from '@/scoring/intervals';
import { isValidSample } from '@/scoring/sample-index';
import type { Interval, Sample, SampleType } from '@/scoring/types';
import type { Clock } from '@/services/dependencies';
import { DeviceLockedError, type HealthSource } from '@/services/refresh/HealthSource';

/** A sample that is visible from `createdAt ?? end` until `deletedAt`, in epoch milliseconds. */
export interface TimedSample extends Sample {
  createdAt?: number;
  deletedAt?: number;
}

export type ReadBehavior = 'succeed' | 'locked' | 'error' | 'hang';

export class FakeHealthSource implements HealthSource {
  readBehavior: ReadBehavior = 'succeed';
  deniedTypes: readonly SampleType[] = [];
  requestedTypes: readonly SampleType[] = [];
  private readonly seriesByType = new Map<SampleType, SampleSeries>();
  private readonly listeners = new Set<{ type: SampleType; onChange: () => void }>();

  constructor(
    samples: TimedSample[],
    private readonly clock: Clock,
  ) {
    this.setSamples(samples);
  }

  setSamples(samples: TimedSample[]): void {
    this.seriesByType.clear();
    // An invalid sample would spoil the sum of its hour. Those of other types reach the scorer.
    const usableSamples = samples.filter(
      (sample) => !isHourlyType(sample.type) || isValidSample(sample),
    );
    for (const [type, typeSamples] of group(usableSamples, (sample) => sample.type)) {
      this.seriesByType.set(type, {
        samples: typeSamples.sort(compareSamples),
        maxDurationMs: Math.max(0, max(typeSamples, ({ start, end }) => end - start) ?? 0),
      });
    }
  }

  notifyChange(type: SampleType): void {
    for (const listener of this.listeners) {
      if (listener.type === type) listener.onChange();
    }
  }

  async requestPermissions(types: readonly SampleType[]): Promise<void> {
    this.requestedTypes = types;
  }

  async getSamples(type: SampleType, start: number, end: number): Promise<Sample[]> {
    if (this.readBehavior === 'hang') return new Promise(() => undefined);
    if (this.readBehavior === 'locked') throw new DeviceLockedError('readBehavior is "locked"');
    if (this.readBehavior === 'error') throw new Error('readBehavior is "error"');

    const series = this.seriesByType.get(type);
    if (!series || this.deniedTypes.includes(type)) return [];
    const nowMs = this.clock.getNowMs();
    const samples = sliceByStart(series.samples, {
      start: start - series.maxDurationMs,
      end,
    }).filter((sample) => sample.end >= start && isVisible(sample, nowMs));
    return isHourlyType(type) ? this.groupByLocalHour(type, samples) : samples;
  }

  subscribe(type: SampleType, onChange: () => void): () => void {
    const listener = { type, onChange };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Imitates a HealthKit statistics query. `samples` must be sorted by `compareSamples`. */
  private groupByLocalHour(type: SampleType, samples: Sample[]): Sample[] {
    const hours: (Interval & { values: number[] })[] = [];
    samples.forEach((sample, index) => {
      if (index > 0 && compareSamples(samples[index - 1], sample) === 0) return;
      const hour = hours.at(-1);
      if (hour && sample.start < hour.end) hour.values.push(sample.value);
      else hours.push({ values: [sample.value], ...this.getLocalHour(sample.start) });
    });
    const aggregate = type === 'activeEnergy' ? sum : mean;
    return hours.map(({ start, end, values }) => ({
      id: `${type}-${start}`,
      type,
      start,
      end,
      value: aggregate(values) ?? 0,
      source: 'Apple Health',
    }));
  }

  private getLocalHour(timestampMs: number): Interval {
    const offsetMs = this.clock.getUtcOffsetMin(timestampMs) * MS_PER_MINUTE;
    const start = Math.floor((timestampMs + offsetMs) / MS_PER_HOUR) * MS_PER_HOUR - offsetMs;
    return { start, end: start + MS_PER_HOUR };
  }
}

interface SampleSeries {
  samples: TimedSample[];
  maxDurationMs: number;
}

function isHourlyType(type: SampleType): boolean {
  return type === 'activeEnergy' || type === 'heartRate';
}

function isVisible({ end, createdAt, deletedAt }: TimedSample, nowMs: number): boolean {
  return (createdAt ?? end) <= nowMs && nowMs < (deletedAt ?? Infinity);
}

function compareSamples(first: Sample, second: Sample): number {
  return (
    first.start - second.start ||
    first.end - second.end ||
    first.value - second.value ||
    Number(first.source > second.source) - Number(first.source < second.source)
  );
}
