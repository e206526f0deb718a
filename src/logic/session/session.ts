import { z } from 'zod';
import { rankedValuesSchema } from '@/logic/ranking/ranking';
import { timeRangeSchema } from '@/logic/recording/timeRange';
import { editedPeriodSchema, sessionStatsSchema } from './sessionStats';

export const MAX_TITLE_LENGTH = 60;
export const UNNAMED_PLACE = 'Unnamed pitch';

/** The fields that the player edits. Null selects the default: the place name, no trim, detected periods. */
export const sessionEditsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH).nullable(),
  trim: timeRangeSchema.nullable(),
  periods: z.array(editedPeriodSchema).min(1).max(2).nullable(),
});

/** The fields that the owner writes to `users/{uid}/sessions/{id}`, beside a server-timestamp `updatedAt`. */
export const sessionClientFieldsSchema = sessionEditsSchema.extend({
  formatVersion: z.literal(1),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  timeZone: z.string(),
  source: z.enum(['watch', 'health', 'file']),
  stats: sessionStatsSchema,
});

/** The fields that the session trigger adds. They are absent from the document until it has run. */
const sessionServerFieldsSchema = z.object({
  placeName: z.string().default(UNNAMED_PLACE),
  venueId: z.string().nullable().default(null),
  gameKey: z.string().nullable().default(null),
  isFreeUnlocked: z.boolean().default(false),
  /** The month in which the leaderboard counts the game. */
  ranked: rankedValuesSchema.pick({ month: true }).nullish(),
});

/** The part of a session that the phone and the server share. */
export const sessionDocumentSchema = z.object({
  id: z.string(),
  ...sessionClientFieldsSchema.shape,
  ...sessionServerFieldsSchema.shape,
});

export const sessionSchema = sessionDocumentSchema.extend({
  syncState: z.enum(['local', 'uploading', 'synced', 'failed']),
});

export const sessionTombstoneSchema = z.object({ id: z.string() });

/** `users/{uid}/points/{sessionId}`. `track` is the output of `encodeRecording`. */
export const pointsDocumentSchema = z.object({ formatVersion: z.literal(1), track: z.string() });

export type SessionEdits = z.infer<typeof sessionEditsSchema>;
export type SessionClientFields = z.infer<typeof sessionClientFieldsSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SyncState = Session['syncState'];
export type SessionDocument = z.infer<typeof sessionDocumentSchema>;
export type SessionTombstone = z.infer<typeof sessionTombstoneSchema>;
