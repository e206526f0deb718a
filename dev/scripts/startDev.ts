import { DEFAULT_DEV_BASE_PORT } from '@dev/backend/addresses';
import { runScript } from '@dev/backend/childProcesses';
import { readBackendAddress } from '@dev/backend/environment';
import { runDevServers } from '@dev/backend/runDevServers';

runScript(() => {
  const address = readBackendAddress(DEFAULT_DEV_BASE_PORT);
  return runDevServers(address, ['dev', '--localhost'], `Open http://${address.host}:${address.basePort}`);
});
