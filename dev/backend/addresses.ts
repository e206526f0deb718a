export const PROJECT_ID = 'demo-turfprint';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_DEV_BASE_PORT = 8081;
export const DEFAULT_TEST_BASE_PORT = 8181;

/** Every local server has a fixed offset from `basePort`, so that a client finds them all from the app's address. */
export function getPorts(basePort: number) {
  return {
    app: basePort,
    inbox: basePort + 1,
    smtp: basePort + 2,
    auth: basePort + 3,
    firestore: basePort + 4,
    functions: basePort + 5,
    firestoreWebSocket: basePort + 6,
    hub: basePort + 7,
    logging: basePort + 8,
    eventarc: basePort + 9,
    tasks: basePort + 10,
  };
}

export interface BackendAddress {
  host: string;
  basePort: number;
}

export function getFunctionUrl({ host, basePort }: BackendAddress, functionName: string): string {
  return `http://${host}:${getPorts(basePort).functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
