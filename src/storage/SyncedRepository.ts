import type { z } from 'zod';
import { type AccountStorage, parseStoredText } from './AccountStorage';
import {
  applyAcknowledgement,
  applyLocalEdit,
  applyPulledValue,
  createSyncedRecordSchema,
  hasQueuedWrite,
  isJsonEqual,
  shareUnchangedFields,
  type SyncedRecord,
} from './syncedRecord';

export interface RepositoryDefinition<Value> {
  directory: string;
  valueSchema: z.ZodType<Value>;
  /** Returns the record's path inside `directory`. Its last segment is the id. */
  getRelativePath(value: Value): string;
}

export function getIdOfPath(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/**
 * The phone's copy of one remote collection, in memory and in storage. Memory changes only after storage has.
 * Call every method that writes inside `AccountStorage.runExclusive`.
 */
export class SyncedRepository<Value extends object> {
  private readonly recordSchema: z.ZodType<SyncedRecord<Value>>;
  private readonly recordsById = new Map<string, SyncedRecord<Value>>();
  private readonly unreadablePathsById = new Map<string, string>();
  private readonly queuedIds = new Set<string>();
  /** The records for which a pull contradicted a queued field since `beginSend`. */
  private readonly contradictedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly definition: RepositoryDefinition<Value>,
  ) {
    this.recordSchema = createSyncedRecordSchema(definition.valueSchema);
  }

  get directory(): string {
    return this.definition.directory;
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  getRecord(id: string): SyncedRecord<Value> | undefined {
    return this.recordsById.get(id);
  }

  requireRecord(id: string): SyncedRecord<Value> {
    const record = this.getRecord(id);
    if (!record) throw new Error(`${this.directory} has no record with id ${id}.`);
    return record;
  }

  /** Includes unreadable records. */
  hasId(id: string): boolean {
    return this.recordsById.has(id) || this.unreadablePathsById.has(id);
  }

  getValues(): Value[] {
    return Array.from(this.recordsById.values(), (record) => record.value);
  }

  getQueuedIds(): ReadonlySet<string> {
    return this.queuedIds;
  }

  getUnreadableIds(): string[] {
    return [...this.unreadablePathsById.keys()];
  }

  selectOwnPaths(paths: string[]): string[] {
    const pathPrefix = `${this.directory}/`;
    return paths.filter((path) => path.startsWith(pathPrefix));
  }

  /** Does not notify the listeners, so that a load in many slices causes one render. */
  async loadRecords(paths: string[]): Promise<void> {
    const texts = await this.storage.readTexts(paths);
    paths.forEach((path, index) => {
      const text = texts[index];
      if (text === null) return;
      const record = parseStoredText(text, this.recordSchema);
      if (record && this.getPath(record.value) === path) this.setInMemory(getIdOfPath(path), record);
      else this.unreadablePathsById.set(getIdOfPath(path), path);
    });
  }

  queueCreate(value: Value): Promise<void> {
    return this.writeRecords([{ value, isCreateQueued: true, queuedFieldNames: [] }]);
  }

  /** Queues `changes`. `initialValue` is the value to edit when no record has `id`. */
  async queueEdit(id: string, changes: Partial<Value>, initialValue?: Value): Promise<void> {
    const isNew = initialValue !== undefined && !this.recordsById.has(id);
    const record = isNew ? applyPulledValue(undefined, initialValue) : this.requireRecord(id);
    await this.writeRecords([applyLocalEdit(record, changes)]);
  }

  applyPulledValues(pulledValues: Value[]): Promise<void> {
    const records = pulledValues.map((pulledValue) => {
      const id = getIdOfPath(this.getPath(pulledValue));
      const record = this.getRecord(id);
      if (record?.queuedFieldNames.some((name) => !isJsonEqual(record.value[name], pulledValue[name]))) {
        this.contradictedIds.add(id);
      }
      return applyPulledValue(record, pulledValue);
    });
    return this.writeRecords(records);
  }

  /** Changes fields on this phone only. */
  async setUnqueuedFields(id: string, changes: Partial<Value>): Promise<void> {
    const record = this.getRecord(id);
    if (record) await this.writeRecords([{ ...record, value: { ...record.value, ...changes } }]);
  }

  /** Returns the record to send, and to pass to `acknowledgeWrite`. */
  beginSend(id: string): SyncedRecord<Value> {
    this.contradictedIds.delete(id);
    return this.requireRecord(id);
  }

  async acknowledgeWrite(id: string, sentRecord: SyncedRecord<Value>): Promise<void> {
    const record = this.getRecord(id);
    // A contradicting value may be newer than the write and will not be pulled again, so the write repeats.
    if (record && !this.contradictedIds.has(id))
      await this.writeRecords([applyAcknowledgement(record, sentRecord)]);
  }

  /** Removes the records from memory at once, and returns their paths for the caller to remove from storage. */
  evictRecords(ids: string[]): string[] {
    const paths = ids.flatMap((id) => {
      const record = this.getRecord(id);
      const path = record ? this.getPath(record.value) : this.unreadablePathsById.get(id);
      this.recordsById.delete(id);
      this.unreadablePathsById.delete(id);
      this.queuedIds.delete(id);
      return path ?? [];
    });
    if (paths.length > 0) this.notifyListeners();
    return paths;
  }

  private getPath(value: Value): string {
    return `${this.directory}/${this.definition.getRelativePath(value)}`;
  }

  private setInMemory(id: string, record: SyncedRecord<Value>): void {
    this.recordsById.set(id, record);
    this.unreadablePathsById.delete(id);
    if (hasQueuedWrite(record)) this.queuedIds.add(id);
    else this.queuedIds.delete(id);
  }

  /** Notifies the listeners once for all of `records`. */
  private async writeRecords(records: SyncedRecord<Value>[]): Promise<void> {
    const results = await Promise.allSettled(records.map((record) => this.writeIfChanged(record)));
    if (results.some((result) => result.status === 'fulfilled' && result.value)) this.notifyListeners();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async writeIfChanged(uncheckedRecord: SyncedRecord<Value>): Promise<boolean> {
    const record = this.recordSchema.parse(uncheckedRecord);
    const path = this.getPath(record.value);
    const id = getIdOfPath(path);
    const previous = this.getRecord(id);
    if (previous && isJsonEqual(previous, record)) return false;
    const replacedPath = previous ? this.getPath(previous.value) : this.unreadablePathsById.get(id);
    if (!previous && replacedPath) await this.storage.copyUnreadableText(replacedPath);
    await this.storage.writeText(path, JSON.stringify(record));
    if (replacedPath && replacedPath !== path) await this.storage.removePaths([replacedPath]);
    const value = previous ? shareUnchangedFields(previous.value, record.value) : record.value;
    this.setInMemory(id, { ...record, value });
    return true;
  }
}
