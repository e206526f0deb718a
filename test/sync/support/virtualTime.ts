import { setImmediate as flushPromises } from 'node:timers/promises';

const MAX_WAIT_MS = 10 * 60_000;

// Jest's asynchronous timer functions sleep for a real millisecond per timer, which 1,000 sequences cannot afford.

/** Call this at the top of a test file that uses no Firebase client. */
export function installVirtualTime() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Fires timers, one at a time, until `promise` settles. */
export async function runToCompletion<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  const deadlineMs = Date.now() + MAX_WAIT_MS;
  for (await flushPromises(); !isSettled; await flushPromises()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) throw new Error('The promise never settles.');
    jest.advanceTimersToNextTimer();
  }
  return promise;
}

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function advanceTime(durationMs: number): Promise<void> {
  return runToCompletion(sleep(durationMs));
}

/** Advances past the longest retry delay, so that all background work that can finish has finished. */
export function finishBackgroundWork(): Promise<void> {
  return advanceTime(70_000);
}
