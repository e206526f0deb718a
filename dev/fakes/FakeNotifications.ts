import { createStore } from 'zustand';
import type { LocalNotification, Notifications } from '@/services/notifications/notifications';

export class FakeNotifications implements Notifications {
  readonly store = createStore(() => ({ notifications: [] as LocalNotification[] }));
  private readonly tapListeners = new Set<(path: string) => void>();

  get notifications(): LocalNotification[] {
    return this.store.getState().notifications;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.store.setState({
      notifications: [notification, ...this.notifications.filter(({ id }) => id !== notification.id)],
    });
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.store.setState({ notifications: this.notifications.filter(({ id }) => id !== notificationId) });
  }

  async cancelAllNotifications(): Promise<void> {
    this.store.setState({ notifications: [] });
  }

  subscribeToTaps(listener: (path: string) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification({ path }: LocalNotification): void {
    this.tapListeners.forEach((listener) => listener(path));
  }
}
