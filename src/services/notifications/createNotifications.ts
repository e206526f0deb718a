import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from './notifications';

const CHANNEL_ID = 'games';

export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Games and recaps',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async scheduleNotification({ id, title, body, path, deliverAt }) {
      if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
      await createNotificationChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: deliverAt
          ? {
              type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
              date: deliverAt,
              channelId: CHANNEL_ID,
            }
          : { channelId: CHANNEL_ID },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async cancelAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        // The last response would otherwise be delivered again to the next subscriber.
        ExpoNotifications.clearLastNotificationResponse();
        listener(path);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
