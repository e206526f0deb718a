import { z } from 'zod';
import { type Pitch, pitchSchema } from '@/logic/pitch/pitch';
import { type Profile, profileSchema } from '@/logic/profile/profile';
import {
  type SessionDocument,
  sessionDocumentSchema,
  type SessionTombstone,
  sessionTombstoneSchema,
} from '@/logic/session/session';
import { type Venue, venueSchema } from '@/logic/venue/venue';
import type { AccountStorage } from './AccountStorage';
import { getIdOfPath, SyncedRepository } from './SyncedRepository';
import { TrackRepository } from './TrackRepository';
import { yieldToEventLoop } from './yieldToEventLoop';

export const PROFILE_ID = 'current';
const FIRST_PAGE_SIZE = 20;
const SLICE_SIZE = 40;

/** `pitch` is null after its removal. */
const pitchEntrySchema = z.object({ id: z.string(), pitch: pitchSchema.nullable() });
export type PitchEntry = z.infer<typeof pitchEntrySchema>;

/** The repositories of one account, and the operations that span several of them. */
export class AccountDatabase {
  readonly profile: SyncedRepository<Profile>;
  readonly sessions: SyncedRepository<SessionDocument>;
  readonly tombstones: SyncedRepository<SessionTombstone>;
  readonly pitches: SyncedRepository<PitchEntry>;
  readonly venues: SyncedRepository<Venue>;
  readonly tracks: TrackRepository;
  private allPaths: string[] = [];
  /** Newest first. */
  private unloadedSessionPaths: string[] = [];
  private deletedSessionPaths: string[] = [];
  private completeLoad: Promise<void> | null = null;

  constructor(readonly storage: AccountStorage) {
    const createRepository = <Value extends object>(
      directory: string,
      valueSchema: z.ZodType<Value>,
      getRelativePath: (value: Value) => string,
    ) => new SyncedRepository(storage, { directory, valueSchema, getRelativePath });

    this.profile = createRepository('profile', profileSchema, () => PROFILE_ID);
    // The start time in the key orders the sessions without reading them.
    this.sessions = createRepository(
      'sessions',
      sessionDocumentSchema,
      ({ startedAt, id }) => `${startedAt}/${id}`,
    );
    this.tombstones = createRepository('tombstones', sessionTombstoneSchema, ({ id }) => id);
    this.pitches = createRepository('pitches', pitchEntrySchema, ({ id }) => id);
    this.venues = createRepository('venues', venueSchema, ({ id }) => id);
    this.tracks = new TrackRepository(storage);
  }

  getRepositories() {
    return [this.profile, this.sessions, this.tombstones, this.pitches, this.venues];
  }

  getProfile(): Profile | undefined {
    return this.profile.getRecord(PROFILE_ID)?.value;
  }

  /** The order is the same on every phone. */
  getPitches(): Pitch[] {
    const pitches = this.pitches.getValues().flatMap((entry) => entry.pitch ?? []);
    return pitches.sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  hasUnloadedSessions(): boolean {
    return this.unloadedSessionPaths.length > 0;
  }

  /** Loads what Home needs: the profile, the pitches, the venues and the newest sessions. */
  async loadFirstPage(): Promise<void> {
    this.allPaths = await this.storage.listPaths();
    const deletedIds = new Set(this.tombstones.selectOwnPaths(this.allPaths).map(getIdOfPath));
    const sessionPaths = this.sessions.selectOwnPaths(this.allPaths).sort().reverse();
    for (const path of sessionPaths) {
      const isDeleted = deletedIds.size > 0 && deletedIds.has(getIdOfPath(path));
      (isDeleted ? this.deletedSessionPaths : this.unloadedSessionPaths).push(path);
    }
    await Promise.all([
      ...[this.profile, this.pitches, this.venues].map((repository) =>
        repository.loadRecords(repository.selectOwnPaths(this.allPaths)),
      ),
      this.loadSessionSlice(FIRST_PAGE_SIZE),
    ]);
  }

  /** Loads everything else. Calls share one load, and a call after a failure resumes it. */
  loadAllRecords(): Promise<void> {
    this.completeLoad ??= this.loadRemainingRecords().catch((error) => {
      this.completeLoad = null;
      throw error;
    });
    return this.completeLoad;
  }

  /** Runs `task` exclusively, once every record is in memory. */
  async runTransaction<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.loadAllRecords();
    return this.storage.runExclusive(task);
  }

  /** The session record is the commit point: a track without one is removed at the next launch. */
  async addSession(session: SessionDocument, track: string): Promise<void> {
    await this.tracks.writeTrack(session.id, track);
    try {
      await this.sessions.queueCreate(session);
    } catch (error) {
      if (!this.sessions.hasId(session.id)) await this.tracks.removeTracks([session.id]);
      throw error;
    }
  }

  /** The tombstone is the commit point: a session that has one is never loaded. */
  async deleteSession(id: string): Promise<void> {
    if (!this.tombstones.hasId(id)) await this.tombstones.queueCreate({ id });
    await this.removeDeletedSessions([id]);
  }

  async applyPulledTombstones(tombstones: SessionTombstone[]): Promise<void> {
    try {
      await this.tombstones.applyPulledValues(tombstones);
    } finally {
      await this.removeDeletedSessions(
        tombstones.map(({ id }) => id).filter((id) => this.tombstones.hasId(id)),
      );
    }
  }

  applyPulledSessions(sessions: SessionDocument[]): Promise<void> {
    return this.sessions.applyPulledValues(sessions.filter(({ id }) => !this.tombstones.hasId(id)));
  }

  private removeDeletedSessions(ids: string[]): Promise<void> {
    return this.removeOrphanedKeys(this.sessions.evictRecords(ids), ids);
  }

  /** Nothing refers to these keys any more, so a failure is harmless: the next launch removes them. */
  private async removeOrphanedKeys(sessionPaths: string[], trackIds: string[]): Promise<void> {
    await Promise.allSettled([
      this.storage.removePathsAndCopies(sessionPaths),
      this.tracks.removeTracks(trackIds),
    ]);
  }

  private async loadSessionSlice(size: number): Promise<void> {
    await this.sessions.loadRecords(this.unloadedSessionPaths.slice(0, size));
    this.unloadedSessionPaths.splice(0, size);
  }

  private async loadRemainingRecords(): Promise<void> {
    while (this.hasUnloadedSessions()) {
      await yieldToEventLoop();
      await this.storage.runExclusive(() => this.loadSessionSlice(SLICE_SIZE));
    }
    await this.storage.runExclusive(async () => {
      await this.tombstones.loadRecords(this.tombstones.selectOwnPaths(this.allPaths));
      this.tracks.indexPaths(this.allPaths);
      const orphanTrackIds = this.tracks.getIds().filter((id) => !this.sessions.hasId(id));
      await this.removeOrphanedKeys(this.deletedSessionPaths, orphanTrackIds);
    });
    this.sessions.notifyListeners();
  }
}
