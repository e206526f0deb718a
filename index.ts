import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from '@/components/root/AppRoot';
import { connectToFirebase } from '@/firebase/connectToFirebase';
import { createBilling } from '@/services/billing/createBilling';
import { createDeviceServices } from '@/services/createDeviceServices';
import { readLegalUrls } from '@/services/legal/legalUrls';

const services = {
  ...createDeviceServices(),
  firebase: connectToFirebase(),
  billing: createBilling(),
  legalUrls: readLegalUrls(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
