import { hashText } from '@/logic/math/hashText';

export type Direction = 'up' | 'down' | 'level';

/** A value beside the player's usual one, or beside their last game while they have no usual. */
export interface Comparison {
  value: string;
  baseline: 'usual' | 'lastGame';
  baselineValue: string;
  direction: Direction;
  changePercent: number;
}

export interface PaceChange {
  direction: Direction;
  changePercent: number;
}

/** The fields of each kind of highlight. A string is a rounded measurement in the player's units. */
export interface HighlightFields {
  personalBest: { metric: 'distance' | 'topSpeed' | 'sprintCount'; value: string; previousBest: string };
  distancePerMinute: Comparison;
  topSpeed: Comparison;
  /** `baselineValue` is scaled to this game's playing time. */
  sprintCount: Comparison;
  effortScore: Comparison;
  attackingThirdShare: Omit<Comparison, 'changePercent'>;
  shortAppearance: { minutes: number; usualMinutes: number; isCameo: boolean };
  distancePerMinuteByHalf: PaceChange & { firstHalf: string; secondHalf: string; usual: PaceChange | null };
  sprintsByHalf: { firstHalf: number; secondHalf: number; direction: Direction };
  sprintBurst: { sprintCount: number; totalSprintCount: number; fromMinute: number; toMinute: number };
  spellWithoutSprint: { minutes: number; fromMinute: number; toMinute: number };
  fastestSprint: { speed: string; length: string; minute: number; isLate: boolean };
  timeInTopHeartRateZones: { minutes: number; percent: number; isHigh: boolean };
  firstGame: { playingTime: string; distancePerMinute: string | null };
  playingTime: { playingTime: string; distancePerMinute: string | null };
  limitedData: { reason: 'noGps' | 'noGpsOrHeartRate' | 'tooShort' | 'notPitchSized' | 'fewDetails' };
}

export type HighlightKind = keyof HighlightFields;

export type Highlight<Kind extends HighlightKind = HighlightKind> = {
  [Key in Kind]: { kind: Key } & HighlightFields[Key];
}[Kind];

/** Everything that a text generator receives. It holds no coordinate, name, title, venue, date or id. */
export interface ReadFacts {
  /** Two or three, the most notable first. */
  highlights: Highlight[];
  /** The index of the highlight that the suggestion for next time addresses. */
  suggestionIndex: number;
}

export function hashReadFacts(facts: ReadFacts): string {
  return hashText(JSON.stringify(facts));
}
