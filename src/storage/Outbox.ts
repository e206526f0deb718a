import type { SyncState } from '@/logic/session/session';
import { RetryTimer } from './RetryTimer';

/** The queued writes of one collection. */
export interface OutboxChannel {
  name: string;
  getQueuedIds(): ReadonlySet<string>;
  /** Returns an object whose identity changes whenever the record does. */
  getRecord(id: string): object | undefined;
  /** Orders the writes of the channel. */
  compareIds?(firstId: string, secondId: string): number;
  /** Resolves to false when the write is permanently rejected, and rejects when a retry may succeed. */
  sendRecord(id: string): Promise<boolean>;
}

interface QueuedWrite {
  channel: OutboxChannel;
  id: string;
}

const getWriteKey = (channelName: string, id: string) => `${channelName}/${id}`;

/** Sends queued writes one at a time, in the order of `channels`. It starts paused. */
export class Outbox {
  private isPaused = true;
  private drain: Promise<void> | null = null;
  private sendingKey: string | null = null;
  /** The write that waits for `retryTimer`. It blocks the queue, which keeps uploads in order. */
  private retryingKey: string | null = null;
  /** The queue skips these records until they change or `retryAllWrites` is called. */
  private rejectedRecords = new WeakSet<object>();
  private readonly retryTimer = new RetryTimer();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly channels: OutboxChannel[]) {}

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  getSyncState(channelName: string, id: string): SyncState {
    const channel = this.channels.find(({ name }) => name === channelName);
    if (!channel?.getQueuedIds().has(id)) return 'synced';
    const key = getWriteKey(channelName, id);
    if (key === this.sendingKey && !this.isPaused) return 'uploading';
    return key === this.retryingKey || this.isRejected(channel, id) ? 'failed' : 'local';
  }

  getWriteCounts(): { pendingWriteCount: number; failedWriteCount: number } {
    const states = this.channels.flatMap(({ name, getQueuedIds }) =>
      Array.from(getQueuedIds(), (id) => this.getSyncState(name, id)),
    );
    return {
      pendingWriteCount: states.length,
      failedWriteCount: states.filter((state) => state === 'failed').length,
    };
  }

  pauseQueue(): void {
    this.isPaused = true;
    this.retryingKey = null;
    this.retryTimer.resetBackoff();
    this.notifyListeners();
  }

  /** Resumes the queue and retries every failed write. Resolves when the queue is empty or waits for a retry. */
  retryAllWrites(): Promise<void> {
    this.isPaused = false;
    this.rejectedRecords = new WeakSet();
    this.retryTimer.resetBackoff();
    this.notifyListeners();
    return this.sendQueuedWrites();
  }

  /** Never rejects. */
  sendQueuedWrites(): Promise<void> {
    // The microtask lets `drain` be assigned before the first send, and the caller finish its own write.
    this.drain ??= Promise.resolve().then(() => this.drainQueue());
    return this.drain;
  }

  private async drainQueue(): Promise<void> {
    for (let write = this.findNextWrite(); write; write = this.findNextWrite()) await this.sendWrite(write);
    this.drain = null;
  }

  private findNextWrite(): QueuedWrite | undefined {
    if (this.isPaused || this.retryTimer.isScheduled()) return undefined;
    for (const channel of this.channels) {
      const { compareIds } = channel;
      const ids = [...channel.getQueuedIds()].filter((id) => !this.isRejected(channel, id));
      if (ids.length === 0) continue;
      const nextId = compareIds
        ? ids.reduce((first, id) => (compareIds(id, first) < 0 ? id : first))
        : ids[0];
      return { channel, id: nextId };
    }
    return undefined;
  }

  private isRejected(channel: OutboxChannel, id: string): boolean {
    const record = channel.getRecord(id);
    return record !== undefined && this.rejectedRecords.has(record);
  }

  private async sendWrite({ channel, id }: QueuedWrite): Promise<void> {
    const key = getWriteKey(channel.name, id);
    const record = channel.getRecord(id);
    this.sendingKey = key;
    this.retryingKey = null;
    this.notifyListeners();
    try {
      const isAccepted = await channel.sendRecord(id);
      if (!isAccepted && record) this.rejectedRecords.add(record);
      this.retryTimer.resetBackoff();
    } catch {
      if (!this.isPaused) {
        this.retryingKey = key;
        this.retryTimer.scheduleRetry(() => this.sendQueuedWrites());
      }
    }
    this.sendingKey = null;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
