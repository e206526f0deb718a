import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { seedDatabase } from '@dev/seed/seedDatabase';
import { TEST_LOGINS } from '@dev/seed/testLogins';
import type { BackendAddress } from './addresses';
import { startChildProcess } from './childProcesses';
import { getInboxUrl } from './inbox';
import { getEmulatorLogPath, startBackend } from './startBackend';

const POLL_INTERVAL_MS = 500;

async function waitForMetro({ host, basePort }: BackendAddress): Promise<void> {
  const isRunning = () =>
    fetch(`http://${host}:${basePort}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isRunning())) await sleep(POLL_INTERVAL_MS);
}

function printInstructions(address: BackendAddress, openInstruction: string): void {
  console.log(
    [
      '',
      `Turfprint is ready. ${openInstruction}`,
      'Sign in as one of these, or with any other address:',
      ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(20)} ${description}`),
      `The code arrives in the dev panel's mail inbox, and at ${getInboxUrl(address)}`,
      `Emulator log: ${getEmulatorLogPath(address)}. Press Ctrl-C to stop.`,
      '',
    ].join('\n'),
  );
}

/** Starts and seeds the backend, and runs `expo start` with `expoArgs` until one of them stops. */
export async function runDevServers(
  address: BackendAddress,
  expoArgs: string[],
  openInstruction: string,
): Promise<void> {
  console.log('Starting the emulators…');
  const backend = await startBackend(address);
  console.log('Starting the app and seeding the database…');
  const metro = startChildProcess('npx', ['expo', 'start', ...expoArgs, '--port', String(address.basePort)], {
    // Metro binds the first address of "localhost", which must be the one that the emulators use.
    env: { ...process.env, NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first` },
  });
  const metroExited = once(metro, 'close').then(() => {
    throw new Error('"expo start" stopped.');
  });
  const exited = Promise.race([backend.exited, metroExited]);
  await Promise.race([exited, Promise.all([seedDatabase(), waitForMetro(address)])]);
  printInstructions(address, openInstruction);
  await exited;
}
