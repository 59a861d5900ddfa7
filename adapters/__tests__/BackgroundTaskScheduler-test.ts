import {
  clearBackgroundTypes,
  disableAllBackgroundDelivery,
} from '@kingstinct/react-native-healthkit';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { enableFakeTimers, flushPromises } from '@/test/builders/app';
import { toMs } from '@/test/builders/time';

import { createBackgroundTaskScheduler } from '../BackgroundTaskScheduler';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  clearBackgroundTypes: jest.fn(),
  disableAllBackgroundDelivery: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

let scheduler;
let registeredOptions;

// Like the library, a second registration of the task is ignored.
beforeEach(() => {
  enableFakeTimers();
  registeredOptions = null;
  jest.mocked(disableAllBackgroundDelivery).mockResolvedValue(true);
  jest.mocked(registerTaskAsync).mockImplementation(async (_, options) => {
    registeredOptions ??= options;
  });
  jest.mocked(unregisterTaskAsync).mockImplementation(async () => {
    registeredOptions = null;
  });
  jest.spyOn(Date, 'now').mockReturnValue(toMs('01:00'));
  scheduler = createBackgroundTaskScheduler();
});

test('a new time replaces the request, as a delay in minutes', async () => {
  await scheduler.scheduleAt(toMs('07:00'));
  await scheduler.scheduleAt(toMs('06:00'));

  expect(registeredOptions).toEqual({ minimumInterval: 300 });
});

test('a time that has passed is requested with the minimum delay', async () => {
  await scheduler.scheduleAt(toMs('00:30'));

  expect(registeredOptions).toEqual({ minimumInterval: 15 });
});

test('cancel also ends Health background delivery', async () => {
  await scheduler.scheduleAt(toMs('07:00'));
  await scheduler.cancel();

  expect(registeredOptions).toBeNull();
  expect(clearBackgroundTypes).toHaveBeenCalled();
  expect(disableAllBackgroundDelivery).toHaveBeenCalled();
});

test('a time that is requested during the task is registered only after it', async () => {
  scheduler.subscribe(() => scheduler.scheduleAt(toMs('07:00')));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask();
  expect(registeredOptions).toBeNull();

  await jest.runAllTimersAsync();
  expect(registeredOptions).toEqual({ minimumInterval: 360 });
});

test('the task lasts until its listener has finished', async () => {
  const onFinished = jest.fn();
  scheduler.subscribe(() => flushPromises().then(onFinished));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask();

  expect(onFinished).toHaveBeenCalled();
});
