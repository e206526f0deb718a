import { once } from 'node:events';
import { DEFAULT_DEV_BASE_PORT } from '@dev/backend/addresses';
import { runScript, startChildProcess } from '@dev/backend/childProcesses';
import { readBackendAddress } from '@dev/backend/environment';
import { getInboxUrl } from '@dev/backend/inbox';
import { startBackend } from '@dev/backend/startBackend';
import { TEST_LOGINS } from '@dev/seed/testLogins';

runScript(async () => {
  const address = readBackendAddress(DEFAULT_DEV_BASE_PORT);
  console.log('Starting the emulators…');
  const { exited } = await startBackend(address);
  const metro = startChildProcess('npx', [
    'expo',
    'start',
    'dev',
    '--localhost',
    '--port',
    String(address.basePort),
  ]);
  console.log(`http://localhost:${address.basePort}`, TEST_LOGINS, getInboxUrl(address));
  await Promise.race([exited, once(metro, 'close')]);
});
