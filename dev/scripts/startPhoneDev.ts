import { DEFAULT_DEV_BASE_PORT } from '@dev/backend/addresses';
import { runScript } from '@dev/backend/childProcesses';
import { readBackendAddress } from '@dev/backend/environment';
import { runDevServers } from '@dev/backend/runDevServers';

runScript(async () => {
  if (!process.env.TURFPRINT_HOST) {
    throw new Error("TURFPRINT_HOST is missing. Set it to this computer's address on the phone's network.");
  }
  const address = readBackendAddress(DEFAULT_DEV_BASE_PORT);
  // Expo reports this name to the phone as `hostUri`, from which the app finds the emulators.
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = address.host;
  await runDevServers(
    address,
    ['dev/phone', '--dev-client'],
    `In the development build, enter the URL http://${address.host}:${address.basePort}`,
  );
});
