import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { Notifier } from '@/services/reminder/Notifier';

export const localNotifier: Notifier = {
  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await requestPermissionsAsync({ ios: { allowAlert: true } });
  },

  // The DATE trigger fails for a time that has just passed, and an interval must be positive.
  async scheduleAt(timeMs, message) {
    const seconds = Math.max(1, Math.floor((timeMs - Date.now()) / 1000));
    await scheduleNotificationAsync({
      content: message,
      trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds },
    });
  },

  cancel: cancelAllScheduledNotificationsAsync,
};
