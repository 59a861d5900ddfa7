import {
  BASE_SCORE,
  MAD_SCALE,
  MAX_ABS_Z,
  MAX_SCORE,
  MIN_MAD,
  NORMAL_BAND_Z,
  POINTS_PER_SLEEP_HOUR,
  POINTS_PER_Z,
  POINTS_RANGES,
} from './constants';
import { clampValue, roundHalfUp } from './statistics';
import type { Band, InputName } from './types';

/** Returns the distance from the median that corresponds to z = 1, in the input's unit. */
export function getSpread(input: InputName, mad: number): number {
  return MAD_SCALE * Math.max(mad, MIN_MAD[input]);
}

export function computeDeviationZ(value: number, median: number, spread: number): number {
  return clampValue((value - median) / spread, -MAX_ABS_Z, MAX_ABS_Z);
}

export function getBand(deviationZ: number | null): Band {
  if (deviationZ === null || Math.abs(deviationZ) < NORMAL_BAND_Z) return 'normal';
  return deviationZ > 0 ? 'above' : 'below';
}

export function computeHeartPoints(input: 'hrv' | 'rhr', deviationZ: number): number {
  // A negative weight times 0 is -0, which would be displayed as "-0".
  return deviationZ === 0 ? 0 : clampPoints(input, POINTS_PER_Z[input] * deviationZ);
}

export function computeSleepPoints(sleepMin: number, sleepTargetMin: number): number {
  return clampPoints('sleep', ((sleepMin - sleepTargetMin) / 60) * POINTS_PER_SLEEP_HOUR);
}

/** Returns the rounded sum of `BASE_SCORE` and `points`. It can be negative. */
export function computeUnclampedScore(points: number[]): number {
  return roundHalfUp(points.reduce((sum, value) => sum + value, BASE_SCORE));
}

export function computeScore(points: number[]): number {
  return clampValue(computeUnclampedScore(points), 0, MAX_SCORE);
}

function clampPoints(input: InputName, points: number): number {
  return clampValue(points, POINTS_RANGES[input].min, POINTS_RANGES[input].max);
}
