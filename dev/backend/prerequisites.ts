import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { type BackendAddress, getPorts } from './addresses';

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function checkEmulatorPrerequisites(): void {
  // macOS has a `java` executable even when no runtime is installed, so the command must run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. Install Java 17 or later; the Firestore emulator needs it.');
  }
  if (!findExecutable(['firebase'])) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it with "npm install -g firebase-tools@14".',
    );
  }
}

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export async function checkPortsAvailable({ host, basePort }: BackendAddress): Promise<void> {
  for (const port of Object.values(getPorts(basePort))) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use. Stop the process that holds it, or set TURFPRINT_PORT.`);
    });
    await once(server.close(), 'close');
  }
}
