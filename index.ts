import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from '@/components/root/AppRoot';
import { connectToFirebase } from '@/firebase/connectToFirebase';
import { createBilling } from '@/services/billing/createBilling';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = { ...createDeviceServices(), firebase: connectToFirebase(), billing: createBilling() };

registerRootComponent(() => createElement(AppRoot, { services }));
