import { setMaxListeners } from 'node:events';
import { setEmulatorEnvironment } from '@dev/backend/environment';
import { backendAddress } from '../backendAddress';

setEmulatorEnvironment(backendAddress);

// Node warns above 10 listeners, and each pending request and feature store listens to its account's `closeSignal`.
setMaxListeners(100);
