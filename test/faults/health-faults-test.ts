import { range } from 'd3-array';

import { addDays, MS_PER_MINUTE } from '@/scoring/calendar';
import { SAMPLE_TYPES } from '@/scoring/types';
import { MAX_SAMPLES_PER_TYPE } from '@/services/refresh/HealthSource';
import {
  advanceClockTo,
  enableFakeTimers,
  flushPromises,
  getReading,
  launchApp,
  loadReadings,
  refreshAt,
} from '@/test/builders/app';
import {
  buildBaselineSamples,
  buildHistorySamples,
  buildHourlySamples,
  buildHrv,
  buildRhr,
  buildSleep,
} from '@/test/builders/samples';
import { dumpTables } from '@/test/builders/storage';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

/** Launches with a score of 62. A successful read would then change it to 54. */
async function launchBeforeChange() {
  const app = await launchApp();
  app.device.healthSource.setSamples(buildHistorySamples({ sleepMin: 420 }));
  return { ...app, tables: await dumpTables(app.device.databaseFile) };
}

describe('a failed read', () => {
  test.each([
    ['locked', 'deviceLocked'],
    ['error', 'healthError'],
  ])('"%s" is reported as "%s", and changes no row', async (readBehavior, refreshFailure) => {
    const { device, controller, tables } = await launchBeforeChange();
    device.healthSource.readBehavior = readBehavior;
    await controller.requestRefresh();

    expect(controller.store.getState()).toMatchObject({ refreshFailure, missingInputs: [] });
    expect(await dumpTables(device.databaseFile)).toEqual(tables);
  });

  test.each(SAMPLE_TYPES)('of %s alone changes no row', async (failingType) => {
    const { device, controller, tables } = await launchBeforeChange();
    const getSamples = device.healthSource.getSamples.bind(device.healthSource);
    device.healthSource.getSamples = (type, start, end) =>
      type === failingType ? Promise.reject(new Error('Code=5')) : getSamples(type, start, end);
    await controller.requestRefresh();

    expect(controller.store.getState().refreshFailure).toBe('healthError');
    expect(await dumpTables(device.databaseFile)).toEqual(tables);
  });

  test('leaves a new day pending', async () => {
    const app = await launchApp();
    app.device.healthSource.readBehavior = 'locked';
    await refreshAt(app, toMs('07:30', TOMORROW));

    expect(getReading(app, TOMORROW)).toMatchObject({ state: 'pending', score: null });
    expect(getReading(app, TODAY)).toMatchObject({ score: 62, isFrozen: false });
  });

  test('is cleared by the next successful one', async () => {
    const app = await launchBeforeChange();
    app.device.healthSource.readBehavior = 'error';
    await app.controller.requestRefresh();
    app.device.healthSource.readBehavior = 'succeed';
    await app.controller.requestRefresh();

    expect(app.controller.store.getState().refreshFailure).toBeNull();
    expect(getReading(app).score).toBe(54);
  });
});

describe('a slow read', () => {
  beforeEach(enableFakeTimers);

  test('that hangs times out after 15 s', async () => {
    const app = await launchApp();
    app.device.healthSource.readBehavior = 'hang';
    void app.controller.requestRefresh();
    await flushPromises();

    await advanceClockTo(app, toMs('08:00:14.999'));
    expect(app.controller.store.getState().isRefreshing).toBe(true);
    await advanceClockTo(app, toMs('08:00:15'));
    expect(app.controller.store.getState()).toMatchObject({
      isRefreshing: false,
      refreshFailure: 'timeout',
    });
  });

  test('that answers after the timeout changes no row', async () => {
    const app = await launchBeforeChange();
    const lateAnswer = new Promise((resolve) => setTimeout(() => resolve([]), 20_000));
    jest.spyOn(app.device.healthSource, 'getSamples').mockReturnValue(lateAnswer);
    void app.controller.requestRefresh();
    await flushPromises();

    await advanceClockTo(app, toMs('08:00:15'));
    await advanceClockTo(app, toMs('08:00:20'));
    expect(await dumpTables(app.device.databaseFile)).toEqual(app.tables);
  });
});

test('100 change events at once cause one read', async () => {
  const app = await launchBeforeChange();
  const getSamples = jest.spyOn(app.device.healthSource, 'getSamples');
  range(100).forEach(() => app.device.healthSource.notifyChange('sleep'));
  await flushPromises();

  expect(getSamples).toHaveBeenCalledTimes(SAMPLE_TYPES.length);
  expect(getReading(app).score).toBe(54);
});

describe('lost access', () => {
  const samples = [
    ...buildBaselineSamples(80, { date: TODAY }),
    ...buildHourlySamples('heartRate', toMs('00:00', addDays(TODAY, -40)), 24),
    ...buildHourlySamples('activeEnergy', toMs('00:00', addDays(TODAY, -40)), 24),
  ];

  test.each([
    ['a withdrawn permission', []],
    ['a history limit of 30 days', buildBaselineSamples(30, { date: TODAY })],
  ])('%s erases no reading, night or activity', async (_, visibleSamples) => {
    const app = await launchApp({ samples, nowMs: toMs('13:00') });
    const { readings, activity } = await dumpTables(app.device.databaseFile);
    app.device.healthSource.setSamples(visibleSamples);
    await refreshAt(app, toMs('14:00'));

    const tables = await dumpTables(app.device.databaseFile);
    expect(tables.readings).toEqual(readings);
    expect(tables.activity).toEqual(activity);
  });

  test('a permission granted a week later fills in the mornings without a score', async () => {
    const app = await launchApp({ samples: [] });
    app.device.healthSource.setSamples(samples);
    await refreshAt(app, toMs('08:00', addDays(TODAY, 7)));

    expect(getReading(app, TODAY).score).toBe(62);
  });
});

describe('many samples', () => {
  test('90 HRV readings and 420 sleep samples in a night score correctly', async () => {
    const getStart = (index) => toMs('00:00') + index * MS_PER_MINUTE;
    const app = await launchApp({
      samples: [
        ...buildBaselineSamples(),
        ...range(90).map((index) => buildHrv(getStart(index * 4), index % 2 === 0 ? 40 : 60)),
        ...range(420).map((index) => buildSleep(getStart(index), getStart(index + 1))),
        buildRhr(toMs('21:00', YESTERDAY)),
      ],
    });
    expect(getReading(app)).toMatchObject({ score: 54, hrvReadings: 90, hrvCoverageMin: 90 });
  });

  test('a read past the limit is refused, and changes no reading', async () => {
    const app = await launchApp();
    const readings = await loadReadings(app);
    const tooMany = Array(MAX_SAMPLES_PER_TYPE + 1).fill(buildHrv(toMs('01:00')));
    jest.spyOn(app.device.healthSource, 'getSamples').mockResolvedValueOnce(tooMany);
    await app.controller.requestRefresh();

    expect(app.controller.store.getState().refreshFailure).toBe('tooManySamples');
    expect(await loadReadings(app)).toEqual(readings);
  });
});
