import { z } from 'zod';
import { type Leaderboard, leaderboardSchema } from '@/logic/squad/leaderboard';
import { squadSchema } from '@/logic/squad/squad';

const MAX_LEADERBOARD_COUNT = 24;

/** The server's latest replies, which the phone keeps for offline use. */
export const squadCacheSchema = z.object({
  version: z.literal(1),
  /** Null until the server has replied once. */
  squads: z.array(squadSchema).nullable(),
  selectedSquadId: z.string().nullable(),
  /** Least recently loaded first. */
  leaderboards: z.array(leaderboardSchema.extend({ squadId: z.string(), month: z.string() })),
});

export type SquadCache = z.infer<typeof squadCacheSchema>;

export const EMPTY_SQUAD_CACHE: SquadCache = {
  version: 1,
  squads: null,
  selectedSquadId: null,
  leaderboards: [],
};

export function findLeaderboard({ leaderboards }: SquadCache, squadId: string | null, month: string) {
  return leaderboards.find((entry) => entry.squadId === squadId && entry.month === month);
}

export function replaceLeaderboard(
  cache: SquadCache,
  squadId: string,
  month: string,
  { members }: Leaderboard,
): SquadCache['leaderboards'] {
  const replacedEntry = findLeaderboard(cache, squadId, month);
  const otherEntries = cache.leaderboards.filter((entry) => entry !== replacedEntry);
  return [...otherEntries, { squadId, month, members }].slice(-MAX_LEADERBOARD_COUNT);
}
