import { summarizeSamples } from '@/test/builders/mornings';
import { buildHourlySamples, buildNightSamples, buildSleep } from '@/test/builders/samples';
import { TODAY, toMs, YESTERDAY } from '@/test/builders/time';

import { listDates } from '../calendar';
import { computeWakeModel, getMorningRefreshTime } from '../wake-model';

function buildNights(wakeTimes) {
  return listDates(TODAY, wakeTimes.length).map((date, index) =>
    summarizeSamples(buildNightSamples({ date, wakeTime: wakeTimes[index] }), date),
  );
}

function getWakeTimes(samples) {
  return computeWakeModel([summarizeSamples(samples)]).recentWakeTimes;
}

test.each([
  [['06:00', '11:00', '06:30'], '06:30'],
  [['06:00', '07:00'], '06:30'],
  [[], '07:00'],
])('the wake times %j predict %s', (wakeTimes, predictedWake) => {
  expect(computeWakeModel(buildNights(wakeTimes)).predictedWake).toBe(predictedWake);
});

test('keeps the last 14 wake times', () => {
  const wakeTimes = ['09:00', ...Array(13).fill('06:00'), '08:00'];
  expect(computeWakeModel(buildNights(wakeTimes)).recentWakeTimes).toEqual(wakeTimes.slice(1));
});

test('a later nap does not move the wake time', () => {
  const nap = buildSleep(toMs('10:30'), toMs('11:00'));
  expect(getWakeTimes([...buildNightSamples(), nap])).toEqual(['07:00']);
});

test('the main sleep continues after a short waking', () => {
  const samples = [
    buildSleep(toMs('00:00'), toMs('05:00')),
    buildSleep(toMs('05:20'), toMs('06:45')),
  ];
  expect(getWakeTimes(samples)).toEqual(['06:45']);
});

test('an evening nap gives no wake time', () => {
  expect(getWakeTimes([buildSleep(toMs('19:00', YESTERDAY), toMs('20:00', YESTERDAY))])).toEqual(
    [],
  );
});

test('a night on which the watch stopped gives no wake time', () => {
  const heartRate = buildHourlySamples('heartRate', toMs('00:00'), 1);
  expect(getWakeTimes([buildSleep(toMs('00:00'), toMs('00:40')), ...heartRate])).toEqual([]);
});

test("a wake time is in the night's stored time zone", () => {
  const [night] = buildNights(['07:00']);
  const window = { ...night.window, utcOffsetMin: 90 };
  expect(computeWakeModel([{ ...night, window }]).predictedWake).toBe('08:30');
});

test.each([
  ['06:30', '05:00', '06:30'],
  ['04:30', '05:00', '05:00'],
])('a wake at %s and "Not before" %s refresh at %s', (predictedWake, notBefore, expected) => {
  expect(getMorningRefreshTime({ recentWakeTimes: [], predictedWake }, notBefore)).toBe(expected);
});
