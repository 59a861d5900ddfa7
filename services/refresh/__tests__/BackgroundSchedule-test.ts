import { launchApp } from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs } from '@/test/builders/time';

/** The wearer wakes at 06:40. */
async function getScheduledMs({ time, hasLastNight = false, notBefore = '05:00' }) {
  const samples = buildBaselineSamples(20, {
    wakeTime: '06:40',
    ...(hasLastNight && { date: TODAY }),
  });
  const { device } = await launchApp({ nowMs: toMs(time), samples, settings: { notBefore } });
  return device.backgroundScheduler.scheduledMs;
}

test('is requested for the predicted wake time', async () => {
  expect(await getScheduledMs({ time: '01:00' })).toBe(toMs('06:40'));
});

test('is requested for "Not before" if that is later', async () => {
  expect(await getScheduledMs({ time: '01:00', notBefore: '07:15' })).toBe(toMs('07:15'));
});

test('is requested for tomorrow once today has a score', async () => {
  expect(await getScheduledMs({ time: '08:00', hasLastNight: true })).toBe(toMs('06:40', TOMORROW));
});

test('is retried after 30 minutes while today has no score', async () => {
  expect(await getScheduledMs({ time: '08:00' })).toBe(toMs('08:30'));
});

test('is not retried after noon', async () => {
  expect(await getScheduledMs({ time: '11:45' })).toBe(toMs('06:40', TOMORROW));
});
