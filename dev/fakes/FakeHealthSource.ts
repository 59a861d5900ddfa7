import { group, max, mean, sum } from 'd3-array';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/scoring/calendar';
import { sliceByStart } from '@/scoring/intervals';
import { isValidSample } from '@/scoring/sample-index';
import type { Sample, SampleType } from '@/scoring/types';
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
    for (const [type, typeSamples] of group(samples, (sample) => sample.type)) {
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
    const isHourly = type === 'activeEnergy' || type === 'heartRate';
    return isHourly ? this.groupByLocalHour(type, samples) : samples;
  }

  subscribe(type: SampleType, onChange: () => void): () => void {
    const listener = { type, onChange };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Imitates a HealthKit statistics query. `samples` must be sorted by `compareSamples`. */
  private groupByLocalHour(type: SampleType, samples: Sample[]): Sample[] {
    const distinctSamples = samples.filter(
      (sample, index) =>
        isValidSample(sample) && (index === 0 || compareSamples(samples[index - 1], sample) !== 0),
    );
    const hours = group(distinctSamples, ({ start }) => {
      const offsetMs = this.clock.getUtcOffsetMin(start) * MS_PER_MINUTE;
      return Math.floor((start + offsetMs) / MS_PER_HOUR) * MS_PER_HOUR - offsetMs;
    });
    const aggregate = type === 'activeEnergy' ? sum : mean;
    return [...hours].map(([start, hourSamples]) => ({
      id: `${type}-${start}`,
      type,
      start,
      end: start + MS_PER_HOUR,
      value: aggregate(hourSamples.map(({ value }) => value)) ?? 0,
      source: 'Apple Health',
    }));
  }
}

interface SampleSeries {
  samples: TimedSample[];
  maxDurationMs: number;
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
