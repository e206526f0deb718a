import type { AccountRemote, WriteResult } from '@/firebase/accountRemote';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { OutboxChannel } from '@/storage/Outbox';
import { getQueuedFields, type SyncedRecord } from '@/storage/syncedRecord';
import type { SyncedRepository } from '@/storage/SyncedRepository';

interface ChannelOptions<Value> {
  writeRecord(record: SyncedRecord<Value>): Promise<WriteResult>;
  /** Resolves to true when the server's state explains the rejection, and has been applied to the phone. */
  resolveRejection?(record: SyncedRecord<Value>): Promise<boolean>;
  compareRecords?(first: SyncedRecord<Value>, second: SyncedRecord<Value>): number;
}

/** Returns the channels in the order of sending. Pitches precede sessions, whose stats depend on them. */
export function createOutboxChannels(database: AccountDatabase, remote: AccountRemote): OutboxChannel[] {
  function createChannel<Value extends object>(
    repository: SyncedRepository<Value>,
    { writeRecord, resolveRejection, compareRecords }: ChannelOptions<Value>,
  ): OutboxChannel {
    return {
      name: repository.directory,
      getQueuedIds: () => repository.getQueuedIds(),
      getRecord: (id) => repository.getRecord(id),
      compareIds:
        compareRecords &&
        ((firstId, secondId) =>
          compareRecords(repository.requireRecord(firstId), repository.requireRecord(secondId))),
      async sendRecord(id) {
        const record = repository.beginSend(id);
        if ((await writeRecord(record)) === 'rejected') return (await resolveRejection?.(record)) ?? false;
        await database.runTransaction(() => repository.acknowledgeWrite(id, record));
        return true;
      },
    };
  }

  async function pullTombstone(id: string): Promise<boolean> {
    const tombstone = await remote.tombstones.fetchValue(id);
    if (tombstone) await database.runTransaction(() => database.applyPulledTombstones([tombstone]));
    return tombstone !== null;
  }

  return [
    createChannel(database.profile, {
      writeRecord: (record) => remote.profile.updateSettings(getQueuedFields(record)),
    }),

    createChannel(database.pitches, {
      writeRecord: ({ value }) => remote.pitches.writePitch(value.id, value.pitch),
    }),

    createChannel(database.tombstones, {
      writeRecord: ({ value }) => remote.tombstones.deleteSession(value.id),
    }),

    createChannel(database.sessions, {
      async writeRecord(record) {
        const { id } = record.value;
        if (!record.isCreateQueued) return remote.sessions.updateSession(id, getQueuedFields(record));
        const track = await database.tracks.readTrack(id);
        return track === null ? 'rejected' : remote.sessions.createSession(record.value, track);
      },
      async resolveRejection({ value: { id }, isCreateQueued }) {
        // The reply to an earlier create was lost, or another phone uploaded the same recording.
        const session = isCreateQueued ? await remote.sessions.fetchValue(id) : null;
        if (session === null) return pullTombstone(id);
        await database.runTransaction(() => database.applyPulledSessions([session]));
        return true;
      },
      // Uploads go first and oldest first, because the first upload gets the free unlock.
      compareRecords: (first, second) =>
        Number(second.isCreateQueued) - Number(first.isCreateQueued) ||
        Date.parse(first.value.startedAt) - Date.parse(second.value.startedAt),
    }),

    createChannel(database.venues, {
      writeRecord: ({ value }) => remote.venues.renameVenue(value.id, value.name),
      async resolveRejection({ value: { id } }) {
        // The server deletes a venue with its last session.
        if ((await remote.venues.fetchValue(id)) !== null) return false;
        await database.runTransaction(() => database.storage.removePaths(database.venues.evictRecords([id])));
        return true;
      },
    }),
  ];
}
