import { z } from 'zod';

export type FieldName<Value> = keyof Value & string;

/** A document and its outbox entry. They share one storage key, so they change atomically. */
export interface SyncedRecord<Value> {
  value: Value;
  /** True until the server is known to hold the document. */
  isCreateQueued: boolean;
  /** The fields that were edited on this phone and that the server has not acknowledged. */
  queuedFieldNames: FieldName<Value>[];
}

export function createSyncedRecordSchema<Value>(valueSchema: z.ZodType<Value>) {
  return z.object({
    value: valueSchema,
    isCreateQueued: z.boolean(),
    queuedFieldNames: z.array(z.custom<FieldName<Value>>((name) => typeof name === 'string')),
  }) as z.ZodType<SyncedRecord<Value>>;
}

export function hasQueuedWrite<Value>(record: SyncedRecord<Value>): boolean {
  return record.isCreateQueued || record.queuedFieldNames.length > 0;
}

export function getQueuedFields<Value>({ value, queuedFieldNames }: SyncedRecord<Value>): Partial<Value> {
  return Object.fromEntries(queuedFieldNames.map((name) => [name, value[name]])) as Partial<Value>;
}

/** Both values must be outputs of one schema, which fixes the order of their keys. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a value equal to `next` that shares its unchanged fields with `previous`, or `previous` itself. */
export function shareUnchangedFields<Value extends object>(previous: Value, next: Value): Value {
  const changedEntries = Object.entries(next).filter(
    ([name, field]) => !isJsonEqual(previous[name as FieldName<Value>], field),
  );
  return changedEntries.length === 0 ? previous : { ...previous, ...Object.fromEntries(changedEntries) };
}

export function applyLocalEdit<Value>(
  record: SyncedRecord<Value>,
  changes: Partial<Value>,
): SyncedRecord<Value> {
  const entries = Object.entries(changes).filter(([, field]) => field !== undefined);
  const fieldNames = entries.map(([name]) => name as FieldName<Value>);
  return {
    value: { ...record.value, ...Object.fromEntries(entries) },
    isCreateQueued: record.isCreateQueued,
    queuedFieldNames: [...new Set([...record.queuedFieldNames, ...fieldNames])],
  };
}

/** The server's fields replace the phone's, except those with a queued edit. */
export function applyPulledValue<Value>(
  record: SyncedRecord<Value> | undefined,
  pulledValue: Value,
): SyncedRecord<Value> {
  return {
    value: { ...pulledValue, ...(record && getQueuedFields(record)) },
    isCreateQueued: false,
    queuedFieldNames: record?.queuedFieldNames ?? [],
  };
}

/** A field that was edited again while `sentRecord` was in flight stays queued. */
export function applyAcknowledgement<Value>(
  record: SyncedRecord<Value>,
  sentRecord: SyncedRecord<Value>,
): SyncedRecord<Value> {
  const isAcknowledged = (name: FieldName<Value>) =>
    sentRecord.queuedFieldNames.includes(name) && isJsonEqual(record.value[name], sentRecord.value[name]);
  return {
    value: record.value,
    isCreateQueued: false,
    queuedFieldNames: record.queuedFieldNames.filter((name) => !isAcknowledged(name)),
  };
}
