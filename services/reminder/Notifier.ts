export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationMessage {
  title: string;
  body: string;
}

/** Local notifications only. They are silent, so that a reminder never wakes the wearer. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the wearer has already answered it. */
  requestPermission(): Promise<void>;
  /** Adds a notification. One whose `timeMs` has passed is delivered at once. */
  scheduleAt(timeMs: number, message: NotificationMessage): Promise<void>;
  /** Removes every notification that has not been delivered. */
  cancel(): Promise<void>;
  /** Removes the delivered notifications from Notification Centre. */
  dismissDelivered(): Promise<void>;
}
