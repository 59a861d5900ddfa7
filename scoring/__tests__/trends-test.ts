import { scoreMornings } from '@/test/builders/mornings';
import { buildBaselineSamples, buildNightSamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, YESTERDAY } from '@/test/builders/time';

import { addDays, listDates } from '../calendar';
import { computeTrends, findWorsePatterns } from '../trends';

/** Scores `nights`, which end today, after 30 baseline nights. */
function buildReadings(nights) {
  const samples = [
    ...buildBaselineSamples(30, { date: addDays(TODAY, -nights.length) }),
    ...listDates(TODAY, nights.length).flatMap((date, index) =>
      buildNightSamples({ ...nights[index], date }),
    ),
  ];
  return scoreMornings({ samples }).map(({ reading }) => reading);
}

describe('computeTrends', () => {
  const readings = buildReadings([{ sleepMin: 420 }, { rhr: 58, sleepMin: 0 }, { sleepMin: 360 }]);

  test('lists every calendar day, with null for one without a reading', () => {
    expect(computeTrends(readings, TOMORROW, 3).days).toMatchObject([
      { date: YESTERDAY, reading: { score: null } },
      { date: TODAY, reading: { score: 46 } },
      { date: TOMORROW, reading: null },
    ]);
  });

  test('averages the score and the points over the scored mornings', () => {
    expect(computeTrends(readings, TODAY, 3)).toMatchObject({
      scoredCount: 2,
      averageScore: 50,
      inputs: [{ averagePoints: 0 }, { averagePoints: 0 }, { averagePoints: -12 }],
    });
  });

  test('averages each value over the nights that have it', () => {
    const { inputs } = computeTrends(readings, TODAY, 3);
    expect(inputs.map(({ averageValue }) => averageValue)).toEqual([50, 56, 390]);
  });

  test('leaves sleep that an empty battery cut short out of the average', () => {
    const cutShort = { ...readings.at(-1), reasonCode: 'insufficientWearTime' };
    const { inputs } = computeTrends([...readings.slice(0, -1), cutShort], TODAY, 3);
    expect(inputs[2].averageValue).toBe(420);
  });

  test('has no averages without readings', () => {
    const { averageScore, inputs } = computeTrends([], TODAY, 7);
    expect(averageScore).toBeNull();
    expect(inputs[0]).toEqual({ input: 'hrv', averageValue: null, averagePoints: null });
  });
});

describe('findWorsePatterns', () => {
  test('reports an input that was worse on 5 of the last 7 nights', () => {
    const readings = buildReadings([...Array(5).fill({ rhr: 60 }), {}, {}]);
    expect(findWorsePatterns(readings, TODAY)).toEqual([{ input: 'rhr', nightCount: 5 }]);
  });

  test('does not count the eighth night', () => {
    const readings = buildReadings([...Array(5).fill({ rhr: 60 }), {}, {}, {}]);
    expect(findWorsePatterns(readings, TODAY)).toEqual([]);
  });

  test('does not report the better side', () => {
    expect(findWorsePatterns(buildReadings(Array(7).fill({ rhr: 50 })), TODAY)).toEqual([]);
  });
});
