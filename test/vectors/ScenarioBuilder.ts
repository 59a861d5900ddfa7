import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import {
  addDays,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toTimestamp,
  type GetUtcOffsetMin,
} from '@/scoring/calendar';
import { WATCH_SOURCE } from '@/scoring/constants';
import type { IsoDate, SampleType } from '@/scoring/types';
import type { SnapshotSettings } from '@/services/sync/snapshot';

import type { SampleHistory, VectorRefresh, VectorSample, VectorScenario } from './scenario';

/** `HH:mm` on the builder's date, or after a day offset, as in `-1 23:00`. */
type LocalTime = string;
type SampleFields = Partial<VectorSample>;

export const VECTOR_SETTINGS: SnapshotSettings = {
  sleepTargetMin: 480,
  notBefore: '05:00',
  baselineResetAt: null,
  onboarded: true,
};

/** Builds samples and refreshes from local times around one date. */
export class ScenarioBuilder {
  private readonly getUtcOffsetMin: GetUtcOffsetMin;

  constructor(
    readonly date: IsoDate,
    readonly timeZone: string,
  ) {
    this.getUtcOffsetMin = createOffsetLookup(timeZone);
  }

  getTime(localTime: LocalTime): number {
    const [dayOffset, time] = localTime.includes(' ') ? localTime.split(' ') : ['0', localTime];
    return toTimestamp(addDays(this.date, Number(dayOffset)), time, this.getUtcOffsetMin);
  }

  createHrv(time: LocalTime, valueMs: number, fields?: SampleFields): VectorSample {
    const start = this.getTime(time);
    return createSample('hrv', start, start + MS_PER_MINUTE, valueMs, fields);
  }

  createRhr(end: LocalTime, bpm: number, fields?: SampleFields): VectorSample {
    const endMs = this.getTime(end);
    return createSample('rhr', endMs - 20 * MS_PER_HOUR, endMs, bpm, fields);
  }

  createSleep(start: LocalTime, end: LocalTime, fields?: SampleFields): VectorSample {
    const [startMs, endMs] = [this.getTime(start), this.getTime(end)];
    return createSample('sleep', startMs, endMs, (endMs - startMs) / MS_PER_MINUTE, {
      stage: 'asleepCore',
      ...fields,
    });
  }

  createHeartRates(firstHour: LocalTime, hourCount: number): VectorSample[] {
    return Array.from({ length: hourCount }, (_, index) => {
      const start = this.getTime(firstHour) + index * MS_PER_HOUR;
      return createSample('heartRate', start, start + MS_PER_HOUR, 60);
    });
  }

  /** A night at the medians of `createHistory`, with 8 hours of sleep. */
  createNormalNight(): VectorSample[] {
    return [
      this.createHrv('02:00', 50),
      this.createRhr('-1 21:00', 56),
      this.createSleep('-1 23:00', '07:00'),
    ];
  }

  /** The `nightCount` nights before the date, around 50 ms, 56 bpm and 8 hours. */
  createHistory(nightCount: number, variation = 1): SampleHistory {
    const samples = Array.from({ length: nightCount }, (_, index) => {
      const day = index - nightCount;
      const deviation = variation * ((index % 5) - 2);
      const sleep = this.createSleep(`${day - 1} 23:00`, `${day} 07:00`);
      return [
        this.createHrv(`${day} 02:00`, 50 + 4 * deviation),
        this.createRhr(`${day - 1} 21:00`, 56 - 2 * deviation),
        { ...sleep, end: sleep.end + 20 * deviation * MS_PER_MINUTE },
      ];
    }).flat();
    return { name: `${this.timeZone} ${this.date} ${nightCount}x${variation}`, samples };
  }

  createRefresh(time: LocalTime, settings?: Partial<SnapshotSettings>): VectorRefresh {
    return {
      nowMs: this.getTime(time),
      timeZone: this.timeZone,
      settings: { ...VECTOR_SETTINGS, ...settings },
      didReadFail: false,
    };
  }

  /** By default, a scenario has 15 earlier nights and one refresh at 09:00. */
  createScenario(
    name: string,
    samples: VectorSample[],
    { history, refreshes }: Partial<Pick<VectorScenario, 'history' | 'refreshes'>> = {},
  ): VectorScenario {
    return {
      name,
      history: history ?? this.createHistory(15),
      samples,
      refreshes: refreshes ?? [this.createRefresh('09:00')],
    };
  }
}

function createSample(
  type: SampleType,
  start: number,
  end: number,
  value: number,
  fields?: SampleFields,
): VectorSample {
  return { type, start, end, value, source: WATCH_SOURCE, ...fields };
}
