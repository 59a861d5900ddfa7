import { getInput, scoreLastNight, scoreToday } from '@/test/builders/mornings';
import {
  buildBaselineSamples,
  buildHistorySamples,
  buildNightSamples,
} from '@/test/builders/samples';

import { computeHeartPoints, computeScore, getBand } from '../points';
import { roundByLargestRemainder } from '../statistics';

describe('points', () => {
  test('a night at baseline scores 62, with 0 points for each input', () => {
    const reading = scoreLastNight();
    expect(reading).toMatchObject({ state: 'scored', score: 62, reasonCode: null });
    expect(reading.inputs.map(({ points }) => points)).toEqual([0, 0, 0]);
  });

  test.each([
    ['hrv', 1, 12],
    ['hrv', 3, 25],
    ['hrv', -3, -35],
    ['rhr', 1, -10],
    ['rhr', 3, -25],
    ['rhr', -1, 5],
  ])('%s at z = %d gives %d points', (input, deviationZ, points) => {
    expect(computeHeartPoints(input, deviationZ)).toBe(points);
  });

  test.each([
    [420, -8],
    [510, 4],
    [600, 8],
    [270, -20],
  ])('%i min of sleep against 8 h give %d points', (sleepMin, points) => {
    expect(getInput(scoreLastNight({ sleepMin }), 'sleep').points).toBe(points);
  });

  test("sleep's points compare with the target, and its band with the baseline", () => {
    expect(getInput(scoreToday({ sleepTargetMin: 540 }), 'sleep')).toMatchObject({
      points: -8,
      band: 'normal',
    });
  });

  test.each([
    [200, 3],
    [5, -3],
  ])('an HRV of %i ms clamps z to %i', (value, deviationZ) => {
    expect(getInput(scoreLastNight({ hrv: [value] }), 'hrv').deviationZ).toBe(deviationZ);
  });

  test('each input states its points range', () => {
    expect(scoreLastNight().inputs).toMatchObject([
      { input: 'hrv', minPoints: -35, maxPoints: 25 },
      { input: 'rhr', minPoints: -25, maxPoints: 5 },
      { input: 'sleep', minPoints: -20, maxPoints: 8 },
    ]);
  });

  test.each([
    [0.49, 'normal'],
    [-0.49, 'normal'],
    [0.5, 'above'],
    [-0.5, 'below'],
  ])('z = %d is in the band "%s"', (deviationZ, band) => {
    expect(getBand(deviationZ)).toBe(band);
  });
});

describe('score', () => {
  test('resting HR 2 MAD above baseline scores 49', () => {
    expect(scoreLastNight({ rhr: 57 }).score).toBe(49);
  });

  test('resting HR 1 bpm above a baseline with a MAD of 0 scores 55', () => {
    expect(scoreLastNight({ rhr: 56 }).score).toBe(55);
  });

  test('only the sum is rounded', () => {
    expect(computeScore([0.4, 0.4, 0.4])).toBe(63);
  });

  test.each([
    [0.5, 63],
    [-0.5, 62],
  ])('a sum of %d points rounds half up, to %i', (points, score) => {
    expect(computeScore([points, 0, 0])).toBe(score);
  });

  test('the best night scores 100', () => {
    expect(scoreLastNight({ hrv: [90], rhr: 45, sleepMin: 600 }).score).toBe(100);
  });

  test('a sum below 0 is limited to 0, and the whole points still show it', () => {
    const { score, inputs } = scoreLastNight({ hrv: [10], rhr: 80, sleepMin: 250 });
    expect(score).toBe(0);
    expect(inputs.map(({ wholePoints }) => wholePoints)).toEqual([-35, -25, -20]);
  });

  test.each([
    [[0.4, 0.3, 0.2], 1, [1, 0, 0]],
    [[0.6, 0.7, 0.8], 2, [0, 1, 1]],
    [[-0.4, -0.3, -0.2], -1, [-1, 0, 0]],
    [[0.5, 0.5, 0], 1, [1, 0, 0]],
    [[3, -2, 0], 1, [3, -2, 0]],
  ])('largest remainder rounds %j with the total %i to %j', (values, total, expected) => {
    expect(roundByLargestRemainder(values, total)).toEqual(expected);
  });
});

describe('confidence', () => {
  test.each([
    [3, 30, 'high'],
    [2, 30, 'medium'],
    [3, 29, 'medium'],
    [1, 14, 'medium'],
  ])('%i HRV readings and %i baseline nights give "%s"', (readingCount, nightCount, expected) => {
    const night = buildNightSamples({ hrv: Array(readingCount).fill(50) });
    const samples = [...buildBaselineSamples(nightCount), ...night];
    expect(scoreToday({ samples }).confidence).toBe(expected);
  });

  test('uses the smallest of the three night counts', () => {
    const samples = [...buildBaselineSamples(40, { rhr: null }), ...buildHistorySamples()];
    expect(scoreToday({ samples }).confidence).toBe('medium');
  });

  test.each([
    ['hrv', { hrv: [] }],
    ['rhr', { rhr: null }],
  ])('with %s alone missing, it is low and that input has 0 points', (input, night) => {
    const reading = scoreLastNight(night);
    expect(reading).toMatchObject({ score: 62, confidence: 'low' });
    expect(getInput(reading, input)).toMatchObject({ value: null, points: 0, wholePoints: 0 });
  });
});

describe('what-if', () => {
  test.each([
    [360, 46, 54],
    [480, 62, 70],
    [510, 66, 70],
    [300, 42, 46],
    [270, 42, 42],
    [540, 70, null],
  ])('%i min of sleep score %i, and an hour more %s', (sleepMin, score, whatIfPlusHourSleep) => {
    expect(scoreLastNight({ sleepMin })).toMatchObject({ score, whatIfPlusHourSleep });
  });
});
