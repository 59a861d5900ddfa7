import fc from 'fast-check';

import { scoreMornings, scoreToday } from '@/test/builders/mornings';
import {
  buildHourlySamples,
  buildHrv,
  buildNightSamples,
  buildRhr,
  buildSleep,
} from '@/test/builders/samples';
import { toMs, YESTERDAY } from '@/test/builders/time';

import { listDates, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';
import { SLEEP_STAGES } from '../types';

fc.configureGlobal({ seed: 20260310, numRuns: 40 });

const hrvValue = fc.integer({ min: 60, max: 2900 }).map((tenths) => tenths / 10);
const completeNight = fc.record({
  hrv: fc.array(hrvValue, { minLength: 1, maxLength: 5 }),
  rhr: fc.integer({ min: 44, max: 94 }),
  sleepMin: fc.integer({ min: 30, max: 660 }),
});

const baselineSamples = fc
  .array(completeNight, { minLength: 14, maxLength: 24 })
  .map((nights) =>
    listDates(YESTERDAY, nights.length).flatMap((date, index) =>
      buildNightSamples({ ...nights[index], date }),
    ),
  );

// Whole hours make equal starts and ends, and so ties, frequent.
const timestamp = fc
  .integer({ min: -14, max: 18 })
  .map((hour) => toMs('00:00') + hour * MS_PER_HOUR);
const source = fc.constantFrom('Apple Watch', 'Ring', 'Strap');
const anyValue = fc.oneof(hrvValue, fc.double());
const anySample = fc.oneof(
  fc
    .tuple(timestamp, anyValue, source)
    .map(([start, value, source]) => buildHrv(start, value, { source })),
  fc
    .tuple(timestamp, anyValue, source)
    .map(([end, value, source]) => buildRhr(end, value, { source })),
  fc
    .tuple(timestamp, fc.integer({ min: -60, max: 600 }), fc.constantFrom(...SLEEP_STAGES))
    .map(([start, minutes, stage]) =>
      buildSleep(start, start + minutes * MS_PER_MINUTE, { stage }),
    ),
  timestamp.map((start) => buildHourlySamples('heartRate', start, 1)[0]),
);

const anyRefresh = fc.record({
  samples: fc
    .tuple(baselineSamples, fc.array(anySample, { maxLength: 40, size: 'max' }))
    .map((groups) => groups.flat()),
  nowMs: fc.integer({ min: toMs('00:00'), max: toMs('23:59') }),
  sleepTargetMin: fc.integer({ min: 240, max: 720 }),
});

test('the score is an integer from 0 to 100 if the reading is scored, and null otherwise', () => {
  const validScores = Array.from({ length: 101 }, (_, score) => score);
  fc.assert(
    fc.property(anyRefresh, (refresh) => {
      for (const { reading } of scoreMornings(refresh).slice(-10)) {
        expect(reading.state === 'scored' ? validScores : [null]).toContain(reading.score);
      }
    }),
  );
});

test('sample order and duplicates change nothing', () => {
  const refreshWithVariant = anyRefresh.chain((refresh) => {
    const samples = [...refresh.samples, ...refresh.samples.filter((_, index) => index % 3 === 0)];
    return fc.tuple(
      fc.constant(refresh),
      fc.shuffledSubarray(samples, { minLength: samples.length }),
    );
  });
  fc.assert(
    fc.property(refreshWithVariant, ([refresh, samples]) => {
      expect(scoreToday({ ...refresh, samples })).toEqual(scoreToday(refresh));
    }),
  );
});

test('active energy changes no reading', () => {
  fc.assert(
    fc.property(anyRefresh, timestamp, fc.nat(2000), (refresh, start, kcal) => {
      const samples = [...refresh.samples, ...buildHourlySamples('activeEnergy', start, 12, kcal)];
      expect(scoreToday({ ...refresh, samples })).toEqual(scoreToday(refresh));
    }),
  );
});

test('a second refresh with the same samples changes nothing', () => {
  fc.assert(
    fc.property(anyRefresh, (refresh) => {
      const stored = scoreMornings(refresh);
      expect(scoreToday({ ...refresh, stored })).toEqual(stored.at(-1).reading);
    }),
  );
});

test.each([
  ['higher HRV', (night, step) => ({ hrv: night.hrv.map((value) => value + step) })],
  ['lower resting HR', (night, step) => ({ rhr: night.rhr - step })],
  ['more sleep', (night, step) => ({ sleepMin: night.sleepMin + step * 5 })],
])('%s never lowers a score', (_, improveNight) => {
  const step = fc.integer({ min: 1, max: 19 });
  fc.assert(
    fc.property(baselineSamples, completeNight, step, (baseline, night, step) => {
      const [before, after] = [night, { ...night, ...improveNight(night, step) }].map(
        (options) => scoreToday({ samples: [...baseline, ...buildNightSamples(options)] }).score,
      );
      expect(after).toBeGreaterThanOrEqual(before);
    }),
  );
});

test('the whole points add up to the score, and each is within 1 of its exact value', () => {
  fc.assert(
    fc.property(baselineSamples, completeNight, (baseline, night) => {
      const { score, inputs } = scoreToday({ samples: [...baseline, ...buildNightSamples(night)] });
      const visibleSum = inputs.reduce((sum, { wholePoints }) => sum + wholePoints, 62);
      expect(Math.max(0, visibleSum)).toBe(score);
      for (const { points, wholePoints } of inputs) {
        expect(Math.abs(points - wholePoints)).toBeLessThan(1);
      }
    }),
  );
});
