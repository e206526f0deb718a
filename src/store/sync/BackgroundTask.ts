import { RetryTimer } from '@/storage/RetryTimer';

/** Calls `runTask` on request, never twice at once, and again with backoff after it rejects. */
export class BackgroundTask {
  private isRunning = false;
  private isRequested = false;
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly runTask: () => Promise<void>,
    private readonly closeSignal: AbortSignal,
  ) {
    closeSignal.addEventListener('abort', () => this.retryTimer.cancelRetry());
  }

  /** A request during a run causes one more run. */
  requestRun(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested && !this.closeSignal.aborted) {
      this.isRequested = false;
      try {
        await this.runTask();
        this.retryTimer.resetBackoff();
      } catch {
        if (!this.closeSignal.aborted) this.retryTimer.scheduleRetry(() => this.requestRun());
      }
    }
    this.isRunning = false;
  }
}
