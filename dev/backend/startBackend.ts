import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { type BackendAddress, getPorts, PROJECT_ID } from './addresses';
import { runChildProcess, startChildProcess } from './childProcesses';
import { setEmulatorEnvironment } from './environment';
import { startMailCatcher } from './mailCatcher';
import { checkEmulatorPrerequisites, checkPortsAvailable } from './prerequisites';

/** The Functions emulator starts one Node process for each concurrent invocation. */
const MAX_PARALLEL_INVOCATION_COUNT = 6;

export function getEmulatorLogPath({ basePort }: BackendAddress): string {
  return `.tmp/emulators-${basePort}.log`;
}

/** The Firebase CLI takes ports only from a file, and resolves paths against that file's directory. */
function writeEmulatorConfig({ host, basePort }: BackendAddress): string {
  const ports = getPorts(basePort);
  const config = JSON.parse(readFileSync('firebase.dev.json', 'utf8'));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;
  const configPath = `.firebase.${basePort}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  process.on('exit', () => rmSync(configPath, { force: true }));
  return configPath;
}

async function startEmulators(address: BackendAddress): Promise<{ exited: Promise<never> }> {
  const logPath = getEmulatorLogPath(address);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const configPath = writeEmulatorConfig(address);
  const emulators = startChildProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATION_COUNT),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        npm_config_offline: 'true',
      },
    },
  );
  const log = createWriteStream(logPath);
  emulators.stdout!.pipe(log, { end: false });
  emulators.stderr!.pipe(log, { end: false });
  const exited = once(emulators, 'close').then(() => {
    throw new Error(`The Firebase emulators stopped. See ${logPath}.`);
  });
  const ready = new Promise<void>((resolve, reject) => {
    createInterface(emulators.stdout!).on('line', (line) => {
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`The functions did not load. See ${logPath}.`));
      }
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await Promise.race([ready, exited]);
  return { exited };
}

/** Builds the dev functions and starts the mail catcher and the emulators. `exited` rejects if they stop. */
export async function startBackend(address: BackendAddress): Promise<{ exited: Promise<never> }> {
  checkEmulatorPrerequisites();
  await checkPortsAvailable(address);
  setEmulatorEnvironment(address);
  await runChildProcess('npm', ['run', '--silent', 'build', '--workspace', 'dev/functions']);
  await startMailCatcher(address);
  return startEmulators(address);
}
