import { availableParallelism } from 'node:os';
import { runChildProcess, runScript } from '@dev/backend/childProcesses';
import { findChromium } from '@dev/backend/prerequisites';
import { serveWebExport } from '@dev/backend/serveWebExport';
import { startBackend } from '@dev/backend/startBackend';
import { backendAddress } from './support/backendAddress';

/** The emulators need the other half of the cores. */
const JEST_WORKER_COUNT = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));

runScript(async () => {
  findChromium();
  await startBackend(backendAddress);
  await runChildProcess('npx', ['jest', `--maxWorkers=${JEST_WORKER_COUNT}`]);
  await serveWebExport(backendAddress);
  await runChildProcess('npx', ['playwright', 'test']);
});
