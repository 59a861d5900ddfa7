import { addDays } from '@/scoring/calendar';
import { flushPromises, getReading, launchApp, loadReadings } from '@/test/builders/app';
import { buildHistorySamples } from '@/test/builders/samples';
import { dumpTables } from '@/test/builders/storage';
import { TODAY, toMs } from '@/test/builders/time';

import { DEFAULT_SETTINGS } from '../storage/settings';

async function listStoredData({ databaseFile, keyValueStore, syncChannel }) {
  return [
    ...Object.values(await dumpTables(databaseFile)).flat(),
    ...(await keyValueStore.getAllKeys()),
    ...syncChannel.getSnapshot().readings,
  ];
}

test('returns to onboarding with default settings', async () => {
  const { controller } = await launchApp({ settings: { sleepTargetMin: 420 } });
  await controller.deleteAllData();

  expect(controller.store.getState()).toMatchObject({
    phase: 'onboarding',
    mornings: [],
    settings: DEFAULT_SETTINGS,
  });
});

test('clears the database, the key-value store and the snapshot', async () => {
  const { device, controller } = await launchApp();
  await controller.deleteAllData();

  expect(await listStoredData(device)).toEqual([]);
});

test('removes a leftover export file', async () => {
  const { device, controller } = await launchApp();
  await device.fileSharer.writeTemporaryFile('Dawnline.csv', 'Date');
  await controller.deleteAllData();

  expect(device.fileSharer.temporaryFiles.size).toBe(0);
});

test('cancels reminders and the background refresh', async () => {
  const { device, controller } = await launchApp();
  await controller.setReminderEnabled(true);
  await controller.deleteAllData();

  expect(device.notifier.getPending()).toEqual([]);
  expect(device.backgroundScheduler.scheduledMs).toBeNull();
});

test('a score that is marked as seen afterwards schedules no reminder', async () => {
  const { device, controller } = await launchApp();
  await controller.setReminderEnabled(true);
  await controller.deleteAllData();
  await controller.markScoreSeen(TODAY);

  expect(device.notifier.getPending()).toEqual([]);
});

test('a read in flight writes nothing afterwards', async () => {
  const { device, controller } = await launchApp();
  let resolveRead;
  const read = new Promise((resolve) => (resolveRead = resolve));
  jest.spyOn(device.healthSource, 'getSamples').mockReturnValue(read);
  const refresh = controller.requestRefresh();
  await flushPromises();
  await controller.deleteAllData();
  resolveRead(buildHistorySamples());
  await refresh;

  expect(await listStoredData(device)).toEqual([]);
  expect(controller.store.getState()).toMatchObject({ mornings: [], isRefreshing: false });
});

test('a refresh that is already publishing leaves nothing behind', async () => {
  const { device, controller } = await launchApp();
  let resumePublishing;
  const snapshotRead = new Promise((resolve) => (resumePublishing = () => resolve(null)));
  jest.spyOn(device.syncChannel, 'readSnapshot').mockReturnValueOnce(snapshotRead);
  void controller.requestRefresh();
  await flushPromises();
  const deletion = controller.deleteAllData();
  await flushPromises();
  resumePublishing();
  await deletion;

  expect(await listStoredData(device)).toEqual([]);
});

test('no trigger refreshes afterwards', async () => {
  const app = await launchApp();
  await app.controller.deleteAllData();
  app.device.healthSource.notifyChange('sleep');
  app.device.appLifecycle.setInForeground(true);
  await app.device.backgroundScheduler.runTask();
  await app.controller.requestRefresh();
  await flushPromises();

  expect(await loadReadings(app)).toEqual([]);
});

test.each([
  ['the same time', 0],
  ['a clock that was set back', -3],
])('starts a newer snapshot generation with %s', async (_, dayCount) => {
  const { device, controller } = await launchApp();
  const { generationStartedAt } = device.syncChannel.getSnapshot();
  device.clock.nowMs = toMs('08:00', addDays(TODAY, dayCount));
  await controller.deleteAllData();

  expect(device.syncChannel.getSnapshot().generationStartedAt).toBeGreaterThan(generationStartedAt);
});

test('onboarding again scores in the new generation', async () => {
  const app = await launchApp();
  await app.controller.deleteAllData();
  const { generationStartedAt } = app.device.syncChannel.getSnapshot();
  await app.controller.completeOnboarding({});

  expect(getReading(app).score).toBe(62);
  expect(app.device.syncChannel.getSnapshot().generationStartedAt).toBe(generationStartedAt);
});
