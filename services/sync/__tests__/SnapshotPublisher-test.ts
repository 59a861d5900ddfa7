import { flushPromises, getReading, launchApp, refreshAt } from '@/test/builders/app';
import { buildHistorySamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs } from '@/test/builders/time';

function getSnapshot({ device }) {
  return device.syncChannel.getSnapshot();
}

test('holds the settings and the wake model', async () => {
  expect(getSnapshot(await launchApp({ settings: { sleepTargetMin: 450 } }))).toMatchObject({
    version: 1,
    settings: { sleepTargetMin: 450, notBefore: '05:00', baselineResetAt: null, onboarded: true },
    wakeModel: { predictedWake: '07:00' },
  });
});

test('holds the last 90 readings with their night summaries', async () => {
  const app = await launchApp();
  await refreshAt(app, toMs('08:00', TOMORROW));
  const { readings } = getSnapshot(app);

  expect(readings).toHaveLength(90);
  expect(readings.map(({ json }) => JSON.parse(json))).toEqual(
    app.controller.store.getState().mornings,
  );
});

test("one changed morning changes the snapshot's hash and one reading's", async () => {
  const app = await launchApp();
  const before = getSnapshot(app);
  app.device.healthSource.setSamples(buildHistorySamples({ sleepMin: 420 }));
  await app.controller.requestRefresh();
  const after = getSnapshot(app);

  expect(after.hash).not.toBe(before.hash);
  expect(
    after.readings.filter(({ hash }, index) => hash !== before.readings[index].hash),
  ).toMatchObject([{ date: TODAY, hash: getReading(app).hash }]);
});

test('a changed setting is published even if Health is locked', async () => {
  const app = await launchApp();
  app.device.healthSource.readBehavior = 'locked';
  await app.controller.updateSettings({ notBefore: '06:00' });
  await flushPromises();

  expect(getSnapshot(app).settings.notBefore).toBe('06:00');
});

test('the generation stays the same across refreshes', async () => {
  const app = await launchApp();
  await refreshAt(app, toMs('08:00', TOMORROW));

  expect(getSnapshot(app).generationStartedAt).toBe(toMs('08:00'));
});
