import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { Pitch } from '@/logic/pitch/pitch';
import type { Profile, ProfileSettings } from '@/logic/profile/profile';
import type { Recording, RecordingSource } from '@/logic/recording/recording';
import type { Session, SessionEdits } from '@/logic/session/session';
import type { VenuesById } from '@/logic/session/sessionName';
import type { Services } from '@/services/services';

// An action resolves once its change is stored on the phone, and rejects, changing nothing, when it is not.

export interface ProfileState {
  profile: Profile;
  updateSettings(changes: Partial<ProfileSettings>): Promise<void>;
}

export type AddRecordingResult =
  /** 'duplicate': the id is stored already. 'overlapping': an import overlaps `session` by 70 % or more. */
  | { status: 'added' | 'duplicate' | 'overlapping'; session: Session }
  /** The id has a tombstone. */
  | { status: 'deleted' };

export interface SessionState {
  /** 'partial' while only the newest sessions are loaded. */
  loadStatus: 'partial' | 'complete';
  /** Newest first. */
  sessions: Session[];
  /** The session that is unlocked until the server assigns the free unlock. */
  provisionalFreeSessionId: string | null;
  /** The number of stored records that failed validation. They stay in storage. */
  unreadableRecordCount: number;
  /** `recording` is an output of `parseRecording`. */
  addRecording(recording: Recording, source: RecordingSource): Promise<AddRecordingResult>;
  /** Recomputes `stats` when `trim` or `periods` changes. */
  editSession(sessionId: string, edits: Partial<SessionEdits>): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  /** Downloads the track when the phone does not hold it, and rejects when that is not possible. */
  loadRecording(sessionId: string): Promise<Recording>;
}

export interface PitchState {
  pitches: Pitch[];
  /** Creates or replaces a pitch. The stats of the sessions near it follow in the background. */
  savePitch(pitch: Pitch): Promise<void>;
  removePitch(pitchId: string): Promise<void>;
}

export interface VenueState {
  venuesById: VenuesById;
  renameVenue(venueId: string, name: string | null): Promise<void>;
}

export interface SyncStatusState {
  isOnline: boolean;
  /** False until this phone has received the account's sessions from the server once. */
  hasCompletedFirstPull: boolean;
  /** True from a failed attempt at the first pull until one succeeds. */
  hasFirstPullFailed: boolean;
  /** The number of queued writes, including failed ones. */
  pendingWriteCount: number;
  failedWriteCount: number;
  /** Retries every failed write and pulls. Resolves when that attempt ends, and at once when offline. */
  syncNow(): Promise<void>;
}

/** Validated, account-scoped records for feature stores. Account deletion removes them. */
export interface AccountRecords {
  /** Resolves to null when the record is missing or unreadable. */
  readRecord<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Keeps a copy of an unreadable record before it replaces it. */
  writeRecord<Value>(name: string, schema: z.ZodType<Value>, value: Value): Promise<void>;
  removeRecord(name: string): Promise<void>;
}

/** The state of one signed-in account. Signing out aborts `closeSignal` and discards the object. */
export interface Account {
  uid: string;
  services: Services;
  closeSignal: AbortSignal;
  records: AccountRecords;
  profileStore: StoreApi<ProfileState>;
  sessionStore: StoreApi<SessionState>;
  pitchStore: StoreApi<PitchState>;
  venueStore: StoreApi<VenueState>;
  syncStatusStore: StoreApi<SyncStatusState>;
}
