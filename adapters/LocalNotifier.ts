import {
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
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

  // The DATE trigger fails for a time that has just passed. A null trigger delivers at once, so a
  // `cancel` that follows cannot remove the notification.
  async scheduleAt(timeMs, message) {
    const seconds = Math.ceil((timeMs - Date.now()) / 1000);
    await scheduleNotificationAsync({
      content: message,
      trigger: seconds > 0 ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds } : null,
    });
  },

  cancel: cancelAllScheduledNotificationsAsync,
  dismissDelivered: dismissAllNotificationsAsync,
};
