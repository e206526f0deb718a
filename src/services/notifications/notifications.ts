import type { Unsubscribe } from '../unsubscribe';

export interface LocalNotification {
  /** Scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** Omit to deliver at once. */
  deliverAt?: Date;
}

export interface Notifications {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Calls `listener` with the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
