import { buildHourlySamples, buildHrv, buildSleep } from '@/test/builders/samples';
import { TODAY, toMs, YESTERDAY } from '@/test/builders/time';

import { FakeClock } from '../FakeClock';
import { FakeHealthSource } from '../FakeHealthSource';

/** Reads today's samples of the first sample's type. */
function readSamples(samples, { time = '23:00', timeZone = 'UTC' } = {}) {
  const source = new FakeHealthSource(samples, new FakeClock(toMs(time), timeZone));
  return source.getSamples(samples[0].type, toMs('00:00'), toMs('23:59'));
}

test.each([
  [{}, '01:00:59', 0],
  [{}, '01:01', 1],
  [{ createdAt: toMs('07:00') }, '06:59', 0],
  [{ createdAt: toMs('07:00') }, '07:00', 1],
  [{ deletedAt: toMs('09:00') }, '08:59', 1],
  [{ deletedAt: toMs('09:00') }, '09:00', 0],
])('a sample that ends at 01:01 with %j is read at %s %i times', async (fields, time, count) => {
  expect(await readSamples([buildHrv(toMs('01:00'), 50, fields)], { time })).toHaveLength(count);
});

test('returns the samples that overlap the range', async () => {
  const overlapping = buildSleep(toMs('23:00', YESTERDAY), toMs('07:00'));
  const earlier = buildSleep(toMs('19:00', YESTERDAY), toMs('20:00', YESTERDAY));

  expect(await readSamples([overlapping, earlier])).toEqual([overlapping]);
});

test('sums energy by the local hour in which it starts', async () => {
  const samples = ['09:05', '09:55', '10:00'].flatMap((time) =>
    buildHourlySamples('activeEnergy', Date.parse(`${TODAY}T${time}+05:30`), 1, 10),
  );
  expect(await readSamples(samples, { timeZone: 'Asia/Kolkata' })).toMatchObject([
    { start: Date.parse(`${TODAY}T09:00+05:30`), value: 20 },
    { start: Date.parse(`${TODAY}T10:00+05:30`), value: 10 },
  ]);
});

test('counts equal energy samples once', async () => {
  const [sample] = buildHourlySamples('activeEnergy', toMs('09:00'), 1, 10);

  expect(await readSamples([sample, { ...sample, id: 'copy' }])).toMatchObject([{ value: 10 }]);
});
