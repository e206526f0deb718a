import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

/** Starts `command` in its own process group, which `stopChildProcesses` signals as a whole. */
export function startChildProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  if (isExiting) throw new Error(`"${command}" cannot start while the script is exiting.`);
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], detached: true, ...options });
  runningProcesses.add(child);
  child.on('close', () => runningProcesses.delete(child));
  return child;
}

/** Rejects when the exit code is not 0. */
export async function runChildProcess(
  command: string,
  args: string[],
  options?: SpawnOptions,
): Promise<void> {
  const [exitCode] = await once(startChildProcess(command, args, options), 'close');
  if (exitCode !== 0) throw new Error(`"${[command, ...args].join(' ')}" exited with code ${exitCode}.`);
}

function signalProcessGroup(child: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (child.pid !== undefined) process.kill(-child.pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

async function stopChildProcess(child: ChildProcess): Promise<void> {
  signalProcessGroup(child, 'SIGINT');
  await Promise.race([once(child, 'close'), sleep(SHUTDOWN_TIMEOUT_MS)]);
  signalProcessGroup(child, 'SIGKILL');
}

/** Runs `main`, then stops every child process and exits. A signal does the same; an error prints one line. */
export function runScript(main: () => Promise<void>): void {
  async function exitScript(exitCode: number, error?: Error) {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error.message);
    await Promise.all([...runningProcesses].map(stopChildProcess));
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitScript(130));
  main().then(
    () => exitScript(0),
    (error: Error) => exitScript(1, error),
  );
}
