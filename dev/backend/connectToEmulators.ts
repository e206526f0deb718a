import { type FirebaseApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '@/services/services';
import { type BackendAddress, getPorts, PROJECT_ID } from './addresses';

export function connectToEmulators(
  { host, basePort }: BackendAddress,
  persistence: Persistence,
  appName: string,
): FirebaseServices & { app: FirebaseApp } {
  const ports = getPorts(basePort);
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { app, auth, firestore, functions };
}
