import { DEFAULT_TEST_BASE_PORT } from '@dev/backend/addresses';
import { readBackendAddress } from '@dev/backend/environment';

export const backendAddress = readBackendAddress(DEFAULT_TEST_BASE_PORT);
