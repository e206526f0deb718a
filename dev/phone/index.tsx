import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRoot } from '@/components/root/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';
import { connectToEmulators } from '@dev/backend/connectToEmulators';
import { FakeBilling } from '@dev/fakes/FakeBilling';
import { FAKE_LEGAL_URLS } from '@dev/fakes/fakeLegalUrls';
import { BillingPanel } from '@dev/panel/BillingPanel';
import { DevLayout } from '@dev/panel/DevLayout';
import { InboxPanel } from '@dev/panel/InboxPanel';

const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri)
  throw new Error('expoConfig.hostUri is missing. Load this entry point from "npm run dev:phone".');
const [host, port] = hostUri.split(':');
const address = { host, basePort: Number(port) };

const services = {
  ...createDeviceServices(),
  firebase: connectToEmulators(address, getReactNativePersistence(AsyncStorage), 'phone'),
  billing: new FakeBilling(AsyncStorage),
  legalUrls: FAKE_LEGAL_URLS,
};

const panel = (
  <>
    <InboxPanel address={address} />
    <BillingPanel billing={services.billing} />
  </>
);

registerRootComponent(() => (
  <DevLayout panel={panel}>
    <AppRoot services={services} />
  </DevLayout>
));
