import { z } from 'zod';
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
const CURSOR_STORE_DELAY_MS = 2000;

/** `skippedIds` are the documents before the cursor that failed validation. Every pull reads them again. */
const storedCursorSchema = cursorSchema.extend({ skippedIds: z.array(z.string()).default([]) });

export interface PulledCollection<Value> {
  name: string;
  feed: ChangeFeed<Value>;
  applyValues(values: Value[]): Promise<void>;
  getUnreadableIds(): string[];
}

/** Pulls one collection from its stored cursor until `stopSignal` aborts. */
export class FeedPuller<Value> {
  private cursor: Cursor | null = null;
  private skippedIds = new Set<string>();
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
    const storedCursor = await this.database.storage.readValue(this.cursorPath, storedCursorSchema);
    this.cursor = storedCursor;
    this.skippedIds = new Set(storedCursor?.skippedIds);
    for (let hasMore = true; hasMore && !this.stopSignal.aborted;) {
      const page = await this.collection.feed.fetchPage(this.cursor);
      hasMore = page.hasMore;
      // The listener reads the last page again, and so receives a late write that belongs inside it.
      await this.applyChanges({ ...page, cursor: hasMore ? page.cursor : null });
    }
    await this.pullByIds([...(storedCursor?.skippedIds ?? []), ...this.collection.getUnreadableIds()]);
  }

  subscribeToChanges(onError: () => void): void {
    const onChanges = (changes: Changes<Value>) => this.applyChanges(changes).catch(onError);
    this.stopSignal.addEventListener(
      'abort',
      this.collection.feed.subscribe(this.cursor, onChanges, onError),
    );
  }

  private async pullByIds(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const { values, skippedIds } = await this.collection.feed.fetchByIds(ids);
    await this.applyChanges({ values, skippedIds, cursor: null });
    ids.filter((id) => !skippedIds.includes(id)).forEach((id) => this.skippedIds.delete(id));
    if (this.cursor) this.advanceCursor(this.cursor);
  }

  private applyChanges({ values, skippedIds, cursor }: Changes<Value>): Promise<void> {
    return this.database.runTransaction(async () => {
      // After a failure, a later cursor would skip the changes that were not stored.
      if (this.hasFailed || this.stopSignal.aborted) return;
      try {
        await this.collection.applyValues(values);
      } catch (error) {
        this.hasFailed = true;
        throw error;
      }
      skippedIds.forEach((id) => this.skippedIds.add(id));
      if (cursor && (!this.cursor || compareCursors(cursor, this.cursor) > 0)) this.advanceCursor(cursor);
    });
  }

  private advanceCursor(cursor: Cursor): void {
    if (this.stopSignal.aborted) return;
    this.cursor = cursor;
    const storedCursor = { ...cursor, skippedIds: [...this.skippedIds] };
    const timer = setTimeout(() => {
      this.cursorTimers.delete(timer);
      // With the older cursor, the next pull only repeats these changes.
      this.database.storage
        .writeValue(this.cursorPath, storedCursorSchema, storedCursor)
        .catch(() => undefined);
    }, CURSOR_STORE_DELAY_MS);
    this.cursorTimers.add(timer);
  }
}
