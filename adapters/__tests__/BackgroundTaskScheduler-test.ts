import { clearBackgroundTypes } from '@kingstinct/react-native-healthkit';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { flushPromises } from '@/test/builders/app';
import { toMs } from '@/test/builders/time';

import { createBackgroundTaskScheduler } from '../BackgroundTaskScheduler';

jest.mock('@kingstinct/react-native-healthkit', () => ({ clearBackgroundTypes: jest.fn() }));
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
  registeredOptions = null;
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
});

test('the task lasts until its listener has finished', async () => {
  const onFinished = jest.fn();
  scheduler.subscribe(() => flushPromises().then(onFinished));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask();

  expect(onFinished).toHaveBeenCalled();
});
