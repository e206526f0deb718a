import type { CardioProfile } from '@/logic/cardio/cardioStats';
import { formatLength, joinMeasurement } from '@/logic/format/measurement';
import type { GameHistory } from '@/logic/history/gameHistory';
import type { ProfileSettings, Units } from '@/logic/profile/profile';
import type { Direction, Highlight, PaceChange } from './readFacts';

/** A change of less than this many standard deviations is level. */
export const LEVEL_DEVIATIONS = 0.65;

export type ReadProfile = CardioProfile & Pick<ProfileSettings, 'units'>;

export interface ReadContext extends GameHistory {
  profile: ReadProfile;
  /** False for the second recording of a game, which sets no personal best. */
  isRanked: boolean;
}

export interface Candidate {
  highlight: Highlight;
  /** A read holds at most one highlight of each topic. */
  topic:
    | 'distance'
    | 'speed'
    | 'sprintCount'
    | 'sprintTiming'
    | 'halves'
    | 'heartRate'
    | 'heartRateZones'
    | 'position'
    | 'time'
    | 'data';
  /** Roughly the number of standard deviations from an ordinary game. */
  score: number;
  /** True when the highlight shows something that the player could improve. */
  isWeakness?: boolean;
}

/** A change that rounds to less than `levelRatio` is level. */
export function describeChange(changeRatio: number, levelRatio: number): PaceChange {
  const changePercent = Math.round(Math.abs(changeRatio) * 100);
  const direction: Direction = changeRatio > 0 ? 'up' : 'down';
  return { direction: changePercent < levelRatio * 100 ? 'level' : direction, changePercent };
}

export function formatLengthText(lengthM: number, units: Units): string {
  return joinMeasurement(formatLength(lengthM, units));
}

export function convertToMinutes(durationSec: number): number {
  return Math.round(durationSec / 60);
}
