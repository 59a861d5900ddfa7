import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import { buildHourlySamples } from '@/test/builders/samples';
import { getUtcOffsetMin, TODAY, toMs, YESTERDAY } from '@/test/builders/time';

import { listDates } from '../calendar';
import { computeActivity, shouldReplaceActivity } from '../day-activity';

function computeYesterday({ wornHourCount = 24, energyHourCount = 10 }) {
  const start = toMs('00:00', YESTERDAY);
  const samples = [
    ...buildHourlySamples('heartRate', start, wornHourCount),
    ...buildHourlySamples('activeEnergy', start, energyHourCount, 30),
  ];
  return computeActivity(samples, TODAY, getUtcOffsetMin).at(-1);
}

describe('computeActivity', () => {
  test('covers the 90 completed days before today', () => {
    const days = computeActivity([], TODAY, getUtcOffsetMin);
    expect(days.map(({ date }) => date)).toEqual(listDates(YESTERDAY, 90));
  });

  test('sums the energy of a day with 12 worn hours', () => {
    expect(computeYesterday({ wornHourCount: 12 })).toEqual({
      date: YESTERDAY,
      activeKcal: 300,
      wornHours: 12,
      blank: false,
    });
  });

  test('leaves a day with 11 worn hours blank', () => {
    expect(computeYesterday({ wornHourCount: 11 })).toMatchObject({
      activeKcal: null,
      blank: true,
    });
  });

  test('has no energy, not 0 kcal, for a worn day without an energy sample', () => {
    expect(computeYesterday({ energyHourCount: 0 })).toMatchObject({
      activeKcal: null,
      blank: false,
    });
  });

  test('a day runs from local midnight to midnight, also when it has 25 hours', () => {
    const samples = buildHourlySamples('heartRate', Date.parse('2026-10-24T22:00+02:00'), 30);
    const days = computeActivity(samples, '2026-10-26', createOffsetLookup('Europe/Berlin'));
    expect(days.slice(-2).map(({ wornHours }) => wornHours)).toEqual([2, 25]);
  });
});

describe('shouldReplaceActivity', () => {
  const stored = { date: YESTERDAY, activeKcal: 300, wornHours: 20, blank: false };

  test.each([
    [{ wornHours: 21 }, true],
    [{ activeKcal: 301 }, true],
    [{}, false],
    [{ activeKcal: 200, wornHours: 19 }, false],
    [{ activeKcal: null, wornHours: 0, blank: true }, false],
    [{ activeKcal: null, wornHours: 21 }, false],
  ])('a later read with %j gives %s', (changes, expected) => {
    expect(shouldReplaceActivity(stored, { ...stored, ...changes })).toBe(expected);
  });
});
