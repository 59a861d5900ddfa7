import {
  buildDevice,
  createController,
  enableFakeTimers,
  flushPromises,
  getReading,
  launchApp,
  launchOnDevice,
  loadReadings,
  relaunchApp,
} from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';

describe('launch', () => {
  test('refreshes, and stores 90 mornings', async () => {
    const app = await launchApp();

    expect(getReading(app).score).toBe(62);
    expect(await loadReadings(app)).toHaveLength(90);
  });

  test('shows the stored score without waiting for Health', async () => {
    enableFakeTimers();
    const firstLaunch = await launchApp();
    firstLaunch.device.healthSource.readBehavior = 'hang';
    const app = await relaunchApp(firstLaunch);

    expect(app.controller.store.getState()).toMatchObject({ phase: 'ready', isRefreshing: true });
    expect(getReading(app).score).toBe(62);
  });

  test('restores the wake model and the missing inputs without Health', async () => {
    enableFakeTimers();
    const samples = buildBaselineSamples(3, { wakeTime: '06:10', rhr: null });
    const firstLaunch = await launchApp({ samples });
    firstLaunch.device.healthSource.readBehavior = 'hang';
    const { controller } = await relaunchApp(firstLaunch);

    expect(controller.store.getState()).toMatchObject({
      wakeModel: { predictedWake: '06:10' },
      missingInputs: ['rhr'],
    });
  });

  test('succeeds when it overlaps another start', async () => {
    const device = await buildDevice();
    const controller = createController(device);
    await Promise.all([controller.start(), controller.stop(), controller.start()]);
    await flushPromises();

    expect(getReading({ device, controller }).score).toBe(62);
  });

  test('leaves nothing subscribed when a stop overlaps it', async () => {
    const device = await buildDevice();
    const controller = createController(device);
    await Promise.all([controller.start(), controller.stop()]);
    const getSamples = jest.spyOn(device.healthSource, 'getSamples');
    device.appLifecycle.setInForeground(true);
    await flushPromises();

    expect(getSamples).not.toHaveBeenCalled();
  });
});

describe('onboarding', () => {
  test('is shown on a fresh install', async () => {
    const { controller } = await launchApp({ settings: null });

    expect(controller.store.getState()).toMatchObject({
      phase: 'onboarding',
      settings: { sleepTargetMin: 480, notBefore: '05:00' },
    });
  });

  test('reads no Health data before it is complete', async () => {
    const app = await launchApp({ settings: null });
    await app.controller.updateSettings({ sleepTargetMin: 420 });
    await app.controller.requestRefresh();

    expect(await loadReadings(app)).toEqual([]);
  });

  test('ends with a score that uses the chosen target', async () => {
    const app = await launchApp({ settings: null });
    await app.controller.completeOnboarding({ sleepTargetMin: 420 });

    expect(app.controller.store.getState().phase).toBe('ready');
    expect(getReading(app).score).toBe(70);
  });

  test('ends also if the first read fails', async () => {
    const { device, controller } = await launchApp({ settings: null });
    device.healthSource.readBehavior = 'error';
    await controller.completeOnboarding({});

    expect(controller.store.getState()).toMatchObject({
      phase: 'ready',
      refreshFailure: 'healthError',
      missingInputs: [],
    });
  });

  test('ends in the foreground if the app became active after launch', async () => {
    const device = await buildDevice({ settings: null });
    device.appLifecycle.setInForeground(false);
    const { controller } = await launchOnDevice(device);
    device.appLifecycle.setInForeground(true);
    await controller.completeOnboarding({});

    expect(controller.store.getState().isInForeground).toBe(true);
  });
});
