import { createOffsetLookup } from '@/dev/fakes/FakeClock';
import { getMorning, scoreMornings, summarizeSamples } from '@/test/builders/mornings';
import { buildHourlySamples, buildHrv, buildRhr, buildSleep } from '@/test/builders/samples';
import { TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

import { hasOnlyInBedSamples } from '../sleep-checks';

describe('HRV', () => {
  test('is the mean of the readings, asleep or awake', () => {
    const { hrv } = summarizeSamples([
      buildSleep(toMs('00:00'), toMs('07:00')),
      buildHrv(toMs('03:00'), 40),
      buildHrv(toMs('04:00'), 41),
      buildHrv(toMs('10:00'), 99),
    ]);
    expect(hrv.meanMs).toBe(60);
  });

  test('uses the readings that start in the half-open window', () => {
    const starts = [
      toMs('17:59:30', YESTERDAY),
      toMs('18:00', YESTERDAY),
      toMs('11:59:30'),
      toMs('12:00'),
    ];
    const { hrv } = summarizeSamples(starts.map((start) => buildHrv(start)));
    expect(hrv.readingTimes).toEqual([starts[1], starts[2]]);
  });

  test.each([
    [0, 1],
    [89, 1],
    [90, 2],
    [300, 5],
  ])('a reading of %i s covers %i min', (seconds, coverageMin) => {
    const start = toMs('03:00');
    const { hrv } = summarizeSamples([buildHrv(start, 50, { end: start + seconds * 1000 })]);
    expect(hrv.coverageMin).toBe(coverageMin);
  });

  test('coverage rounds each reading before it adds them', () => {
    const starts = [toMs('01:00'), toMs('02:00')];
    const samples = starts.map((start) => buildHrv(start, 50, { end: start + 80_000 }));
    expect(summarizeSamples(samples).hrv.coverageMin).toBe(2);
  });

  test('ignores another app when the watch has a reading', () => {
    const samples = [buildHrv(toMs('02:00'), 50), buildHrv(toMs('03:00'), 120, { source: 'Ring' })];
    expect(summarizeSamples(samples).hrv).toMatchObject({ meanMs: 50, sources: ['Apple Watch'] });
  });

  test("uses another app when only the night's resting HR is from the watch", () => {
    const samples = [buildRhr(toMs('02:00')), buildHrv(toMs('03:00'), 120, { source: 'Ring' })];
    expect(summarizeSamples(samples).hrv.meanMs).toBe(120);
  });

  test('counts equal samples once, whatever their ids', () => {
    const sample = buildHrv(toMs('02:00'), 40);
    const samples = [sample, { ...sample, id: 'copy' }, buildHrv(toMs('03:00'), 60)];
    expect(summarizeSamples(samples).hrv.meanMs).toBe(50);
  });

  test.each([0.9, 500.1, NaN, Infinity])('discards the value %d', (value) => {
    expect(summarizeSamples([buildHrv(toMs('02:00'), value)]).hrv).toBeNull();
  });

  test.each([1, 500])('keeps the value %d', (value) => {
    expect(summarizeSamples([buildHrv(toMs('02:00'), value)]).hrv.meanMs).toBe(value);
  });

  test('discards a sample whose end precedes its start', () => {
    expect(summarizeSamples([buildHrv(toMs('02:00'), 50, { end: toMs('01:00') })]).hrv).toBeNull();
  });
});

describe('resting HR', () => {
  test('is the sample with the latest end', () => {
    const samples = [buildRhr(toMs('06:00'), 52), buildRhr(toMs('21:00', YESTERDAY), 58)];
    expect(summarizeSamples(samples).rhr.bpm).toBe(52);
  });

  test('is the highest value among samples with the same end', () => {
    const samples = [58, 61, 55].map((value) => buildRhr(toMs('06:00'), value));
    expect(summarizeSamples(samples).rhr.bpm).toBe(61);
  });

  test('may end up to 6 hours before the window', () => {
    expect(summarizeSamples([buildRhr(toMs('12:00', YESTERDAY), 58)]).rhr.bpm).toBe(58);
    expect(summarizeSamples([buildRhr(toMs('11:59', YESTERDAY), 58)]).rhr).toBeNull();
  });

  test('belongs to the next morning if it ends at noon or later', () => {
    const samples = [buildRhr(toMs('12:00'), 70)];
    expect(summarizeSamples(samples).rhr).toBeNull();
    expect(summarizeSamples(samples, TOMORROW).rhr.bpm).toBe(70);
  });

  test('ignores a later sample of another app when the watch has one', () => {
    const samples = [buildRhr(toMs('01:00'), 55), buildRhr(toMs('07:00'), 48, { source: 'Ring' })];
    expect(summarizeSamples(samples).rhr.bpm).toBe(55);
  });

  test.each([24, 151])('discards the value %d', (value) => {
    expect(summarizeSamples([buildRhr(toMs('02:00'), value)]).rhr).toBeNull();
  });

  test.each([25, 150])('keeps the value %d', (value) => {
    expect(summarizeSamples([buildRhr(toMs('02:00'), value)]).rhr.bpm).toBe(value);
  });
});

describe('sleep', () => {
  test.each(['asleepUnspecified', 'asleepCore', 'asleepDeep', 'asleepREM'])(
    'counts %s',
    (stage) => {
      const { sleep } = summarizeSamples([buildSleep(toMs('01:00'), toMs('02:00'), { stage })]);
      expect(sleep.minutes).toBe(60);
    },
  );

  test.each(['inBed', 'awake', undefined])('is no data with only the stage %s', (stage) => {
    const { sleep } = summarizeSamples([buildSleep(toMs('01:00'), toMs('02:00'), { stage })]);
    expect(sleep).toBeNull();
  });

  test('is the union of all sources', () => {
    const { sleep } = summarizeSamples([
      buildSleep(toMs('00:00'), toMs('06:00')),
      buildSleep(toMs('01:00'), toMs('02:00'), { source: 'Ring' }),
      buildSleep(toMs('05:00'), toMs('07:00'), { source: 'Ring' }),
    ]);
    expect(sleep).toEqual({
      minutes: 420,
      intervals: [{ start: toMs('00:00'), end: toMs('07:00') }],
    });
  });

  test('is clipped at 18:00', () => {
    const samples = [buildSleep(toMs('17:00', YESTERDAY), toMs('18:30', YESTERDAY))];
    expect(summarizeSamples(samples).sleep.minutes).toBe(30);
  });

  test('is clipped at noon, and the rest is sleep after the window', () => {
    const night = summarizeSamples([buildSleep(toMs('05:00'), toMs('13:00'))]);
    expect(night).toMatchObject({ sleep: { minutes: 420 }, sleepAfterWindowMin: 60 });
  });

  test('counts only 6 hours after the window', () => {
    const night = summarizeSamples([buildSleep(toMs('17:00'), toMs('20:00'))]);
    expect(night.sleepAfterWindowMin).toBe(60);
  });

  test('is not rounded', () => {
    expect(summarizeSamples([buildSleep(toMs('01:00'), toMs('01:10:30'))]).sleep.minutes).toBe(
      10.5,
    );
  });

  test('is no data, not 0 minutes, with only an empty sample', () => {
    expect(summarizeSamples([buildSleep(toMs('01:00'), toMs('01:00'))]).sleep).toBeNull();
  });

  test('23:00 to 06:00 is 8 hours on the night that daylight saving ends', () => {
    const mornings = scoreMornings({
      samples: [
        buildSleep(Date.parse('2026-10-24T23:00+02:00'), Date.parse('2026-10-25T06:00+01:00')),
      ],
      nowMs: Date.parse('2026-10-25T07:30+01:00'),
      getUtcOffsetMin: createOffsetLookup('Europe/Berlin'),
    });
    expect(getMorning(mornings, '2026-10-25').night.sleep.minutes).toBe(480);
  });

  test('a night with time in bed is recognised only if it has no sleep', () => {
    const inBed = buildSleep(toMs('00:00'), toMs('07:00'), { stage: 'inBed' });
    const asleep = buildSleep(toMs('01:00'), toMs('06:00'));
    expect(hasOnlyInBedSamples(summarizeSamples([inBed]))).toBe(true);
    expect(hasOnlyInBedSamples(summarizeSamples([inBed, asleep]))).toBe(false);
    expect(hasOnlyInBedSamples(summarizeSamples([]))).toBe(false);
  });
});

describe('wear', () => {
  test('counts the hours from 00:00 to 06:00 that have a heart-rate sample', () => {
    const samples = buildHourlySamples('heartRate', toMs('20:00', YESTERDAY), 14);
    expect(summarizeSamples(samples).wornHourCount).toBe(6);
  });

  test('counts an hour with two samples once', () => {
    const samples = ['01:00', '01:30'].flatMap((time) =>
      buildHourlySamples('heartRate', toMs(time), 1),
    );
    expect(summarizeSamples(samples).wornHourCount).toBe(1);
  });

  test('is unknown if no heart-rate sample starts in the window', () => {
    const samples = buildHourlySamples('heartRate', toMs('12:00'), 3);
    expect(summarizeSamples(samples).wornHourCount).toBeNull();
  });
});
