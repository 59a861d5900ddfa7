import { TENTHS_FRACTION } from './constants';
import type { InputName, InputResult, MorningReading, ReasonCode } from './types';

const PARTIAL_SLEEP_REASONS: (ReasonCode | null)[] = [
  'missingSleep',
  'sleepOutsideWindow',
  'insufficientWearTime',
];

/** Descending by `minScore`. */
export const SCORE_LEVELS = [
  { minScore: 85, label: 'Well above baseline', tone: 'above' },
  { minScore: 70, label: 'Above baseline', tone: 'above' },
  { minScore: 55, label: 'Near baseline', tone: 'near' },
  { minScore: 40, label: 'Below baseline', tone: 'below' },
  { minScore: 0, label: 'Well below baseline', tone: 'wellBelow' },
] as const;

export type ScoreLevel = (typeof SCORE_LEVELS)[number];

/** Whether an input's band is on the side that raises the score or the side that lowers it. */
export type Assessment = 'better' | 'normal' | 'worse';

export function getScoreLevel(score: number): ScoreLevel {
  const level = SCORE_LEVELS.find(({ minScore }) => score >= minScore);
  if (!level) throw new RangeError(`score must be at least 0, but is ${score}`);
  return level;
}

/**
 * True for sleep that is only a part of the night's, as after an empty battery. It is not a short
 * night, so it is shown without a band and is left out of trends.
 */
export function isPartialSleep(input: InputName, { reasonCode }: MorningReading): boolean {
  return input === 'sleep' && PARTIAL_SLEEP_REASONS.includes(reasonCode);
}

export function hasBand({ input, deviationZ }: InputResult, reading: MorningReading): boolean {
  return deviationZ !== null && !isPartialSleep(input, reading);
}

export function assessBand({ input, band }: Pick<InputResult, 'input' | 'band'>): Assessment {
  if (band === 'normal') return 'normal';
  const betterBand = input === 'rhr' ? 'below' : 'above';
  return band === betterBand ? 'better' : 'worse';
}

/** Sleep always shows tenths of an hour; HRV and resting HR show tenths only near baseline. */
export function getDecimalCount(result: Pick<InputResult, 'input' | 'value' | 'baseline'>): 0 | 1 {
  const { input, value, baseline } = result;
  if (input === 'sleep') return 1;
  if (value === null || baseline === null) return 0;
  return Math.abs(value - baseline) <= TENTHS_FRACTION * baseline ? 1 : 0;
}
