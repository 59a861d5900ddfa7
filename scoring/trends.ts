import { mean } from 'd3-array';

import { listDates } from './calendar';
import { assessBand, isPartialSleep } from './interpretation';
import {
  INPUT_NAMES,
  type InputName,
  type InputResult,
  type IsoDate,
  type MorningReading,
} from './types';

export const MIN_TREND_SCORES = 2;
export const PATTERN_NIGHTS = 7;
const MIN_PATTERN_NIGHTS = 5;

export interface TrendDay {
  date: IsoDate;
  reading: MorningReading | null;
}

export interface InputTrend {
  input: InputName;
  /** Over the nights that have a value. */
  averageValue: number | null;
  /** Over the scored mornings. */
  averagePoints: number | null;
}

export interface Trends {
  /** One entry for each calendar day, oldest first. */
  days: TrendDay[];
  scoredCount: number;
  averageScore: number | null;
  inputs: InputTrend[];
}

/** An input that was on the worse side of its normal range on most recent nights. */
export interface WorsePattern {
  input: InputName;
  nightCount: number;
}

export function findInputResult(
  reading: MorningReading | null,
  input: InputName,
): InputResult | null {
  return reading?.inputs.find((result) => result.input === input) ?? null;
}

/** Like `findInputResult`, but null for partial sleep. */
export function findTrendResult(
  reading: MorningReading | null,
  input: InputName,
): InputResult | null {
  return reading && isPartialSleep(input, reading) ? null : findInputResult(reading, input);
}

export function computeTrends(
  readings: MorningReading[],
  lastDate: IsoDate,
  dayCount: number,
): Trends {
  const days = listTrendDays(readings, lastDate, dayCount);
  const scoredDays = days.filter(({ reading }) => reading?.state === 'scored');
  return {
    days,
    scoredCount: scoredDays.length,
    averageScore: mean(scoredDays, ({ reading }) => reading?.score) ?? null,
    inputs: INPUT_NAMES.map((input) => ({
      input,
      averageValue: mean(days, ({ reading }) => findTrendResult(reading, input)?.value) ?? null,
      averagePoints:
        mean(scoredDays, ({ reading }) => findInputResult(reading, input)?.points) ?? null,
    })),
  };
}

export function findWorsePatterns(readings: MorningReading[], lastDate: IsoDate): WorsePattern[] {
  const days = listTrendDays(readings, lastDate, PATTERN_NIGHTS);
  return INPUT_NAMES.map((input) => {
    const results = days.map(({ reading }) => findTrendResult(reading, input));
    const worseResults = results.filter((result) => result && assessBand(result) === 'worse');
    return { input, nightCount: worseResults.length };
  }).filter(({ nightCount }) => nightCount >= MIN_PATTERN_NIGHTS);
}

function listTrendDays(
  readings: MorningReading[],
  lastDate: IsoDate,
  dayCount: number,
): TrendDay[] {
  const readingsByDate = new Map(readings.map((reading) => [reading.date, reading]));
  return listDates(lastDate, dayCount).map((date) => ({
    date,
    reading: readingsByDate.get(date) ?? null,
  }));
}
