import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Billing } from './billing/billing';
import type { Connectivity } from './connectivity/connectivity';
import type { FilePicker } from './files/filePicker';
import type { HealthSource } from './health/healthSource';
import type { KeyValueStorage } from './keyValueStorage/keyValueStorage';
import type { LegalUrls } from './legal/legalUrls';
import type { MapViewComponent } from './map/mapView';
import type { Notifications } from './notifications/notifications';
import type { Permissions } from './permissions/permissions';
import type { ShareSheet } from './share/shareSheet';
import type { WatchTransport } from './watch/watchTransport';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything outside the JavaScript runtime. An entry point creates one and passes it to `AppRoot`. */
export interface Services {
  firebase: FirebaseServices;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  watch: WatchTransport;
  health: HealthSource;
  permissions: Permissions;
  MapView: MapViewComponent;
  billing: Billing;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  notifications: Notifications;
  legalUrls: LegalUrls;
  /** Returns a random lower-case UUID. */
  createId(): string;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
}
