const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules retries with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;

  isScheduled(): boolean {
    return this.timer !== null;
  }

  schedule(retry: () => void): void {
    this.cancel();
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = null;
      retry();
    }, delayMs);
  }

  cancel(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  reset(): void {
    this.cancel();
    this.failureCount = 0;
  }
}
