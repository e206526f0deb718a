/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** `task` must not wait for another task of the same queue. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  async waitUntilEmpty(): Promise<void> {
    await this.tail;
  }
}
