import { type BackendAddress, getPorts, LOOPBACK_HOST, PROJECT_ID } from './addresses';

export function readBackendAddress(defaultBasePort: number): BackendAddress {
  return {
    host: process.env.TURFPRINT_HOST ?? LOOPBACK_HOST,
    basePort: Number(process.env.TURFPRINT_PORT ?? defaultBasePort),
  };
}

/** Points firebase-admin and child processes at the emulators, and turns off the tools' network look-ups. */
export function setEmulatorEnvironment({ host, basePort }: BackendAddress): void {
  const ports = getPorts(basePort);
  Object.assign(process.env, {
    TURFPRINT_HOST: host,
    TURFPRINT_PORT: String(basePort),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}
