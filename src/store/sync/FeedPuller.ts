import {
  type ChangeFeed,
  type Changes,
  compareCursors,
  type Cursor,
  cursorSchema,
} from '@/firebase/accountRemote';
import type { AccountDatabase } from '@/storage/AccountDatabase';

/**
 * A server timestamp is the time of the request, so a write can commit after one with a later timestamp.
 * A cursor is stored only after this delay, during which the listener still receives such a write.
 */
export const CURSOR_STORE_DELAY_MS = 2000;

export interface PulledCollection<Value> {
  name: string;
  feed: ChangeFeed<Value>;
  applyValues(values: Value[]): Promise<void>;
  getUnreadableIds(): string[];
}

/** Pulls one collection from its stored cursor until `stopSignal` aborts. */
export class FeedPuller<Value> {
  private cursor: Cursor | null = null;
  private hasFailed = false;
  private readonly cursorPath: string;
  private readonly cursorTimers = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    private readonly database: AccountDatabase,
    private readonly collection: PulledCollection<Value>,
    private readonly stopSignal: AbortSignal,
  ) {
    this.cursorPath = `cursors/${collection.name}`;
    stopSignal.addEventListener('abort', () => this.cursorTimers.forEach((timer) => clearTimeout(timer)));
  }

  async pullPages(): Promise<void> {
    this.cursor = await this.database.storage.readValue(this.cursorPath, cursorSchema);
    for (let hasMore = true; hasMore && !this.stopSignal.aborted;) {
      const page = await this.collection.feed.fetchPage(this.cursor);
      hasMore = page.hasMore;
      // The listener reads the last page again, and so receives a late write that belongs inside it.
      await this.applyChanges({ values: page.values, cursor: hasMore ? page.cursor : null });
    }
    for (const id of this.collection.getUnreadableIds()) {
      const value = await this.collection.feed.fetchValue(id);
      if (value !== null) await this.applyChanges({ values: [value], cursor: null });
    }
  }

  listen(onError: () => void): void {
    const onChanges = (changes: Changes<Value>) => this.applyChanges(changes).catch(onError);
    this.stopSignal.addEventListener(
      'abort',
      this.collection.feed.subscribe(this.cursor, onChanges, onError),
    );
  }

  private applyChanges({ values, cursor }: Changes<Value>): Promise<void> {
    return this.database.runTransaction(async () => {
      // After a failure, a later cursor would skip the changes that were not stored.
      if (this.hasFailed || this.stopSignal.aborted) return;
      try {
        await this.collection.applyValues(values);
      } catch (error) {
        this.hasFailed = true;
        throw error;
      }
      if (cursor && (!this.cursor || compareCursors(cursor, this.cursor) > 0)) this.advanceCursor(cursor);
    });
  }

  private advanceCursor(cursor: Cursor): void {
    if (this.stopSignal.aborted) return;
    this.cursor = cursor;
    const timer = setTimeout(() => {
      this.cursorTimers.delete(timer);
      // With the older cursor, the next pull only repeats these changes.
      this.database.storage.writeValue(this.cursorPath, cursorSchema, cursor).catch(() => undefined);
    }, CURSOR_STORE_DELAY_MS);
    this.cursorTimers.add(timer);
  }
}
