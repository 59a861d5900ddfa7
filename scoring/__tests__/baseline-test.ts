import { getInput, getMorning, scoreMornings, scoreToday } from '@/test/builders/mornings';
import {
  buildBaselineSamples,
  buildHistorySamples,
  buildHourlySamples,
  buildNightSamples,
  buildSleep,
} from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

import { addDays, listDates } from '../calendar';

function getNightCounts(reading) {
  return reading.inputs.map(({ baselineNights }) => baselineNights);
}

/** Last night has an HRV of 56, after 14 nights with a median of 50 and a MAD of 4. */
function scoreVariedHrv() {
  const values = [40, 42, 44, 46, 46, 48, 49, 51, 52, 54, 54, 56, 58, 90];
  const baseline = listDates(YESTERDAY, 14).flatMap((date, index) =>
    buildNightSamples({ date, hrv: [values[index]] }),
  );
  const samples = [...baseline, ...buildNightSamples({ hrv: [56] })];
  return getInput(scoreToday({ samples }), 'hrv');
}

describe('statistics', () => {
  test('stores the median and the median absolute deviation', () => {
    expect(scoreVariedHrv()).toMatchObject({ baseline: 50, mad: 4 });
  });

  test('z is (value - median) / (1.4826 * MAD)', () => {
    expect(scoreVariedHrv().deviationZ).toBeCloseTo(6 / (1.4826 * 4), 9);
  });

  test('the normal range is the median plus or minus half of 1.4826 * MAD', () => {
    expect(scoreVariedHrv().normalRange).toEqual({
      min: expect.closeTo(47.0348, 9),
      max: expect.closeTo(52.9652, 9),
    });
  });

  test.each([
    ['hrv', { hrv: [51] }],
    ['rhr', { rhr: 56 }],
    ['sleep', { sleepMin: 490 }],
  ])('a steady %s uses the minimum MAD for z, and stores a MAD of 0', (input, night) => {
    const result = getInput(scoreToday({ samples: buildHistorySamples(night) }), input);
    expect(result).toMatchObject({ mad: 0, deviationZ: expect.closeTo(1 / 1.4826, 9) });
  });
});

describe('nights', () => {
  test('13 nights are too few', () => {
    const samples = [...buildBaselineSamples(13), ...buildNightSamples()];
    expect(scoreToday({ samples })).toMatchObject({
      state: 'insufficient',
      reasonCode: 'insufficientBaseline',
      score: null,
    });
  });

  test('14 nights are enough', () => {
    expect(
      scoreToday({ samples: [...buildBaselineSamples(14), ...buildNightSamples()] }).score,
    ).toBe(62);
  });

  test('covers the 60 calendar nights before the date', () => {
    const samples = [...buildBaselineSamples(80), ...buildNightSamples()];
    expect(getNightCounts(scoreToday({ samples }))).toEqual([60, 60, 60]);
  });

  test('does not reach further back to make up for a gap', () => {
    const samples = buildBaselineSamples(30, { date: addDays(TODAY, -51) });
    expect(getNightCounts(scoreToday({ samples }))).toEqual([10, 10, 10]);
  });

  test('is missing until every input has 14 nights of its own', () => {
    const reading = scoreToday({
      samples: [
        ...buildBaselineSamples(7, { date: addDays(YESTERDAY, -13), rhr: null }),
        ...buildBaselineSamples(13),
        ...buildNightSamples(),
      ],
    });
    expect(getNightCounts(reading)).toEqual([20, 13, 20]);
    expect(reading.reasonCode).toBe('insufficientBaseline');
  });

  test.each([
    ['the watch off', buildHourlySamples('heartRate', toMs('05:00', YESTERDAY), 2)],
    ['most sleep after noon', [buildSleep(toMs('12:00', YESTERDAY), toMs('17:00', YESTERDAY))]],
  ])('a night with %s adds no sleep value', (_, extraSamples) => {
    const samples = [...buildNightSamples({ date: YESTERDAY, sleepMin: 120 }), ...extraSamples];
    expect(getNightCounts(scoreToday({ samples }))).toEqual([1, 1, 0]);
  });

  test('uses stored values when a later read is empty', () => {
    const samples = buildNightSamples({ date: TOMORROW });
    const mornings = scoreMornings({
      stored: scoreMornings(),
      samples,
      nowMs: toMs('08:00', TOMORROW),
    });
    expect(getNightCounts(getMorning(mornings, TOMORROW).reading)).toEqual([21, 21, 21]);
  });
});

describe('reset', () => {
  test('mornings from the reset date on use only nights from that date on', () => {
    const reading = scoreToday({ baselineResetAt: addDays(TODAY, -5) });
    expect(getNightCounts(reading)).toEqual([5, 5, 5]);
  });

  test('scores resume after 14 nights', () => {
    expect(scoreToday({ baselineResetAt: addDays(TODAY, -13) }).score).toBeNull();
    expect(scoreToday({ baselineResetAt: addDays(TODAY, -14) }).score).toBe(62);
  });

  test("a reset dated tomorrow keeps today's score", () => {
    const reading = scoreToday({ stored: scoreMornings(), baselineResetAt: TOMORROW });
    expect(reading).toMatchObject({ score: 62, baselineResetAt: null });
  });

  test('an earlier morning keeps the reset date that it was computed with', () => {
    const firstResetAt = addDays(TODAY, -5);
    const stored = scoreMornings({ baselineResetAt: firstResetAt });
    expect(scoreToday({ stored, baselineResetAt: TOMORROW })).toMatchObject({
      baselineResetAt: firstResetAt,
      reasonCode: 'insufficientBaseline',
    });
  });
});
