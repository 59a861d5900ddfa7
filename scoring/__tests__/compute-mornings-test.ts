import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import { getInput, getMorning, scoreMornings, scoreToday } from '@/test/builders/mornings';
import { buildHistorySamples, buildHourlySamples, buildSleep } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

import { listDates } from '../calendar';

/** Runs one refresh for each `[time, night, options]`, and returns today's last reading. */
function scoreInSequence(...refreshes) {
  const mornings = refreshes.reduce(
    (stored, [time, night, options]) =>
      scoreMornings({ stored, nowMs: toMs(time), samples: buildHistorySamples(night), ...options }),
    [],
  );
  return getMorning(mornings).reading;
}

describe('range', () => {
  test('is today and the 89 nights before it, oldest first', () => {
    expect(scoreMornings().map(({ reading }) => reading.date)).toEqual(listDates(TODAY, 90));
  });
});

describe('pending', () => {
  test('today is pending before "Not before", and stores no window', () => {
    expect(getMorning(scoreMornings({ nowMs: toMs('04:59') }))).toMatchObject({
      reading: { state: 'pending', score: null },
      night: null,
    });
  });

  test('today is computed at "Not before"', () => {
    expect(scoreToday({ notBefore: '07:30', nowMs: toMs('07:30') }).score).toBe(62);
  });

  test('earlier nights are computed at any hour', () => {
    expect(getMorning(scoreMornings({ nowMs: toMs('00:10') }), YESTERDAY).reading.score).toBe(62);
  });

  test('a later "Not before" does not withdraw a score', () => {
    expect(scoreInSequence(['08:00'], ['08:05', {}, { notBefore: '10:00' }]).score).toBe(62);
  });

  test('a failed read yields only a pending reading for today', () => {
    expect(scoreMornings({ samples: null })).toMatchObject([
      { reading: { date: TODAY, state: 'pending' } },
    ]);
  });

  test('a failed read yields nothing if today has a reading', () => {
    expect(scoreMornings({ samples: null, stored: scoreMornings() })).toEqual([]);
  });
});

describe('before the window ends', () => {
  test('a replaced resting HR is used', () => {
    expect(scoreInSequence(['07:30'], ['11:30', { rhr: 57 }])).toMatchObject({
      score: 49,
      isFrozen: false,
    });
  });

  test('deleted sleep is removed', () => {
    expect(scoreInSequence(['07:30'], ['11:59', { sleepMin: 420 }]).score).toBe(54);
  });

  test('a new sleep target is used', () => {
    expect(scoreInSequence(['07:30'], ['11:30', {}, { sleepTargetMin: 420 }]).score).toBe(70);
  });
});

describe('a scored reading after the window ends', () => {
  test('is frozen by the first successful read', () => {
    expect(scoreInSequence(['07:30'], ['12:00'])).toMatchObject({ score: 62, isFrozen: true });
  });

  test('ignores a late HRV reading and a new target', () => {
    const lateRefresh = ['13:00', { hrv: [50, 50, 50, 90] }, { sleepTargetMin: 420 }];
    expect(scoreInSequence(['07:30'], lateRefresh)).toMatchObject({ hrvReadings: 3, score: 62 });
  });

  test('is recomputed with its own target if that read finds more sleep', () => {
    const reading = scoreInSequence(
      ['05:10', { sleepMin: 300 }],
      ['14:00', {}, { sleepTargetMin: 420 }],
    );
    expect(reading).toMatchObject({ score: 62, sleepTargetMin: 480, isFrozen: true });
  });

  test.each([
    ['hrv', { hrv: [] }],
    ['rhr', { rhr: null }],
  ])('is recomputed if that read finds the missing %s', (_, night) => {
    expect(scoreInSequence(['07:30', night], ['14:00']).confidence).toBe('medium');
  });

  test('is frozen at once if it is first scored then', () => {
    expect(scoreToday({ nowMs: toMs('12:00') }).isFrozen).toBe(true);
  });

  test('is not changed by more sleep once it is frozen', () => {
    expect(scoreInSequence(['12:30'], ['15:00', { sleepMin: 540 }]).score).toBe(62);
  });

  test('is not changed by a baseline reset once it is frozen', () => {
    expect(scoreInSequence(['12:30'], ['15:00', {}, { baselineResetAt: YESTERDAY }]).score).toBe(
      62,
    );
  });
});

describe('a reading without a score after the window ends', () => {
  test('is not frozen', () => {
    expect(scoreInSequence(['13:00', { sleepMin: 0 }]).isFrozen).toBe(false);
  });

  test('is scored when sleep syncs late', () => {
    expect(scoreInSequence(['13:00', { sleepMin: 0 }], ['20:00']).score).toBe(62);
  });

  test('keeps its values after an empty read', () => {
    const { inputs, reasonCode } = scoreInSequence(
      ['07:30', { hrv: [48], sleepMin: 0 }],
      ['14:00', {}, { samples: [] }],
    );
    expect(inputs.map(({ value }) => value)).toEqual([48, 55, null]);
    expect(reasonCode).toBe('missingSleep');
  });

  test.each([
    ['sleep', 'more minutes', { hrv: [], rhr: null }, { sleepMin: 500 }, 500],
    ['sleep', 'fewer minutes', { hrv: [], rhr: null }, { sleepMin: 400 }, 480],
    ['hrv', 'more readings', { sleepMin: 0 }, { hrv: [40, 40, 40, 40] }, 40],
    ['hrv', 'as many readings', { sleepMin: 0 }, { hrv: [40, 40, 40] }, 50],
    ['rhr', 'a first value', { sleepMin: 0, rhr: null }, { rhr: 60 }, 60],
    ['rhr', 'another value', { sleepMin: 0 }, { rhr: 60 }, 55],
  ])('only gains: %s with %s', (input, _, night, changes, value) => {
    const reading = scoreInSequence(['13:00', night], ['14:00', { ...night, ...changes }]);
    expect(getInput(reading, input).value).toBe(value);
  });

  test.each([
    ['insufficientWearTime', buildHourlySamples('heartRate', toMs('00:00'), 2)],
    ['sleepOutsideWindow', [buildSleep(toMs('12:00'), toMs('17:00'))]],
  ])('keeps the reason %s when its samples disappear', (reasonCode, extraSamples) => {
    const samples = [...buildHistorySamples({ sleepMin: 100 }), ...extraSamples];
    const reading = scoreInSequence(['18:00', {}, { samples }], ['19:00', { sleepMin: 100 }]);
    expect(reading.reasonCode).toBe(reasonCode);
  });

  test('is scored when more wear time arrives', () => {
    const [early, late] = [2, 6].map((hourCount) => ({
      samples: [
        ...buildHistorySamples({ sleepMin: 100 }),
        ...buildHourlySamples('heartRate', toMs('00:00'), hourCount),
      ],
    }));
    expect(scoreInSequence(['13:00', {}, early], ['14:00', {}, late]).score).toBe(42);
  });
});

describe('travel', () => {
  const stored = scoreMornings();
  const inAuckland = scoreMornings({
    stored,
    nowMs: Date.parse(`${TOMORROW}T08:00+13:00`),
    getUtcOffsetMin: createOffsetLookup('Pacific/Auckland'),
  });

  test('a stored night stays the same in another time zone', () => {
    expect(getMorning(inAuckland).night).toEqual(getMorning(stored).night);
  });

  test("the next window starts at the stored night's end", () => {
    expect(getMorning(inAuckland, TOMORROW).night.window.start).toBe(toMs('12:00'));
  });
});
