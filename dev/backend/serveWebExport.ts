import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'sirv';
import type { BackendAddress } from './addresses';
import { runChildProcess } from './childProcesses';

const OUTPUT_DIRECTORY = path.resolve('dev/.tmp/web');

/** Exports the dev entry point for the browser and serves it at `basePort`. */
export async function serveWebExport(
  { host, basePort }: BackendAddress,
  exportOptions: string[] = [],
): Promise<void> {
  const options = ['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, ...exportOptions];
  await runChildProcess('npx', ['expo', 'export', ...options], { cwd: 'dev' });
  // Fonts are exported under assets/node_modules.
  const server = createServer(serveStatic(OUTPUT_DIRECTORY, { single: true, dotfiles: true }));
  await once(server.listen(basePort, host), 'listening');
}
