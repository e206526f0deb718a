import type { Session } from '@/logic/session/session';

// Each function returns null when the game did not measure the value.

type Game = Pick<Session, 'stats'>;

export const getDistanceM = ({ stats }: Game) => stats.centroid && stats.distanceM;
export const getPeakSpeedMps = ({ stats }: Game) => stats.centroid && stats.peakSpeedMps;
export const getSprintCount = ({ stats }: Game) => (stats.isSprintCountReliable ? stats.sprintCount : null);
