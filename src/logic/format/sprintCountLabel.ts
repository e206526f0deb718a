import type { SessionStats } from '@/logic/session/sessionStats';

/** A game without GPS has no sprint count, so it has no estimate either. */
export function hasEstimatedSprintCount({ stats }: { stats: SessionStats }): boolean {
  return stats.centroid !== null && !stats.isSprintCountReliable;
}

export function getSprintCountLabel(isEstimated: boolean): string {
  return isEstimated ? 'Est. sprints' : 'Sprints';
}
