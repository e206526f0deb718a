const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Schedules retries with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;

  isScheduled(): boolean {
    return this.timer !== null;
  }

  scheduleRetry(onRetry: () => void): void {
    this.cancelRetry();
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = null;
      onRetry();
    }, delayMs);
  }

  cancelRetry(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  resetBackoff(): void {
    this.cancelRetry();
    this.failureCount = 0;
  }
}
