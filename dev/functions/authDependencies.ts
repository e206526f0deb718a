import { randomUUID } from 'node:crypto';
import { DEFAULT_DEV_BASE_PORT, getPorts } from '@dev/backend/addresses';
import { readBackendAddress } from '@dev/backend/environment';
import { parseClientAddress } from '@functions/auth/clientAddress';
import type { AuthDependencies } from '@functions/auth/createAuthFunctions';

export const authDependencies: AuthDependencies = {
  secrets: [],
  getHashKey: () => 'emulator-hash-key',
  getSmtpSettings() {
    const { host, basePort } = readBackendAddress(DEFAULT_DEV_BASE_PORT);
    return { host, port: getPorts(basePort).smtp, sender: 'login@turfprint.test' };
  },
  // The emulator has no front end that sets the header, and all local clients share one address.
  identifyClient: (forwardedFor) => parseClientAddress(forwardedFor) ?? randomUUID(),
};
