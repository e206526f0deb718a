import type { SessionStats } from '@/logic/session/sessionStats';

/** A shorter period is a warm-up or a few last minutes, and its pace says nothing about a half. */
const MIN_HALF_DURATION_SEC = 5 * 60;

/** Returns the time in play, which excludes pauses and the half-time break. */
export function getPlayingTimeSec({ periods }: Pick<SessionStats, 'periods'>): number {
  return periods.reduce((sum, period) => sum + period.durationSec, 0);
}

/** Returns the distance per minute in play, or null without GPS. */
export function computeDistancePerMinuteM(stats: Pick<SessionStats, 'centroid' | 'periods'>): number | null {
  const playingTimeSec = getPlayingTimeSec(stats);
  if (stats.centroid === null || playingTimeSec === 0) return null;
  return (stats.periods.reduce((sum, period) => sum + period.distanceM, 0) * 60) / playingTimeSec;
}

/** Returns each half's distance per minute, or null without two halves that both have distance. */
export function computeHalfPacesM({ periods }: SessionStats): { first: number; second: number } | null {
  const hasHalves =
    periods.length === 2 &&
    periods.every(({ durationSec, distanceM }) => durationSec >= MIN_HALF_DURATION_SEC && distanceM > 0);
  if (!hasHalves) return null;
  const [first, second] = periods.map(({ distanceM, durationSec }) => (distanceM * 60) / durationSec);
  return { first, second };
}

/** Returns the second half's change in distance per minute: -0.04 is a fade of 4 %. */
export function computeSecondHalfChangeRatio(stats: SessionStats): number | null {
  const paces = computeHalfPacesM(stats);
  return paces && paces.second / paces.first - 1;
}
