import type { GetUtcOffsetMin } from '@/scoring/calendar';
import { computeMornings } from '@/scoring/compute-mornings';
import { summarizeNight } from '@/scoring/night-summary';
import { createNightWindow } from '@/scoring/night-window';
import { createSampleIndex } from '@/scoring/sample-index';
import type {
  DeviceName,
  InputName,
  InputResult,
  IsoDate,
  MorningReading,
  NightSummary,
  Sample,
  ScoringSettings,
  UnhashedMorning,
  UnhashedReading,
} from '@/scoring/types';
import { DEFAULT_SETTINGS } from '@/services/storage/settings';

import { buildHistorySamples, type NightOptions } from './samples';
import { getUtcOffsetMin, TODAY, toMs } from './time';

export interface ScoringOptions extends Partial<ScoringSettings> {
  /** Null is a failed read. */
  samples?: Sample[] | null;
  stored?: UnhashedMorning[];
  nowMs?: number;
  getUtcOffsetMin?: GetUtcOffsetMin;
  computedOn?: DeviceName;
}

/** By default, a first refresh at 08:00 of `buildHistorySamples`, which scores 62. */
export function scoreMornings(options: ScoringOptions = {}): UnhashedMorning[] {
  const { samples = buildHistorySamples(), stored = [], nowMs = toMs('08:00') } = options;
  return computeMornings({
    samples: samples && createSampleIndex(samples),
    stored,
    settings: { ...DEFAULT_SETTINGS, ...options },
    nowMs,
    getUtcOffsetMin: options.getUtcOffsetMin ?? getUtcOffsetMin,
    computedOn: options.computedOn ?? 'phone',
  });
}

export function getMorning<Item extends UnhashedMorning>(mornings: Item[], date = TODAY): Item {
  const morning = mornings.find(({ reading }) => reading.date === date);
  if (!morning) throw new Error(`mornings has no entry with the date ${date}`);
  return morning;
}

export function scoreToday(options: ScoringOptions = {}): UnhashedReading {
  return getMorning(scoreMornings(options)).reading;
}

/** Scores `night` against 20 baseline nights. */
export function scoreLastNight(night: NightOptions = {}): UnhashedReading {
  return scoreToday({ samples: buildHistorySamples(night) });
}

export function buildReading(overrides: Partial<MorningReading> = {}): MorningReading {
  return { ...scoreToday(), hash: '', ...overrides };
}

export function getInput(reading: UnhashedReading, input: InputName): InputResult {
  const result = reading.inputs.find((candidate) => candidate.input === input);
  if (!result) throw new Error(`The reading of ${reading.date} has no "${input}" input`);
  return result;
}

export function summarizeSamples(samples: Sample[], date: IsoDate = TODAY): NightSummary {
  const window = createNightWindow(date, null, getUtcOffsetMin);
  return summarizeNight(createSampleIndex(samples), date, window);
}
