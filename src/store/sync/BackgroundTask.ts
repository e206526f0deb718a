import { RetryTimer } from '@/storage/RetryTimer';

/** Runs `task` on request, never twice at once, and again with backoff after it rejects. */
export class BackgroundTask {
  private isRunning = false;
  private isRequested = false;
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly task: () => Promise<void>,
    private readonly closeSignal: AbortSignal,
  ) {
    closeSignal.addEventListener('abort', () => this.retryTimer.cancel());
  }

  /** A request during a run causes one more run. */
  request(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested && !this.closeSignal.aborted) {
      this.isRequested = false;
      try {
        await this.task();
        this.retryTimer.reset();
      } catch {
        if (!this.closeSignal.aborted) this.retryTimer.schedule(() => this.request());
      }
    }
    this.isRunning = false;
  }
}
