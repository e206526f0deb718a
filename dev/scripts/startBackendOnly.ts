import { DEFAULT_TEST_BASE_PORT } from '@dev/backend/addresses';
import { runScript } from '@dev/backend/childProcesses';
import { readBackendAddress } from '@dev/backend/environment';
import { getEmulatorLogPath, startBackend } from '@dev/backend/startBackend';

runScript(async () => {
  const address = readBackendAddress(DEFAULT_TEST_BASE_PORT);
  const { exited } = await startBackend(address);
  console.log(`The test backend is ready for "npx jest PATH". Log: ${getEmulatorLogPath(address)}`);
  await exited;
});
