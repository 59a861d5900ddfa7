import { createHash } from 'node:crypto';

import { addDays } from '@/scoring/calendar';
import { toCanonicalString } from '@/scoring/canonical-string';
import {
  flushPromises,
  getReading,
  launchApp,
  loadReadings,
  refreshAt,
  relaunchApp,
} from '@/test/builders/app';
import { getMorning } from '@/test/builders/mornings';
import {
  buildBaselineSamples,
  buildHistorySamples,
  buildHourlySamples,
} from '@/test/builders/samples';
import { runQuery } from '@/test/builders/storage';
import { TODAY, toMs, YESTERDAY } from '@/test/builders/time';

describe('a refresh', () => {
  test('stores the SHA-256 of the canonical string as the hash', async () => {
    const morning = getMorning((await launchApp()).controller.store.getState().mornings);
    const hash = createHash('sha256').update(toCanonicalString(morning)).digest('hex');

    expect(morning.reading.hash).toBe(hash);
  });

  test('shows exactly what it stored', async () => {
    const app = await launchApp();
    const { mornings } = app.controller.store.getState();

    expect(mornings.map(({ reading }) => reading)).toEqual(await loadReadings(app));
  });

  test('that froze a score keeps it frozen after a launch', async () => {
    const app = await launchApp();
    await refreshAt(app, toMs('12:30'));
    app.device.healthSource.setSamples(buildHistorySamples({ sleepMin: 540 }));

    expect(getReading(await relaunchApp(app))).toMatchObject({ score: 62, isFrozen: true });
  });

  test('requested during a read is followed by a new read', async () => {
    const app = await launchApp();
    const { healthSource } = app.device;
    jest.spyOn(healthSource, 'getSamples').mockImplementationOnce(async () => {
      await flushPromises();
      healthSource.setSamples(buildHistorySamples({ sleepMin: 420 }));
      healthSource.notifyChange('sleep');
      return [];
    });
    await app.controller.requestRefresh();
    await flushPromises();

    expect(getReading(app).score).toBe(54);
  });
});

describe('a refresh with nothing new', () => {
  async function countChangedRows({ databaseFile }) {
    return (await runQuery(databaseFile, 'SELECT total_changes() AS count'))[0].count;
  }

  test.each([
    ['before "Not before"', '04:00', '04:05'],
    ['in the morning', '08:00', '08:05'],
    ['in the afternoon', '13:00', '13:05'],
  ])('%s writes and schedules nothing', async (_, firstTime, secondTime) => {
    const app = await launchApp({
      nowMs: toMs(firstTime),
      samples: [
        ...buildHistorySamples(),
        ...buildHourlySamples('heartRate', toMs('00:00', YESTERDAY), 24),
        ...buildHourlySamples('activeEnergy', toMs('00:00', YESTERDAY), 24, 33.3),
      ],
    });
    await app.controller.setReminderEnabled(true);
    const { keyValueStore, syncChannel, notifier, backgroundScheduler } = app.device;
    const changedRowCount = await countChangedRows(app.device);
    const spies = [
      jest.spyOn(keyValueStore, 'setItem'),
      jest.spyOn(syncChannel, 'writeSnapshot'),
      jest.spyOn(notifier, 'scheduleAt'),
      jest.spyOn(notifier, 'cancel'),
      jest.spyOn(backgroundScheduler, 'scheduleAt'),
    ];
    await refreshAt(app, toMs(secondTime));

    expect(await countChangedRows(app.device)).toBe(changedRowCount);
    expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });
});

describe('a pending reading', () => {
  async function findReadingAfter(dayCount) {
    const app = await launchApp({ nowMs: toMs('03:00') });
    await refreshAt(app, toMs('08:00', addDays(TODAY, dayCount)));
    return (await loadReadings(app)).find(({ date }) => date === TODAY);
  }

  test('is computed while it is in the refresh range', async () => {
    expect(await findReadingAfter(89)).toMatchObject({ score: 62 });
  });

  test('is dropped once it is older', async () => {
    expect(await findReadingAfter(90)).toBeUndefined();
  });
});

describe('missingInputs', () => {
  test.each([
    [[], []],
    [['sleep'], ['sleep']],
    [['activeEnergy', 'heartRate'], []],
    [
      ['hrv', 'rhr'],
      ['hrv', 'rhr'],
    ],
  ])('with %j denied is %j', async (deniedTypes, missingInputs) => {
    const { device, controller } = await launchApp();
    device.healthSource.deniedTypes = deniedTypes;
    await controller.requestRefresh();

    expect(controller.store.getState().missingInputs).toEqual(missingInputs);
  });

  test.each([
    [89, []],
    [90, ['hrv', 'rhr', 'sleep']],
  ])('with one night of data %i days ago is %j', async (dayCount, missingInputs) => {
    const samples = buildBaselineSamples(1, { date: addDays(TODAY, -dayCount) });
    const { controller } = await launchApp({ samples });

    expect(controller.store.getState().missingInputs).toEqual(missingInputs);
  });
});
