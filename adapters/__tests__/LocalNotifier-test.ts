import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { toMs } from '@/test/builders/time';

import { localNotifier } from '../LocalNotifier';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is "%s"', async (response, permission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);

  expect(await localNotifier.getPermission()).toBe(permission);
});

test.each([
  ['07:30', { type: 'timeInterval', seconds: 1800 }],
  ['07:00:00.200', { type: 'timeInterval', seconds: 1 }],
  ['07:00', null],
  ['06:59', null],
])('at 07:00, a notification for %s has the trigger %j', async (time, trigger) => {
  jest.spyOn(Date, 'now').mockReturnValue(toMs('07:00'));
  const content = { title: 'Title', body: 'Body' };
  await localNotifier.scheduleAt(toMs(time), content);

  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({ content, trigger });
});
