import { compareCursors, type Cursor } from '@/firebase/accountRemote';
import { createDefaultProfile, type Profile } from '@/logic/profile/profile';
import type { SessionDocument } from '@/logic/session/session';

const TRIGGER_DELAY_MS = 40;

/** A collection whose documents carry an `updatedAt` position. */
export class MemoryCollection<Value extends { id: string }> {
  readonly listeners = new Set<(value: Value, cursor: Cursor) => void>();
  private readonly entriesById = new Map<string, { value: Value; cursor: Cursor }>();
  private writeCount = 0;

  get(id: string): Value | null {
    return this.entriesById.get(id)?.value ?? null;
  }

  getValues(): Value[] {
    return this.getEntriesAfter(null).map(({ value }) => value);
  }

  getEntriesAfter(after: Cursor | null) {
    return [...this.entriesById.values()]
      .filter(({ cursor }) => after === null || compareCursors(cursor, after) > 0)
      .sort((first, second) => compareCursors(first.cursor, second.cursor));
  }

  set(value: Value, timestampSec = ++this.writeCount) {
    const cursor = { seconds: timestampSec, nanoseconds: 0, id: value.id };
    this.entriesById.set(value.id, { value, cursor });
    this.listeners.forEach((listener) => listener(value, cursor));
  }

  /** Returns false when the document does not exist. */
  update(id: string, changes: Partial<Value>): boolean {
    const value = this.get(id);
    if (value) this.set({ ...value, ...changes });
    return value !== null;
  }

  delete(id: string) {
    this.entriesById.delete(id);
  }
}

/** One account on a server that applies the same conditions as the rules, and a small session trigger. */
export class MemoryAccount {
  profile: Profile | null = createDefaultProfile('UTC', '2026-01-01T00:00:00.000Z');
  readonly profileListeners = new Set<(profile: Profile | null) => void>();
  readonly sessions = new MemoryCollection<SessionDocument>();
  readonly tombstones = new MemoryCollection<{ id: string }>();
  readonly pitches = new MemoryCollection<any>();
  readonly venues = new MemoryCollection<any>();
  readonly tracksById = new Map<string, string>();

  setProfile(profile: Profile | null) {
    this.profile = profile;
    this.profileListeners.forEach((listener) => listener(profile));
  }

  createSession(session: SessionDocument, track: string): boolean {
    if (this.sessions.get(session.id) || this.tombstones.get(session.id)) return false;
    this.sessions.set(session);
    this.tracksById.set(session.id, track);
    setTimeout(() => this.runSessionTrigger(session.id), TRIGGER_DELAY_MS);
    return true;
  }

  deleteSession(id: string) {
    this.sessions.delete(id);
    this.tracksById.delete(id);
    this.tombstones.set({ id });
  }

  private runSessionTrigger(id: string) {
    if (!this.profile || !this.sessions.get(id)) return;
    if (!this.venues.get('venue')) {
      const position = { centroidLat: 51.55, centroidLon: -0.03 };
      this.venues.set({ id: 'venue', name: null, defaultName: 'Venue A', sessionCount: 1, ...position });
    }
    const isFreeUnlocked = !this.profile.freeSessionUsed;
    this.sessions.update(id, { placeName: 'Venue A', venueId: 'venue', isFreeUnlocked });
    if (isFreeUnlocked) this.setProfile({ ...this.profile, freeSessionUsed: true });
  }
}

export class MemoryServer {
  private readonly accountsByUid = new Map<string, MemoryAccount>();

  /** Creates the account on first use. */
  getAccount(uid: string): MemoryAccount {
    if (!this.accountsByUid.has(uid)) this.accountsByUid.set(uid, new MemoryAccount());
    return this.accountsByUid.get(uid);
  }
}
