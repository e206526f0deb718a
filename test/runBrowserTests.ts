import { runChildProcess, runScript } from '@dev/backend/childProcesses';
import { findChromium } from '@dev/backend/prerequisites';
import { serveWebExport } from '@dev/backend/serveWebExport';
import { startBackend } from '@dev/backend/startBackend';
import { backendAddress } from './support/backendAddress';

runScript(async () => {
  findChromium();
  await startBackend(backendAddress);
  await serveWebExport(backendAddress);
  await runChildProcess('npx', ['playwright', 'test', ...process.argv.slice(2)]);
});
