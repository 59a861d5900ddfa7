import type {
  NotificationMessage,
  NotificationPermission,
  Notifier,
} from '@/services/reminder/Notifier';

export interface RecordedNotification extends NotificationMessage {
  timeMs: number;
}

export class RecordingNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** What the wearer answers when the system prompt appears. */
  promptAnswer: NotificationPermission = 'granted';
  /** How many of the delivered notifications have left Notification Centre. */
  dismissedCount = 0;
  private notifications: RecordedNotification[] = [];

  constructor(private readonly getNowMs: () => number) {}

  getPending(): RecordedNotification[] {
    return this.notifications.filter(({ timeMs }) => timeMs > this.getNowMs());
  }

  getDelivered(): RecordedNotification[] {
    return this.notifications.filter(({ timeMs }) => timeMs <= this.getNowMs());
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
  }

  async scheduleAt(timeMs: number, message: NotificationMessage): Promise<void> {
    this.notifications.push({ timeMs, ...message });
  }

  async dismissDelivered(): Promise<void> {
    this.dismissedCount = this.getDelivered().length;
  }

  async cancel(): Promise<void> {
    this.notifications = this.getDelivered();
  }
}
