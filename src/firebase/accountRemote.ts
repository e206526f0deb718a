import { z } from 'zod';
import type { Pitch } from '@/logic/pitch/pitch';
import type { Profile, ProfileSettings } from '@/logic/profile/profile';
import type { SessionClientFields, SessionDocument, SessionTombstone } from '@/logic/session/session';
import type { Venue } from '@/logic/venue/venue';
import type { Unsubscribe } from '@/services/unsubscribe';

// Everything that the core stores need from the server. Reads come from the server, never from a cache.
// A method rejects when the server cannot be reached; a write may then have been committed or not.

/** 'rejected': the server refused the write, and would refuse it again. */
export type WriteResult = 'committed' | 'rejected';

/** A position in a collection ordered by `updatedAt`, then by document id. */
export const cursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), id: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

export function compareCursors(first: Cursor, second: Cursor): number {
  const idOrder = Number(first.id > second.id) - Number(first.id < second.id);
  return first.seconds - second.seconds || first.nanoseconds - second.nanoseconds || idOrder;
}

export interface Changes<Value> {
  values: Value[];
  /** The changed documents that failed validation, such as those that a newer version of the app wrote. */
  skippedIds: string[];
  /** The position of the latest change; null when nothing changed. */
  cursor: Cursor | null;
}

export interface ChangeFeed<Value> {
  /** Resolves to null when the document is missing or unreadable. */
  fetchValue(id: string): Promise<Value | null>;
  /** A missing document is in neither list of the result. */
  fetchByIds(ids: string[]): Promise<Omit<Changes<Value>, 'cursor'>>;
  /** When `hasMore` is false, the remaining changes come from `subscribe(after)`. */
  fetchPage(after: Cursor | null): Promise<Changes<Value> & { hasMore: boolean }>;
  subscribe(
    after: Cursor | null,
    onChanges: (changes: Changes<Value>) => void,
    onError: () => void,
  ): Unsubscribe;
}

/** A profile of null means that the account is deleted, or that its deletion has started. */
export interface ProfileRemote {
  fetchProfile(): Promise<Profile | null>;
  subscribe(onProfile: (profile: Profile | null) => void, onError: () => void): Unsubscribe;
  updateSettings(changes: Partial<ProfileSettings>): Promise<WriteResult>;
}

export interface SessionRemote extends ChangeFeed<SessionDocument> {
  createSession(session: SessionDocument, track: string): Promise<WriteResult>;
  updateSession(id: string, changes: Partial<SessionClientFields>): Promise<WriteResult>;
  /** Resolves to null when the points document does not exist. */
  fetchTrack(id: string): Promise<string | null>;
}

export interface TombstoneRemote extends ChangeFeed<SessionTombstone> {
  deleteSession(id: string): Promise<WriteResult>;
}

/** A pitch of null is a removed pitch. */
export interface PitchRemote extends ChangeFeed<{ id: string; pitch: Pitch | null }> {
  writePitch(id: string, pitch: Pitch | null): Promise<WriteResult>;
}

export interface VenueRemote extends ChangeFeed<Venue> {
  renameVenue(id: string, name: string | null): Promise<WriteResult>;
}

export interface AccountRemote {
  profile: ProfileRemote;
  sessions: SessionRemote;
  tombstones: TombstoneRemote;
  pitches: PitchRemote;
  venues: VenueRemote;
}
