import { z } from 'zod';
import { getDistanceM } from '@/logic/geo/projection';
import { getRankingExclusion } from '@/logic/ranking/eligibility';
import { hasSameGameOverlap } from '@/logic/ranking/overlap';
import { type RankedValues, rankedValuesSchema } from '@/logic/ranking/ranking';

const MAX_CENTROID_DISTANCE_M = 150;

const teammateSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  /** The totals of the teammate's whole game. */
  totals: rankedValuesSchema
    .pick({
      durationSec: true,
      distanceM: true,
      peakSpeedMps: true,
      sprintCount: true,
    })
    .extend({ distancePerMinuteM: z.number().nullable(), isSprintCountReliable: z.boolean() }),
  /** The encoded result of `createSharedRecording`; null unless the request sets `includeTracks`. */
  track: z.string().nullable(),
});

export const teammateListSchema = z.object({ teammates: z.array(teammateSchema) });

export type Teammate = z.infer<typeof teammateSchema>;
export type GameTotals = Teammate['totals'];

/** Only a ranked game with GPS can match another. */
export function canHaveTeammates(game: Parameters<typeof getRankingExclusion>[0]): boolean {
  return game.centroid !== null && getRankingExclusion(game) === null;
}

export function isSameGame(first: RankedValues, second: RankedValues): boolean {
  if (first.centroid === null || second.centroid === null) return false;
  return (
    [first, second].every(canHaveTeammates) &&
    hasSameGameOverlap(first, second) &&
    getDistanceM(first.centroid, second.centroid) <= MAX_CENTROID_DISTANCE_M
  );
}
