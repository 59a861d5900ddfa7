import {
  advanceClockTo,
  enableFakeTimers,
  flushPromises,
  getReading,
  launchApp,
} from '@/test/builders/app';
import { buildHistorySamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs } from '@/test/builders/time';

beforeEach(enableFakeTimers);

describe('events', () => {
  /** Returns today's score after `trigger`. It is 54 if a refresh ran, and 62 otherwise. */
  async function getScoreAfter(trigger) {
    const app = await launchApp();
    app.device.healthSource.setSamples(buildHistorySamples({ sleepMin: 420 }));
    trigger(app.device);
    await flushPromises();
    return getReading(app).score;
  }

  test('a return to the foreground refreshes', async () => {
    expect(await getScoreAfter(({ appLifecycle }) => appLifecycle.setInForeground(true))).toBe(54);
  });

  test('a move to the background does not', async () => {
    expect(await getScoreAfter(({ appLifecycle }) => appLifecycle.setInForeground(false))).toBe(62);
  });

  test.each(['hrv', 'rhr', 'sleep'])('a change of %s refreshes', async (type) => {
    expect(await getScoreAfter(({ healthSource }) => healthSource.notifyChange(type))).toBe(54);
  });

  test('a background wake lasts until its refresh has ended', async () => {
    const app = await launchApp({ nowMs: toMs('03:00') });
    app.device.clock.nowMs = toMs('07:10');
    await app.device.backgroundScheduler.runTask();

    expect(getReading(app).score).toBe(62);
  });

  test('a return on a new day updates the date while an earlier read still hangs', async () => {
    const { device, controller } = await launchApp();
    device.healthSource.readBehavior = 'hang';
    void controller.requestRefresh();
    await flushPromises();
    device.clock.nowMs = toMs('08:00', TOMORROW);
    device.appLifecycle.setInForeground(true);

    expect(controller.store.getState().today).toBe(TOMORROW);
  });
});

describe('with the app open', () => {
  test('"Not before" computes the pending reading', async () => {
    const app = await launchApp({ nowMs: toMs('07:10'), settings: { notBefore: '07:30' } });

    await advanceClockTo(app, toMs('07:29:59'));
    expect(getReading(app).state).toBe('pending');
    await advanceClockTo(app, toMs('07:30'));
    expect(getReading(app).score).toBe(62);
  });

  test('a changed "Not before" moves the timer', async () => {
    const app = await launchApp({ nowMs: toMs('07:10'), settings: { notBefore: '10:00' } });
    await app.controller.updateSettings({ notBefore: '07:30' });
    await flushPromises();
    await advanceClockTo(app, toMs('07:30'));

    expect(getReading(app).score).toBe(62);
  });

  test('noon freezes the score', async () => {
    const app = await launchApp();
    await advanceClockTo(app, toMs('12:00'));

    expect(getReading(app).isFrozen).toBe(true);
  });

  test('local midnight starts a pending day', async () => {
    const app = await launchApp({
      timeZone: 'Asia/Kolkata',
      nowMs: Date.parse(`${TODAY}T23:00+05:30`),
    });
    await advanceClockTo(app, Date.parse(`${TOMORROW}T00:00+05:30`));

    expect(app.controller.store.getState().today).toBe(TOMORROW);
    expect(getReading(app, TOMORROW).state).toBe('pending');
  });
});

test('stop leaves no timer', async () => {
  const { controller } = await launchApp();
  await controller.stop();

  expect(jest.getTimerCount()).toBe(0);
});
