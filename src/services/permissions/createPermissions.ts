import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { HealthSource } from '../health/healthSource';
import { createNotificationChannel } from '../notifications/createNotifications';
import { openHealthSettings } from './openHealthSettings';
import type { Permissions, PermissionStatus } from './permissions';

/** Android 13 reports notifications as denied before the first request, so `canAskAgain` decides. */
function getPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Location.PermissionResponse): PermissionStatus {
  return !granted && canAskAgain ? 'undetermined' : status;
}

export function createPermissions(health: HealthSource): Permissions {
  return {
    async getStatus(kind) {
      if (kind === 'health') return health.getAuthorizationStatus();
      if (kind === 'location') return getPermissionStatus(await Location.getForegroundPermissionsAsync());
      return getPermissionStatus(await Notifications.getPermissionsAsync());
    },
    async requestPermission(kind) {
      if (kind === 'health') return health.requestAuthorization();
      if (kind === 'location') return (await Location.requestForegroundPermissionsAsync()).status;
      // Android 13 shows its prompt only after a channel exists.
      await createNotificationChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    openSystemSettings: (kind) => (kind === 'health' ? openHealthSettings() : Linking.openSettings()),
  };
}
