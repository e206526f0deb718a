import { backendAddress } from '../backendAddress';
import { setEmulatorEnvironment } from '@dev/backend/environment';

setEmulatorEnvironment(backendAddress);
