import { buildDevice, getReading, launchApp, launchOnDevice, refreshAt } from '@/test/builders/app';
import { getMorning, scoreMornings } from '@/test/builders/mornings';
import { buildBaselineSamples, buildHistorySamples } from '@/test/builders/samples';
import { buildWatchReading } from '@/test/builders/storage';
import { toMs, YESTERDAY } from '@/test/builders/time';
import swiftReading from '@/test/vectors/watch-reading.json';

/** The watch scored 54 this morning. */
const WATCH_MORNING = getMorning(
  scoreMornings({ samples: buildHistorySamples({ sleepMin: 420 }), nowMs: toMs('07:05') }),
);

async function launchWithWatchMorning({
  morning = WATCH_MORNING,
  readBehavior = 'locked',
  ...options
} = {}) {
  const device = await buildDevice(options);
  device.healthSource.readBehavior = readBehavior;
  device.syncChannel.watchReadings = [await buildWatchReading(morning, device)];
  return launchOnDevice(device);
}

describe("the watch's reading", () => {
  test('is adopted with its hash while the phone cannot read Health', async () => {
    const app = await launchWithWatchMorning();
    const [{ hash }] = app.device.syncChannel.watchReadings;

    expect(getReading(app)).toMatchObject({ score: 54, computedOn: 'watch', hash });
  });

  test("is recomputed from the phone's samples before noon", async () => {
    const app = await launchWithWatchMorning({ readBehavior: 'succeed' });

    expect(getReading(app)).toMatchObject({ score: 62, computedOn: 'phone' });
    expect(getReading(app).notes).toContain('Was 54 until more sleep arrived.');
  });

  test('is frozen after noon if the phone finds no more data', async () => {
    const app = await launchWithWatchMorning({
      readBehavior: 'succeed',
      samples: buildBaselineSamples(),
      nowMs: toMs('13:00'),
    });
    expect(getReading(app)).toMatchObject({ score: 54, computedOn: 'watch', isFrozen: true });
  });

  test("does not replace the phone's score", async () => {
    const app = await launchApp();
    app.device.syncChannel.watchReadings = [await buildWatchReading(WATCH_MORNING, app.device)];
    app.device.healthSource.readBehavior = 'locked';
    await refreshAt(app, toMs('09:00'));

    expect(getReading(app)).toMatchObject({ score: 62, computedOn: 'phone' });
  });

  test('is not adopted if it ignores a baseline reset', async () => {
    const app = await launchWithWatchMorning({ settings: { baselineResetAt: YESTERDAY } });
    expect(getReading(app).state).toBe('pending');
  });

  test.each([
    ['a score out of range', { reading: { ...WATCH_MORNING.reading, score: 140 } }],
    ['no inputs', { reading: { ...WATCH_MORNING.reading, inputs: [] } }],
    ['no night', { night: null }],
    ["another date's night", { night: { ...WATCH_MORNING.night, date: YESTERDAY } }],
  ])('is not adopted with %s', async (_, changes) => {
    const app = await launchWithWatchMorning({ morning: { ...WATCH_MORNING, ...changes } });
    expect(getReading(app).state).toBe('pending');
  });
});

test('a reading that Swift wrote is adopted whole, and the phone computes the same hash', async () => {
  const morning = JSON.parse(swiftReading.json);
  const device = await buildDevice({
    timeZone: 'Europe/Berlin',
    nowMs: morning.reading.computedAt,
  });
  device.healthSource.readBehavior = 'locked';
  device.syncChannel.watchReadings = [swiftReading];
  const { controller } = await launchOnDevice(device);

  expect(controller.store.getState().mornings).toEqual([morning]);
});

test('the phone scores although a reading from the watch is not JSON', async () => {
  const device = await buildDevice();
  device.syncChannel.watchReadings = [{ date: YESTERDAY, hash: '', json: '{"reading":' }];

  expect(getReading(await launchOnDevice(device)).score).toBe(62);
});

test("the phone scores although the watch's readings cannot be read", async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const device = await buildDevice();
  jest.spyOn(device.syncChannel, 'readWatchReadings').mockRejectedValue(new Error('Malformed'));

  expect(getReading(await launchOnDevice(device)).score).toBe(62);
});
