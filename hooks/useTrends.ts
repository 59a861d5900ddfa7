import { useMemo } from 'react';

import {
  computeTrends,
  findWorsePatterns,
  MIN_TREND_SCORES,
  type Trends,
  type WorsePattern,
} from '@/scoring/trends';
import type { IsoDate, MorningReading } from '@/scoring/types';

import { useAppState } from './useAppController';

export function useTrends(lastDate: IsoDate, dayCount: number): Trends {
  const readings = useReadings();
  return useMemo(() => computeTrends(readings, lastDate, dayCount), [readings, lastDate, dayCount]);
}

export function useWorsePatterns(lastDate: IsoDate): WorsePattern[] {
  const readings = useReadings();
  return useMemo(() => findWorsePatterns(readings, lastDate), [readings, lastDate]);
}

/** How many more scored mornings Trends needs before it shows charts. */
export function useMissingTrendScoreCount(): number {
  const scoredCount = useReadings().filter(({ state }) => state === 'scored').length;
  return Math.max(0, MIN_TREND_SCORES - scoredCount);
}

function useReadings(): MorningReading[] {
  const mornings = useAppState((state) => state.mornings);
  return useMemo(() => mornings.map(({ reading }) => reading), [mornings]);
}
