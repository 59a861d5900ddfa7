import type { Baselines } from './baseline';
import { BASE_SCORE, MIN_BASELINE_NIGHTS, NORMAL_BAND_Z, POINTS_RANGES } from './constants';
import { getInputValues } from './night-summary';
import {
  computeDeviationZ,
  computeHeartPoints,
  computeSleepPoints,
  computeUnclampedScore,
  getBand,
  getSpread,
} from './points';
import { roundByLargestRemainder } from './statistics';
import { INPUT_NAMES, type InputResult, type NightSummary } from './types';

/** The smallest of the three inputs' night counts. */
export function countBaselineNights(inputs: InputResult[]): number {
  return Math.min(...inputs.map(({ baselineNights }) => baselineNights));
}

/** Compares each value of `night` with its baseline. Every result has 0 points. */
export function compareWithBaselines(night: NightSummary, baselines: Baselines): InputResult[] {
  const values = getInputValues(night);
  const hasBaseline = INPUT_NAMES.every((input) => baselines[input].nights >= MIN_BASELINE_NIGHTS);
  return INPUT_NAMES.map((input) => {
    const value = values[input];
    const { median, mad, nights } = baselines[input];
    const spread = getSpread(input, mad ?? 0);
    const baseline = hasBaseline ? median : null;
    const deviationZ =
      value === null || baseline === null ? null : computeDeviationZ(value, baseline, spread);
    const halfRange = NORMAL_BAND_Z * spread;
    return {
      input,
      value,
      baseline,
      mad: hasBaseline ? mad : null,
      normalRange:
        baseline === null ? null : { min: baseline - halfRange, max: baseline + halfRange },
      baselineNights: nights,
      deviationZ,
      points: 0,
      wholePoints: 0,
      minPoints: POINTS_RANGES[input].min,
      maxPoints: POINTS_RANGES[input].max,
      band: getBand(deviationZ),
    };
  });
}

export function assignPoints(inputs: InputResult[], sleepTargetMin: number): InputResult[] {
  const points = inputs.map((result) => computeInputPoints(result, sleepTargetMin));
  const wholePoints = roundByLargestRemainder(points, computeUnclampedScore(points) - BASE_SCORE);
  return inputs.map((result, index) => ({
    ...result,
    points: points[index],
    wholePoints: wholePoints[index],
  }));
}

function computeInputPoints(result: InputResult, sleepTargetMin: number): number {
  const { input, value, deviationZ } = result;
  if (value === null || deviationZ === null) return 0;
  return input === 'sleep'
    ? computeSleepPoints(value, sleepTargetMin)
    : computeHeartPoints(input, deviationZ);
}
