import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { createFilePicker } from './files/createFilePicker';
import { createHealthSource } from './health/createHealthSource';
import { GoogleMapView } from './map/GoogleMapView';
import { createNotifications } from './notifications/createNotifications';
import { createPermissions } from './permissions/createPermissions';
import type { Services } from './services';
import { createShareSheet } from './share/createShareSheet';
import { createWatchTransport } from './watch/createWatchTransport';

/** The real adapters of the phone itself. */
export function createDeviceServices(): Omit<Services, 'firebase' | 'billing' | 'legalUrls'> {
  const health = createHealthSource();
  return {
    storage: AsyncStorage,
    connectivity: createNetInfoConnectivity(),
    watch: createWatchTransport(),
    health,
    permissions: createPermissions(health),
    MapView: GoogleMapView,
    shareSheet: createShareSheet(),
    filePicker: createFilePicker(),
    notifications: createNotifications(),
    createId: randomUUID,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
