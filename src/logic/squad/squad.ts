import { z } from 'zod';
import { collapseWhitespace } from '@/logic/format/collapseWhitespace';

export const MAX_SQUAD_COUNT = 10;
export const MAX_MEMBER_COUNT = 50;
export const MAX_SQUAD_NAME_LENGTH = 40;

/** Outputs the name on one line, without surrounding spaces. */
export const squadNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(z.string().min(1).max(MAX_SQUAD_NAME_LENGTH));

/** A squad as its members see it. */
export const squadSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  memberCount: z.int(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
});

/** The output of each callable that changes a squad: all of the caller's squads, ordered by name. */
export const squadListSchema = z.object({ squads: z.array(squadSchema) });
export const squadEntrySchema = squadListSchema.extend({ squadId: z.string() });

/** What the holder of an invite code sees before joining. */
export const squadPreviewSchema = z.object({
  name: z.string(),
  memberCount: z.int(),
  isMember: z.boolean(),
});

/** The `details` of a `failed-precondition` error. */
export type SquadLimit = 'squadCount' | 'memberCount';

export type Squad = z.infer<typeof squadSchema>;
export type SquadPreview = z.infer<typeof squadPreviewSchema>;
