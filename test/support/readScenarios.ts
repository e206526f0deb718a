import { addDays } from 'date-fns';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { ReadGame, ReadProfile } from '@/logic/read/candidate';
import { generateMatch, type MatchOptions } from '@dev/generator/generateMatch';

export const READ_PROFILE: ReadProfile = {
  birthYear: null,
  weightKg: null,
  maxHrOverride: null,
  units: 'km',
};

/** Generates and analyses the game of week `weekIndex`, on a mapped pitch. */
export function createWeeklyGame(weekIndex: number, options: Partial<MatchOptions> = {}): ReadGame {
  const startedAt = addDays('2026-01-04T10:00:00Z', 7 * weekIndex).toISOString();
  const { recording, corners } = generateMatch({ seed: 10 * weekIndex + 1, startedAt, ...options });
  const pitch: any = { id: 'pitch', corners, lengthM: 100, widthM: 64, mappedSessionIds: [recording.id] };
  return { id: recording.id, startedAt, stats: analyzeRecording(recording, { pitches: [pitch] }).stats };
}
