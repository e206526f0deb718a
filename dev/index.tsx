import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { indexedDBLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { AppRoot } from '@/components/root/AppRoot';
import { connectToEmulators } from './backend/connectToEmulators';
import { createBrowserFilePicker } from './fakes/createBrowserFilePicker';
import { createBrowserShareSheet } from './fakes/createBrowserShareSheet';
import { createFakeServices } from './fakes/createFakeServices';
import { createIndexedDbStorage } from './fakes/createIndexedDbStorage';
import { DevLayout } from './panel/DevLayout';
import { DevPanel } from './panel/DevPanel';

const OFFLINE_KEY = 'isOffline';

const address = { host: location.hostname, basePort: Number(location.port) };
const firebase = connectToEmulators(address, indexedDBLocalPersistence, 'browser');
const fakes = createFakeServices(firebase, createIndexedDbStorage(), address);
const services = { ...fakes, filePicker: createBrowserFilePicker(), shareSheet: createBrowserShareSheet() };

// The offline switch survives a reload, which stands for a restart of the app.
void fakes.connectivity.setOnline(sessionStorage.getItem(OFFLINE_KEY) !== 'true');
fakes.connectivity.subscribe((isOnline) => sessionStorage.setItem(OFFLINE_KEY, String(!isOnline)));

// The browser tests and the screenshot script drive the fakes through this object.
Object.assign(globalThis, {
  turfprintDev: { services, signIn: (token: string) => signInWithCustomToken(firebase.auth, token) },
});

registerRootComponent(() => (
  <DevLayout panel={<DevPanel fakes={fakes} address={address} />}>
    <AppRoot services={services} />
  </DevLayout>
));
