import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import type { FirebaseServices, Services } from '@/services/services';
import type { BackendAddress } from '@dev/backend/addresses';
import { SimulatedWatch } from '@dev/watch/SimulatedWatch';
import { FakeBilling } from './FakeBilling';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeHealthSource } from './FakeHealthSource';
import { FAKE_LEGAL_URLS } from './fakeLegalUrls';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeShareSheet } from './FakeShareSheet';
import { PlainMapView } from './PlainMapView';

export function createFakeServices(
  firebase: FirebaseServices,
  storage: KeyValueStorage,
  address: BackendAddress,
) {
  const health = new FakeHealthSource();
  return {
    firebase,
    storage,
    connectivity: new FakeConnectivity(firebase.firestore, address),
    watch: new SimulatedWatch(storage),
    health,
    permissions: new FakePermissions(health),
    MapView: PlainMapView,
    billing: new FakeBilling(storage),
    shareSheet: new FakeShareSheet(),
    filePicker: new FakeFilePicker(),
    notifications: new FakeNotifications(),
    legalUrls: FAKE_LEGAL_URLS,
    createId: () => crypto.randomUUID(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
